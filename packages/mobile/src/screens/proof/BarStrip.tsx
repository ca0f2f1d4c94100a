import { countsMatches, type ProofRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MutedText } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';
import { space, tabular, useAppTheme } from '@/styles';
import type { EvidenceProps } from './CriterionEvidence';
import { perMatchLevel, readsYesNo, stripScale } from './stripScale';

const AMOUNT_HEIGHT = 56;
const YES_NO_HEIGHT = 24;
/** A zero still shows, as a sliver on the axis. */
const SLIVER = 3;
/** With more bars there is no room for their captions, which the table below has anyway. */
const MOST_NUMBERED = 12;
const MOST_WORDED = 8;

/** The values as bars, newest first like the table, with the threshold as a line across them. */
export function BarStrip({ criterion, evidence: { rows } }: EvidenceProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const { number } = useFormats();
    const yesNo = readsYesNo(criterion);
    const height = yesNo ? YES_NO_HEIGHT : AMOUNT_HEIGHT;
    const level = perMatchLevel(criterion);
    const scale = stripScale(rows, level);
    const above = (value: number): number => Math.round(scale(value) * height);
    const isRoomy = rows.length <= (yesNo ? MOST_WORDED : MOST_NUMBERED);
    const { comparator, perMatchComparator = comparator } = criterion;
    const sign = COMPARATOR_SIGNS[countsMatches(criterion) ? perMatchComparator : comparator];

    function barStyle({ value, met, endedStreak }: ProofRow): ViewStyle {
        // Among many bars, outlines would drown the values, so a match with no data is left as a gap.
        if (value === null) return isRoomy ? { ...styles.noData, height, borderColor: colors.outline } : {};
        const length = Math.max(SLIVER, Math.abs(above(value) - above(0)));
        return {
            bottom: value < 0 ? above(0) - length : above(0),
            height: length,
            backgroundColor: endedStreak ? tints.fail.mark : tints.neutral.mark,
            opacity: met || endedStreak || (yesNo && value === 0) ? 1 : 0.45,
        };
    }

    function caption({ value }: ProofRow): string {
        if (value === null) return '–';
        return yesNo ? t(value ? 'proof.yes' : 'proof.no') : number(value);
    }

    return (
        <View aria-hidden testID="bar-strip" style={styles.strip}>
            <View>
                <View style={[styles.columns, { height }]}>
                    <View style={[styles.rule, { bottom: above(0), backgroundColor: colors.outlineVariant }]} />
                    {rows.map((row) => (
                        <View key={row.matchId} style={[styles.column, { marginHorizontal: isRoomy ? 3 : 1 }]}>
                            <View style={[styles.bar, barStyle(row)]} />
                        </View>
                    ))}
                    {level !== null && (
                        <View
                            style={[styles.rule, styles.level, { bottom: above(level) - 1, backgroundColor: tints.warning.mark }]}
                        />
                    )}
                </View>
                {isRoomy && (
                    <View style={styles.columns}>
                        {rows.map((row) => (
                            <MutedText key={row.matchId} maxFontSizeMultiplier={1} style={styles.caption}>
                                {caption(row)}
                            </MutedText>
                        ))}
                    </View>
                )}
            </View>
            <View style={styles.legend}>
                <MutedText style={styles.small}>{t('proof.strip.order')}</MutedText>
                {level !== null && (
                    <View style={styles.levelKey}>
                        <View style={[styles.level, styles.swatch, { backgroundColor: tints.warning.mark }]} />
                        <MutedText style={styles.small}>
                            {t('proof.strip.level', { threshold: `${sign}\u00a0${number(level)}` })}
                        </MutedText>
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { gap: space.xs, paddingTop: space.xs },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    bar: { position: 'absolute', width: '100%', maxWidth: 36, borderRadius: 2 },
    noData: { bottom: 0, borderWidth: 1, borderStyle: 'dashed' },
    rule: { position: 'absolute', left: 0, right: 0, height: 1 },
    level: { height: 2, borderRadius: 1 },
    caption: { ...tabular, flex: 1, paddingTop: 2, fontSize: 11, textAlign: 'center' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
    levelKey: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 14 },
    small: { fontSize: 11 },
});
