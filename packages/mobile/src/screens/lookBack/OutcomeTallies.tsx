import { OUTCOMES, type LookBack, type Outcome, type OutcomeTally } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import { fillColor, lineColor, MAX_CELL_SCALE, MutedText, Panel, Text, useIsCramped } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { LARGE_TEXT, regular, space, strong, tabular, useAppTheme } from '@/styles';

const FIGURE_WIDTH = 62;
const CAPPED = { maxFontSizeMultiplier: MAX_CELL_SCALE };
/** The other outcomes are percentages. */
const AVERAGES: readonly Outcome[] = ['goals', 'corners', 'cards'];
/** With fewer, one match moves a percentage by several points. */
const FEW_MATCHES = 30;

/** How the matches found ended, beside all the matches of the same days and leagues. */
export const OutcomeTallies = memo(function OutcomeTallies({ lookBack: { found, all } }: { lookBack: LookBack }): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const formats = useFormats();
    const { fontScale } = useWindowDimensions();
    const hasBars = !useIsCramped();
    const labelStyle = fontScale > LARGE_TEXT ? styles.ownLine : styles.rest;
    const figureStyle = [styles.figure, { width: FIGURE_WIDTH * Math.min(fontScale, MAX_CELL_SCALE) }];

    function cell(tally: OutcomeTally, outcome: Outcome): ReactElement {
        const average = tally[outcome];
        const shown = AVERAGES.includes(outcome) ? formats.average : (value: number) => formats.percent(Math.round(value));
        const isFound = tally === found;
        return (
            <Text
                role="cell"
                {...CAPPED}
                color={isFound ? colors.onSurface : colors.onSurfaceVariant}
                style={[figureStyle, isFound && styles.strong]}
            >
                {average ? shown(average.value) : '–'}
                {average && average.matches < tally.matches && (
                    <MutedText
                        style={styles.small}
                    >{`\n${t('lookBack.outOf', { total: formats.number(average.matches) })}`}</MutedText>
                )}
            </Text>
        );
    }

    function bars(outcome: Outcome): ReactElement {
        const [ofFound, ofAll] = [found, all].map((tally) => tally[outcome]?.value ?? 0);
        const whole = AVERAGES.includes(outcome) ? Math.max(ofFound, ofAll) || 1 : 100;
        const share = (value: number): DimensionValue => `${(100 * value) / whole}%`;
        return (
            <View aria-hidden style={styles.bars}>
                <View style={[styles.bar, fillColor(colors.primary), { width: share(ofFound) }]} />
                <View style={[styles.bar, fillColor(colors.inversePrimary), { width: share(ofAll) }]} />
            </View>
        );
    }

    const heading = (name: string, { matches }: OutcomeTally): ReactElement => (
        <Text role="columnheader" {...CAPPED} style={[figureStyle, styles.strong, styles.heading]}>
            {name}
            <MutedText style={styles.small}>{`\n${formats.number(matches)}`}</MutedText>
        </Text>
    );

    return (
        <Panel style={styles.panel}>
            <View role="table" aria-label={t('lookBack.tally')}>
                <View role="row" style={styles.row}>
                    <Text role="columnheader" variant="titleSmall" style={labelStyle}>
                        {t('lookBack.tally')}
                    </Text>
                    {heading(t('lookBack.found'), found)}
                    {heading(t('lookBack.all'), all)}
                </View>
                {OUTCOMES.map((outcome) => (
                    <View key={outcome} role="row" style={[styles.row, styles.ruled, lineColor(colors.outlineVariant)]}>
                        <Text role="rowheader" style={[styles.label, labelStyle]}>
                            {t(`lookBack.outcomes.${outcome}`)}
                        </Text>
                        {hasBars && bars(outcome)}
                        {cell(found, outcome)}
                        {cell(all, outcome)}
                    </View>
                ))}
            </View>
            {found.matches > 0 && found.matches < FEW_MATCHES && (
                <Text variant="bodySmall" color={tints.warning.text} style={styles.note}>
                    {t('lookBack.few', { count: found.matches })}
                </Text>
            )}
        </Panel>
    );
});

const styles = StyleSheet.create({
    panel: { gap: 0, paddingHorizontal: space.m, paddingVertical: space.xs },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', paddingVertical: 5 },
    ruled: { borderTopWidth: StyleSheet.hairlineWidth },
    rest: { flex: 1 },
    ownLine: { width: '100%' },
    label: { fontSize: 13, lineHeight: 18 },
    figure: { ...tabular, fontSize: 14, lineHeight: 16, textAlign: 'right' },
    strong,
    heading: { fontSize: 12 },
    small: { ...regular, fontSize: 11, lineHeight: 14 },
    bars: { width: '24%', gap: 2, marginLeft: space.s },
    bar: { height: 5, borderRadius: 3 },
    note: { paddingVertical: 6 },
});
