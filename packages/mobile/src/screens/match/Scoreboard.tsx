import { isInPlay, isOverdue, type MatchSummary } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText, Tappable, Text, ToneChip } from '@/components/common';
import { StarToggle } from '@/components/favourites/StarToggle';
import { LeagueLink } from '@/components/leagues/LeagueLink';
import { RowsPanel } from '@/components/matches/LinkRow';
import { openTeam } from '@/components/matches/openPages';
import { useFormats } from '@/hooks/useFormats';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useLivePolling } from '@/hooks/useLivePolling';
import { useServices } from '@/hooks/useServices';
import { needsYear, shownScore, statusText } from '@/i18n/matchText';
import { MODEST_SCALE, space, tabular, TOUCH_TARGET } from '@/styles';

function TeamLine({ id, name, goals }: { id?: string; name: string; goals?: number }): ReactElement {
    return (
        <Tappable
            role="button"
            aria-label={goals === undefined ? name : `${name} ${goals}`}
            disabled={!id}
            onPress={() => id && openTeam(id)}
            style={styles.line}
        >
            <Text variant="titleLarge" {...MODEST_SCALE} style={styles.team}>
                {name}
            </Text>
            {goals !== undefined && (
                <Text variant="titleLarge" {...MODEST_SCALE} style={styles.goals}>
                    {goals}
                </Text>
            )}
        </Tappable>
    );
}

/** Who plays, where and when, and the score as it stands. Only a stored match's teams have pages. */
export function Scoreboard({ match: listed, isStored }: { match: MatchSummary; isStored: boolean }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { clock } = useServices();
    const match = useLiveMatch(listed);
    useLivePolling(useMemo(() => [listed], [listed]));
    const score = shownScore(match);
    const now = clock();
    const untimed = match.timeKnown ? null : t('match.timeUnknown');
    const status = statusText(t, match) ?? (isOverdue(match, now) ? t('favourites.awaitingResult') : untimed);

    return (
        <RowsPanel>
            <LeagueLink id={match.leagueId} name={match.leagueName} countryCode={match.countryCode} />
            <View style={styles.board}>
                <View style={styles.line}>
                    <View style={styles.when}>
                        <MutedText variant="bodyMedium">
                            {needsYear(match, now) ? formats.shortDate(match) : formats.kickoff(match)}
                        </MutedText>
                        {status && <ToneChip tone={isInPlay(match.status) ? 'live' : 'neutral'} label={status} />}
                    </View>
                    <StarToggle match={match} />
                </View>
                <TeamLine id={isStored ? listed.homeId : undefined} name={match.home} goals={score?.[0]} />
                <TeamLine id={isStored ? listed.awayId : undefined} name={match.away} goals={score?.[1]} />
            </View>
        </RowsPanel>
    );
}

const styles = StyleSheet.create({
    board: { paddingLeft: space.page, paddingBottom: space.s },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: TOUCH_TARGET },
    when: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, paddingVertical: space.xs },
    team: { flex: 1, fontSize: 19, lineHeight: 24 },
    goals: { ...tabular, minWidth: TOUCH_TARGET, textAlign: 'center' },
});
