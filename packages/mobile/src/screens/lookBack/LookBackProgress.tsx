import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, fillColor, Panel, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { space, tabular, useAppTheme } from '@/styles';

export function LookBackProgress({ progress, onCancel }: { progress: number; onCancel(): void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const percent = Math.floor(100 * progress);
    const label = t('lookBack.working');
    return (
        <Panel>
            <View style={styles.line}>
                <Text variant="bodyMedium" style={styles.label}>
                    {label}
                </Text>
                <Text variant="labelLarge" style={tabular}>
                    {useFormats().percent(percent)}
                </Text>
            </View>
            <View
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={[styles.track, fillColor(colors.outlineVariant)]}
            >
                <View style={[styles.track, fillColor(colors.primary), { width: `${percent}%` }]} />
            </View>
            <ActionButton mode="outlined" label={t('common.cancel')} onPress={onCancel} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', gap: space.m },
    label: { flex: 1 },
    track: { height: 6, borderRadius: 3 },
});
