import type { FootballIndex, MatchSummary } from '@football-filter/shared';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNote, MutedText, Page, SectionHeading } from '@/components/common';
import { NotOnPhone } from '@/components/leagues/NotOnPhone';
import { TeamsInTable } from '@/components/leagues/TeamsInTable';
import { LinkRow, RowsPanel } from '@/components/matches/LinkRow';
import { MatchList } from '@/components/matches/MatchList';
import { openTeam } from '@/components/matches/openPages';
import { FormChips } from '@/components/matches/OutcomeChip';
import { formOf, spokenForm } from '@/components/matches/outcomes';
import { AppHeader } from '@/components/shell/AppHeader';
import { useFootballIndex } from '@/hooks/useFootball';
import { useServices } from '@/hooks/useServices';
import { selectFavourite } from '@/state/favourites/favouritesSlice';
import { useAppSelector } from '@/state/hooks';
import { FiltersMet } from './FiltersMet';
import { Scoreboard } from './Scoreboard';

const MEETINGS_STEP = 5;

function TeamForm({ id, name, results }: { id: string; name: string; results: MatchSummary[] }): ReactElement {
    const { t } = useTranslation();
    const form = formOf(id, results);
    return (
        <LinkRow
            title={name}
            label={`${name}: ${spokenForm(t, form) || t('leagues.freshness.noResults')}`}
            onPress={() => openTeam(id)}
        >
            {form.length > 0 ? <FormChips form={form} /> : <MutedText>{t('leagues.freshness.noResults')}</MutedText>}
        </LinkRow>
    );
}

/** The match's own table where it has one; for a cup tie, each team's league's. */
function tableLeagueIds(index: FootballIndex, leagueId: string, teamIds: string[]): string[] {
    if (index.findLeague(leagueId)?.kind === 'league') return [leagueId];
    return [...new Set(teamIds.flatMap((teamId) => index.findTeam(teamId)?.leagueId ?? []))];
}

function Background({ index, match }: { index: FootballIndex; match: MatchSummary }): ReactElement | null {
    const { t } = useTranslation();
    const { clock } = useServices();
    const history = useMemo(() => index.matchHistory(match.id, clock(), match.leagueId), [index, match, clock]);
    const painted = useDeferredValue(true, false);
    const { homeId, awayId, leagueId } = match;
    if (!history || !homeId || !awayId) return null;

    const leagues = tableLeagueIds(index, leagueId, [homeId, awayId]).flatMap((id) => index.findLeague(id) ?? []);
    return (
        <>
            <FiltersMet index={index} match={match} />
            <SectionHeading title={t('match.form')} />
            <RowsPanel>
                <TeamForm id={homeId} name={match.home} results={history.home} />
                <TeamForm id={awayId} name={match.away} results={history.away} />
            </RowsPanel>
            {leagues.map((league) => (
                <TeamsInTable key={league.id} league={league} teamIds={[homeId, awayId]} />
            ))}
            {painted && (
                <>
                    <SectionHeading title={t('match.meetings')} />
                    <MatchList matches={history.meetings} step={MEETINGS_STEP} leagueId={leagueId} empty={t('match.noMeetings')} />
                </>
            )}
        </>
    );
}

export function MatchPage({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const index = useFootballIndex();
    const stored = useMemo(() => index.findMatch(id), [index, id]);
    // A favourite keeps its own copy, which outlives its league. It stays on this page after the star is taken off.
    const starred = useAppSelector((state) => selectFavourite(state, id)?.match);
    const [opened] = useState(starred);
    const match = stored ?? starred ?? opened;
    return (
        <>
            <AppHeader title={t('match.title')} />
            <Page>
                {match ? <Scoreboard match={match} isStored={stored !== null} /> : <NotOnPhone title={t('match.notFound')} />}
                {stored ? <Background index={index} match={stored} /> : match && <InlineNote message={t('match.leagueGone')} />}
            </Page>
        </>
    );
}
