import { modeOf, type ProofRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type TextStyle } from 'react-native';
import { fillColor, lineColor, textColor } from '@/components/common';
import { OutcomeChip } from '@/components/matches/OutcomeChip';
import { outcomeOf } from '@/components/matches/outcomes';
import { MODEST_SCALE, radius, regular, strong, tabular, useAppTheme } from '@/styles';
import { historyLines, keyOfLine, type HistoryLine } from './historyLines';
import { matchValueText, type PartProps } from './proofWords';
import { perMatchLevel, readsYesNo, showsChips, showsOutcomes, stripScale } from './stripRules';

const BAR_HEIGHT = 28;
/** A zero still shows, as a sliver on the axis. */
const SLIVER = 2;
const WIDEST_BAR = 34;
const DIGIT_WIDTH = 6.5;
const GAP = 3;
const LARGEST_CHIP = 26;
const CHIP_IN_TWO_LINES = 20;
const MOST_IN_ONE_LINE = 7;
/** A season may have more. The strip then shows the latest, and says so. */
const MOST_CHIPS = 20;
const MOST_BARS = 40;

interface StripProps extends PartProps {
    width: number;
    /** The values of the strip beside it, which shares its scale. */
    alongside: readonly ProofRow[];
}

function Chips({ criterion, width, lines, asOutcomes }: StripProps & { lines: HistoryLine[]; asOutcomes: boolean }): ReactElement {
    const { colors, tints } = useAppTheme();
    const scale = Math.min(useWindowDimensions().fontScale, MODEST_SCALE.maxFontSizeMultiplier);
    const perLine = lines.length <= MOST_IN_ONE_LINE ? lines.length : Math.ceil(lines.length / 2);
    const size = Math.min(
        scale * (lines.length > perLine ? CHIP_IN_TWO_LINES : LARGEST_CHIP),
        Math.floor((width + GAP) / perLine) - GAP
    );
    const box = [styles.chip, { width: size, fontSize: size * 0.55, lineHeight: size - 2 }];
    const outlined = [box, textColor(colors.onSurfaceVariant), lineColor(colors.outlineVariant)];
    const filled = (fill: string, ink: string): TextStyle[] => [...box, fillColor(fill), lineColor(fill), textColor(ink)];

    function chip(line: HistoryLine): ReactElement {
        const { row } = line;
        const key = keyOfLine(line);
        const isCounted = !!row && (modeOf(criterion) === 'streak' ? row.met : !readsYesNo(criterion) || row.value === 1);
        if (row && asOutcomes) {
            return (
                <OutcomeChip key={key} size={size / scale} outcome={outcomeOf(row.goalsFor, row.goalsAgainst)} faded={!isCounted} />
            );
        }
        const sign = !row ? '?' : row.value === null ? '–' : row.value ? '✓' : '×';
        const look = !row
            ? filled(tints.warning.fill, tints.warning.text)
            : isCounted
              ? filled(colors.primary, colors.onPrimary)
              : outlined;
        return (
            <Text key={key} allowFontScaling={false} style={look}>
                {sign}
            </Text>
        );
    }

    return <View style={[styles.chips, { width: perLine * (size + GAP) - GAP + 1 }]}>{lines.map(chip)}</View>;
}

function Bars({ criterion, part, words, width, alongside, rows }: StripProps & { rows: ProofRow[] }): ReactElement {
    const { colors, tints } = useAppTheme();
    const level = perMatchLevel(criterion, part);
    const heightOf = stripScale(
        [level ?? 0, ...[...rows, ...alongside.slice(0, MOST_BARS)].map(({ value }) => value ?? 0)],
        BAR_HEIGHT
    );
    const captions = rows.map(({ value }) => (value === null ? '–' : matchValueText(criterion, words, value)));
    const step = Math.min(WIDEST_BAR, width / rows.length);
    const hasCaptions = captions.every(({ length }) => length * DIGIT_WIDTH <= step);
    const gap = step > 8 ? GAP : 1;

    // Each bar is the top border of its caption, which makes it one element instead of three.
    function bar({ match, value, met }: ProofRow, at: number): ReactElement {
        const [low, high] = [Math.min(0, value ?? 0), Math.max(0, value ?? 0)].map(heightOf);
        const length = value === null ? 0 : Math.max(SLIVER, high - low);
        const color = met || level === null ? tints.neutral.mark : colors.inversePrimary;
        return (
            <Text
                key={match.id}
                allowFontScaling={false}
                style={[
                    styles.bar,
                    lineColor(color),
                    textColor(colors.onSurfaceVariant),
                    { width: step - gap, borderTopWidth: length, paddingTop: low },
                ]}
            >
                {hasCaptions ? captions[at] : ''}
            </Text>
        );
    }

    const captionHeight = hasCaptions ? styles.bar.lineHeight : 0;
    return (
        <View style={[styles.bars, { width: step * rows.length, height: BAR_HEIGHT + SLIVER + captionHeight }]}>
            {rows.map(bar)}
            {level !== null && (
                <View style={[styles.level, fillColor(tints.warning.mark), { bottom: captionHeight + heightOf(level) - 1 }]} />
            )}
        </View>
    );
}

/** The matches read, newest on the left: amounts as bars under the threshold's line, and all else as chips. */
export function MatchStrip(props: StripProps): ReactElement {
    const { criterion, part, words } = props;
    const { colors } = useAppTheme();
    const asOutcomes = showsOutcomes(criterion, part);
    const asChips = showsChips(criterion, part);
    const most = asChips ? MOST_CHIPS : MOST_BARS;
    const rows = part.rows.slice(0, most);
    // Only in a streak does it matter where the matches without a result fall.
    const lines = modeOf(criterion) === 'streak' ? historyLines({ ...part, rows }) : rows.map((row) => ({ row }));

    return (
        <View aria-hidden testID="strip" style={{ width: props.width }}>
            {asChips ? <Chips {...props} lines={lines} asOutcomes={asOutcomes} /> : <Bars {...props} rows={rows} />}
            {part.rows.length > most && (
                <Text style={[styles.latest, textColor(colors.onSurfaceVariant)]}>
                    {words.t('proof.strip.latest', { shown: most, total: words.formats.number(part.rows.length) })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    chip: { ...strong, textAlign: 'center', borderWidth: 1, borderRadius: radius.chip, overflow: 'hidden' },
    bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
    bar: { ...regular, ...tabular, fontSize: 10, lineHeight: 14, textAlign: 'center' },
    level: { position: 'absolute', left: 0, right: 0, height: 1.5 },
    latest: { ...regular, fontSize: 10, lineHeight: 14, paddingTop: 2 },
});
