import { countsMatches, modeOf } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { isCountOfMatches, useValueWording } from '@/components/runs/useValueWording';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { MODEST_SCALE, radius, space, tabular, useAppTheme } from '@/styles';
import type { EvidenceProps } from './CriterionEvidence';
import { useCalculationText } from './useCalculationText';

/** A cell for each match of the window, filled as far as the count, with a post at the threshold. */
function CountGauge({
    criterion,
    value,
    color,
}: Pick<EvidenceProps, 'criterion'> & { value: number; color: string }): ReactElement {
    const { colors } = useAppTheme();
    const { window, threshold } = criterion;
    return (
        <View aria-hidden style={styles.gauge}>
            {Array.from({ length: window }, (_, cell) => (
                <View key={cell} style={[styles.cell, { backgroundColor: cell < value ? color : colors.outlineVariant }]} />
            ))}
            <View style={[styles.post, { left: `${(100 * threshold) / window}%`, backgroundColor: colors.onSurface }]} />
        </View>
    );
}

/** The value against the threshold, and the arithmetic that gave it. */
export function ValueVsThreshold({ criterion, evidence }: EvidenceProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const wording = useCriterionWording();
    const values = useValueWording();
    const working = useCalculationText(criterion, evidence);
    const { value, passed } = evidence;
    const mode = isCountOfMatches(criterion) ? 'count' : modeOf(criterion);
    const { text, mark } = tints[passed ? 'pass' : 'fail'];

    return (
        <View style={[styles.box, { backgroundColor: colors.background }]}>
            <View style={styles.figures}>
                <View accessible style={styles.found}>
                    <MutedText>{mode === 'table' ? wording.measureName(criterion.measureKey) : t(`proof.found.${mode}`)}</MutedText>
                    <Text
                        variant={value === null ? 'titleMedium' : 'headlineSmall'}
                        {...MODEST_SCALE}
                        style={[tabular, { color: text }]}
                    >
                        {values.value(criterion, evidence)}
                    </Text>
                </View>
                <View accessible style={styles.needed}>
                    <MutedText>{t('proof.needed')}</MutedText>
                    <Text variant={value === null ? 'titleMedium' : 'headlineSmall'} {...MODEST_SCALE} style={tabular}>
                        {values.threshold(criterion)}
                    </Text>
                </View>
            </View>
            {value !== null && countsMatches(criterion) && <CountGauge criterion={criterion} value={value} color={mark} />}
            {working && <MutedText>{working}</MutedText>}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { gap: space.s, padding: space.m, borderRadius: radius.control },
    figures: { flexDirection: 'row', alignItems: 'flex-end', gap: space.m },
    found: { flex: 1 },
    needed: { alignItems: 'flex-end' },
    gauge: { flexDirection: 'row', paddingVertical: space.xs },
    cell: { flex: 1, height: 6, marginHorizontal: 1, borderRadius: 2 },
    post: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1, borderRadius: 1 },
});
