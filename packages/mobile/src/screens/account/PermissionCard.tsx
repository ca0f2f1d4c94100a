import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, MutedText, Panel, Text, ToneChip } from '@/components/common';
import { osNotifications } from '@/services/push/osNotifications';
import { selectIsSignedIn, selectPermission } from '@/state/account/accountSlice';
import { askPermission } from '@/state/account/accountThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { space } from '@/styles';

const LOOKS = {
    granted: { tone: 'pass', icon: 'check', advice: 'howTo' },
    undetermined: { tone: 'neutral', icon: 'help', advice: 'howTo' },
    denied: { tone: 'warning', icon: 'bell-off-outline', advice: 'enableInSettings' },
    unsupported: { tone: 'neutral', icon: 'bell-off-outline', advice: 'useTheApp' },
} as const;

export function PermissionCard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const signedIn = useAppSelector(selectIsSignedIn);
    const permission = useAppSelector(selectPermission);
    const { tone, icon, advice } = LOOKS[permission];
    const { openSettings, openAlarmSettings } = osNotifications;
    return (
        <Panel>
            <View style={styles.heading}>
                <Text role="heading" variant="titleMedium">
                    {t('account.permission.title')}
                </Text>
                <ToneChip tone={tone} icon={icon} label={t(`account.permission.status.${permission}`)} />
            </View>
            <MutedText variant="bodyMedium">{t(`account.permission.${advice}`)}</MutedText>
            {permission === 'undetermined' && signedIn && (
                <ActionButton mode="tonal" label={t('account.permission.allow')} onPress={() => dispatch(askPermission())} />
            )}
            {permission === 'denied' && openSettings && (
                <ActionButton mode="tonal" label={t('account.permission.openSettings')} onPress={openSettings} />
            )}
            {permission === 'granted' && openAlarmSettings && (
                <>
                    <MutedText variant="bodyMedium">{t('account.permission.exactAlarms')}</MutedText>
                    <ActionButton mode="tonal" label={t('account.permission.allowAlarms')} onPress={openAlarmSettings} />
                </>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.s },
});
