import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, InlineNote } from '@/components/common';
import { osNotifications } from '@/services/push/osNotifications';
import { selectHasExpired, selectIsSignedIn, selectPermission } from '@/state/account/accountSlice';
import { useAppSelector } from '@/state/hooks';
import { centredColumn, space } from '@/styles';

/** Says why no notifications will come: the session has expired, or the system's permission is denied. */
export function NotificationsOffNote(): ReactElement | null {
    const { t } = useTranslation();
    const expired = useAppSelector(selectHasExpired);
    const denied = useAppSelector((state) => selectIsSignedIn(state) && selectPermission(state) === 'denied');
    const { openSettings } = osNotifications;
    if (!expired && !denied) return null;
    return (
        <View style={styles.note}>
            <InlineNote
                tone="warning"
                icon="bell-off-outline"
                message={t(expired ? 'account.expired' : 'account.permission.blocked')}
            />
            {expired && <ActionButton mode="tonal" label={t('account.signIn')} onPress={() => router.push('/profile')} />}
            {denied && openSettings && (
                <ActionButton mode="tonal" label={t('account.permission.enableInSettings')} onPress={openSettings} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    note: { ...centredColumn, gap: space.s, paddingHorizontal: space.page, paddingTop: space.page },
});
