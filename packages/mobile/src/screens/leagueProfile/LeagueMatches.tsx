import type { MatchSummary, StoredLeague } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText, Panel, SectionHeading } from '@/components/common';
import { StarToggle } from '@/components/favourites/StarToggle';
import { latestResults, nextFixtures } from '@/components/leagues/leagueMatches';
import { MatchRow } from '@/components/matches/MatchRow';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useLivePolling } from '@/hooks/useLivePolling';
import { useNow } from '@/hooks/useNow';

const FLUSH = { padding: 0, gap: 0 };

function StarredRow({ match }: { match: MatchSummary }): ReactElement {
    const live = useLiveMatch(match);
    return <MatchRow match={live} withDate trailing={<StarToggle match={live} />} />;
}

function MatchSection({ title, matches }: { title: string; matches: MatchSummary[] }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeading title={title} />
            {matches.length === 0 ? (
                <MutedText>{t('leagueProfile.noMatches')}</MutedText>
            ) : (
                <Panel style={FLUSH}>
                    {matches.map((match) => (
                        <StarredRow key={match.id} match={match} />
                    ))}
                </Panel>
            )}
        </>
    );
}

export function LeagueMatches({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const now = useNow();
    const { upcoming, recent } = useMemo(
        () => ({ upcoming: nextFixtures(league, now, 20), recent: latestResults(league, 20) }),
        [league, now]
    );
    useLivePolling(upcoming);
    return (
        <>
            <MatchSection title={t('leagueProfile.upcoming')} matches={upcoming} />
            <MatchSection title={t('leagueProfile.recent')} matches={recent} />
        </>
    );
}
