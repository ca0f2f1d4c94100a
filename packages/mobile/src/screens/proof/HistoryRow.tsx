import { FIGURES, type FigurePair, type MatchSummary, type ProofRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fillColor, lineColor, MAX_CELL_SCALE, Tappable, textColor } from '@/components/common';
import { openMatch, openTeam } from '@/components/matches/openPages';
import { OutcomeChip } from '@/components/matches/OutcomeChip';
import { outcomeOf } from '@/components/matches/outcomes';
import type { Translation } from '@/i18n/locales';
import { scoreText } from '@/i18n/matchText';
import { radius, regular, space, strong, tabular, TOUCH_TARGET, type AppTheme } from '@/styles';
import { isOfATeam, matchValueText, type PartProps, type ProofWords } from './proofWords';
import { readsYesNo } from './stripRules';

export const SCORE_WIDTH = 84;
export const VALUE_WIDTH = 54;
const CAPPED = { maxFontSizeMultiplier: MAX_CELL_SCALE };

type ShownFigure = keyof Translation['proof']['figures'];

/** "Corners 9–6". */
function figureText({ t, formats }: ProofWords, { figure, own, opponent }: FigurePair): string {
    const { name, hundredths } = FIGURES.find((each) => each.own === figure)!;
    const format = hundredths ? formats.average : formats.number;
    const score = [own, opponent].map((amount) => (amount === null ? '?' : format(amount))).join('–');
    return `${t(`proof.figures.${name as ShownFigure}`)} ${score}`;
}

/** How a match that went on ended, with the goals in the order of its row. */
function extraTimeText({ t }: ProofWords, { match, venue, goalsFor }: ProofRow): string | null {
    const { ending, homeGoals, awayGoals } = match;
    if (!ending) return null;
    const turn = (score: readonly [number, number] | null): [number, number] | null => score && [score[1], score[0]];
    const asSeen =
        venue === 'home'
            ? match
            : {
                  ...match,
                  homeGoals: awayGoals,
                  awayGoals: homeGoals,
                  ending: { extraTime: turn(ending.extraTime), shootOut: turn(ending.shootOut) },
              };
    return t(goalsFor === null ? 'proof.table.onlyFinalScore' : 'proof.table.afterNinety', { ended: scoreText(t, asSeen) });
}

interface HistoryRowProps extends PartProps {
    row: ProofRow;
    theme: AppTheme;
    /** How far the text size widens the narrow columns, and whether it gives the names a line of their own. */
    scale: number;
    large: boolean;
}

/** One match of a proof. Its value is filled where it counts towards the threshold, and red where it ended a streak. */
export function HistoryRow({ criterion, part, words, row, theme: { colors, tints }, scale, large }: HistoryRowProps): ReactElement {
    const { t, formats } = words;
    const { match, venue, opponent, goalsFor, goalsAgainst, value, met, endedStreak } = row;
    const ofTeam = isOfATeam(part);
    const opponentId = venue === 'home' ? match.awayId : match.homeId;
    const [ink, muted] = [textColor(colors.onSurface), textColor(colors.onSurfaceVariant)];
    const details = [formats.shortDate(match), ofTeam && t(`proof.table.${venue}`), part.subject !== 'league' && match.leagueName];
    const extraTime = extraTimeText(words, row);
    const figures = value === null ? '' : row.figures.map((pair) => figureText(words, pair)).join('\n');

    function valueText(): string {
        if (value === null) return t('proof.table.noData');
        return readsYesNo(criterion) ? t(value ? 'proof.yes' : 'proof.no') : matchValueText(criterion, words, value);
    }

    return (
        <View role="row" style={[styles.row, lineColor(colors.outlineVariant)]}>
            <View role="cell" style={large ? styles.ownLine : styles.rest}>
                <Tappable
                    role="link"
                    onPress={() => (ofTeam && opponentId ? openTeam(opponentId) : openMatch(match))}
                    style={styles.names}
                >
                    <Text style={[styles.name, ink]}>
                        {ofTeam ? opponent : t('match.teams', { home: match.home, away: match.away })}
                    </Text>
                    <Text style={[styles.detail, muted]}>{details.filter(Boolean).join(' · ')}</Text>
                    {extraTime && <Text style={[styles.detail, textColor(tints.warning.text)]}>{extraTime}</Text>}
                    {endedStreak && <Text style={[styles.detail, textColor(tints.fail.text)]}>{t('proof.table.endedStreak')}</Text>}
                </Tappable>
            </View>
            <View role="cell" style={[styles.score, { width: SCORE_WIDTH * scale }]}>
                {ofTeam && <OutcomeChip size={18} outcome={outcomeOf(goalsFor, goalsAgainst)} />}
                <Text {...CAPPED} style={[styles.goals, ink]}>
                    {goalsFor === null ? '–' : `${goalsFor}–${goalsAgainst}`}
                </Text>
                {figures !== '' && (
                    <Text {...CAPPED} style={[styles.detail, styles.ownLine, muted]}>
                        {figures}
                    </Text>
                )}
            </View>
            <Text
                role="cell"
                {...CAPPED}
                style={[
                    styles.value,
                    value === null && styles.detail,
                    muted,
                    met && [styles.met, fillColor(colors.primaryContainer), textColor(colors.onPrimaryContainer)],
                    endedStreak && [fillColor(tints.fail.fill), textColor(tints.fail.text)],
                    { width: VALUE_WIDTH * scale },
                ]}
            >
                {valueText()}
            </Text>
        </View>
    );
}

interface UnresolvedRowProps {
    /** Newest first. */
    matches: MatchSummary[];
    words: ProofWords;
    theme: AppTheme;
}

/** The place in a history where results have not come in. */
export function UnresolvedRow({ matches, words: { t, formats }, theme: { colors, tints } }: UnresolvedRowProps): ReactElement {
    const [newest] = matches;
    const date = formats.shortDate(newest);
    const which =
        matches.length === 1
            ? `${date} · ${t('match.teams', { home: newest.home, away: newest.away })}`
            : `${formats.shortDate(matches[matches.length - 1])} – ${date}`;
    return (
        <View role="row" testID="unresolved" style={[styles.row, lineColor(colors.outlineVariant)]}>
            <Text role="cell" style={[styles.detail, styles.unresolved, textColor(tints.warning.text)]}>
                {`${t('proof.table.unresolved', { count: matches.length })}: ${which}`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.s,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    rest: { flex: 1 },
    ownLine: { width: '100%' },
    names: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingVertical: space.xs },
    name: { ...regular, fontSize: 14, lineHeight: 19 },
    detail: { ...regular, fontSize: 11, lineHeight: 15 },
    score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, paddingVertical: space.xs },
    goals: { ...regular, ...tabular, fontSize: 14, lineHeight: 19 },
    value: {
        ...regular,
        ...tabular,
        fontSize: 14,
        lineHeight: 20,
        paddingVertical: 3,
        borderRadius: radius.chip,
        textAlign: 'center',
        overflow: 'hidden',
    },
    met: strong,
    unresolved: { flex: 1, paddingVertical: space.s },
});
