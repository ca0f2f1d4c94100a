import { scopeOf } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton, lineColor, MAX_CELL_SCALE, MutedText, useIsCramped } from '@/components/common';
import { LARGE_TEXT, space, useAppTheme } from '@/styles';
import { historyLines, keyOfLine } from './historyLines';
import { HistoryRow, SCORE_WIDTH, UnresolvedRow, VALUE_WIDTH } from './HistoryRow';
import { isOfATeam, type PartProps } from './proofWords';

/** A window of matches shows whole. A season starts with its latest, unless it is hardly longer, and grows on request. */
const FIRST_OF_SEASON = 8;
const MOST_SHOWN_WHOLE = 12;
const MORE_AT_ONCE = 30;
/** On a small phone, the narrow columns shrink to this share, for the sake of the names. */
const SQUEEZE = 0.85;

/** Every match that was looked at, newest first. */
export function MatchesRead({ label, ...props }: PartProps & { label: string }): ReactElement | null {
    const { criterion, part, words } = props;
    const { t } = words;
    const theme = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const cramped = useIsCramped();
    const [most, setMost] = useState(FIRST_OF_SEASON);
    const lines = historyLines(part);
    if (lines.length === 0) return null;

    const shown = scopeOf(criterion) !== 'season' || lines.length <= MOST_SHOWN_WHOLE ? lines : lines.slice(0, most);
    const left = lines.length - shown.length;
    const large = fontScale > LARGE_TEXT;
    const scale = Math.min(fontScale, MAX_CELL_SCALE) * (cramped && !large ? SQUEEZE : 1);
    const heading = (text: string, width?: number): ReactElement => (
        <MutedText
            role="columnheader"
            variant="labelSmall"
            maxFontSizeMultiplier={MAX_CELL_SCALE}
            style={
                width ? [width === VALUE_WIDTH && styles.centred, { width: width * scale }] : large ? styles.ownLine : styles.rest
            }
        >
            {text}
        </MutedText>
    );

    return (
        <View>
            <View role="table" aria-label={label}>
                <View role="row" style={[styles.headings, lineColor(theme.colors.outlineVariant)]}>
                    {heading(t(isOfATeam(part) ? 'proof.table.opponent' : 'proof.table.match'))}
                    {heading(t('proof.table.score'), SCORE_WIDTH)}
                    {heading(t('proof.table.value'), VALUE_WIDTH)}
                </View>
                {shown.map((line) =>
                    line.row ? (
                        <HistoryRow key={keyOfLine(line)} {...props} row={line.row} theme={theme} scale={scale} large={large} />
                    ) : (
                        <UnresolvedRow key={keyOfLine(line)} matches={line.unresolved} words={words} theme={theme} />
                    )
                )}
            </View>
            {left > 0 && (
                <ActionButton
                    mode="text"
                    icon="chevron-down"
                    label={t('proof.table.more', { left: words.formats.number(left) })}
                    onPress={() => setMost(most + MORE_AT_ONCE)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    headings: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.s,
        paddingBottom: space.xs,
    },
    rest: { flex: 1 },
    ownLine: { width: '100%' },
    centred: { textAlign: 'center' },
});
