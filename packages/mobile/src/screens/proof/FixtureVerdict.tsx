import { isInPlay, type Criterion, type Proof, type FixtureSide } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fillColor, Icon, MutedText, Panel, Tappable, Text } from '@/components/common';
import { StarToggle } from '@/components/favourites/StarToggle';
import { openMatch, openTeam } from '@/components/matches/openPages';
import { MOST_UNFOLDED } from '@/components/runs/CriteriaKey';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useLivePolling } from '@/hooks/useLivePolling';
import { flagOf } from '@/i18n/countries';
import { clockText, shownScore } from '@/i18n/matchText';
import { LARGE_TEXT, MODEST_SCALE, radius, space, strong, tabular, TOUCH_TARGET, useAppTheme } from '@/styles';
import type { ProofWords } from './proofWords';

function verdictText({ t }: ProofWords, { passed, criteria }: Proof): string {
    const total = criteria.length;
    if (passed) return t('proof.meets', { count: total });
    const failed = criteria.filter((criterion) => !criterion.passed).length;
    return total === 1 ? t('proof.failsOnly') : t('proof.fails', { count: failed, total });
}

/** "3. Away · Wins": of many criteria, those that failed may lie below the first screen. */
function failedText({ wording }: ProofWords, criteria: readonly Criterion[], proof: Proof): string {
    if (criteria.length <= MOST_UNFOLDED) return '';
    const failed = criteria.flatMap((criterion, at) =>
        proof.criteria[at].passed ? [] : `${at + 1}.\u00a0${wording.label(criterion)}`
    );
    return failed.join(', ');
}

interface FixtureVerdictProps {
    criteria: readonly Criterion[];
    proof: Proof;
    words: ProofWords;
}

/** The fixture, and whether it meets the filter as a whole. */
export function FixtureVerdict({ criteria, proof, words }: FixtureVerdictProps): ReactElement {
    const { match, passed } = proof;
    const { t, formats } = words;
    const { colors, tints } = useAppTheme();
    const { fill, text } = tints[passed ? 'pass' : 'fail'];
    const large = useWindowDimensions().fontScale > LARGE_TEXT;
    const live = useLiveMatch(match);
    useLivePolling(useMemo(() => [match], [match]));

    const score = shownScore(live);
    const clock = clockText(t, formats, live);
    const inPlay = isInPlay(live.status);

    const details = [failedText(words, criteria, proof), match.status === 'finished' && t('proof.asItStood')]
        .filter(Boolean)
        .join('\n');

    function team(side: FixtureSide): ReactElement {
        const id = match[`${side}Id`];
        return (
            <Tappable
                role="link"
                onPress={() => (id ? openTeam(id) : openMatch(match))}
                style={[styles.team, !large && styles.rest]}
            >
                <Text {...MODEST_SCALE} style={[styles.name, large ? styles.centred : side === 'home' && styles.towardsMiddle]}>
                    {match[side]}
                </Text>
            </Tappable>
        );
    }

    const [homeTeam, awayTeam] = [team('home'), team('away')];
    return (
        <Panel testID="proof-fixture" style={styles.panel}>
            <MutedText style={styles.league}>
                {`${flagOf(match.countryCode)} ${match.leagueName} · ${formats.country(match.countryCode)}`}
            </MutedText>
            <View style={!large && styles.teams}>
                {homeTeam}
                <Tappable role="link" onPress={() => openMatch(match)} style={styles.middle}>
                    <Text {...MODEST_SCALE} style={styles.score}>
                        {score ? score.join('–') : clock}
                    </Text>
                    <Text
                        color={inPlay ? tints.live.text : colors.onSurfaceVariant}
                        style={[styles.when, inPlay && [styles.pill, fillColor(tints.live.fill)]]}
                    >
                        {inPlay ? clock : [score && clock, formats.day(live)].filter(Boolean).join(' · ')}
                    </Text>
                </Tappable>
                {awayTeam}
            </View>
            <View style={[styles.verdict, fillColor(fill)]}>
                <Icon source={passed ? 'check-circle' : 'close-circle'} size={20} color={text} />
                <View style={styles.words}>
                    <Text role="heading" variant="titleSmall" color={text}>
                        {verdictText(words, proof)}
                    </Text>
                    {details !== '' && (
                        <Text variant="bodySmall" color={text}>
                            {details}
                        </Text>
                    )}
                </View>
                <StarToggle match={live} />
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: 0, gap: 0 },
    league: { paddingHorizontal: space.m, paddingTop: space.s, textAlign: 'center' },
    teams: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.xs },
    rest: { flex: 1 },
    team: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: space.s },
    name: { ...strong, fontSize: 15, lineHeight: 19 },
    centred: { textAlign: 'center' },
    towardsMiddle: { textAlign: 'right' },
    middle: { alignItems: 'center', justifyContent: 'center', minWidth: 72, minHeight: 48, paddingHorizontal: space.xs },
    score: { ...strong, ...tabular, fontSize: 20, lineHeight: 26 },
    when: { fontSize: 11, lineHeight: 16, textAlign: 'center' },
    pill: { ...strong, minWidth: 36, borderRadius: radius.chip, overflow: 'hidden' },
    verdict: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingLeft: space.m },
    words: { flex: 1, paddingVertical: space.xs },
});
