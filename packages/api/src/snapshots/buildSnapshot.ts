import { MATCH_FIGURES, MATCH_STATUSES, MINUTE, SNAPSHOT_FORMAT, type MatchFigure, type Snapshot } from '@football-filter/shared';
import { formatOf, type CatalogueLeague } from '../catalogue';
import { inferRounds } from './inferRounds';
import type { LeagueRecords } from './leagueRecords';
import { listReferees } from './referees';
import { computeStandings } from './standings';
import { tableStage } from './tableStage';

/** Raise it whenever the same records would give another snapshot, so that stored ones are built again. */
export const BUILDER_VERSION = 2;

interface BuiltSnapshot {
    snapshot: Snapshot;
    /** The times at which another season or stage takes over, with no change to the records. */
    handovers: number[];
}

export function buildSnapshot(league: CatalogueLeague, records: LeagueRecords, now: number, sample: boolean): BuiltSnapshot {
    const { id, name, countryCode, kind } = league;
    const { season, teams, matches, players } = records;

    const tableMatches = kind === 'cup' ? [] : matches.filter((match) => match.season === season);
    // The sample world's leagues are all plain round robins.
    const format = sample ? undefined : formatOf(id, season);
    const stage = tableStage(format ? inferRounds(tableMatches, format) : tableMatches, now);
    const { referees, positions: refereePositions } = listReferees(countryCode, records);
    const teamPosition = Object.fromEntries(teams.map((team, position) => [team.id, position]));
    const figures = MATCH_FIGURES.map((figure) => [figure, matches.map((match) => match[figure])]);

    const snapshot: Snapshot = {
        format: SNAPSHOT_FORMAT,
        sample,
        league: { id, name, countryCode, season, kind, stage: stage.name },
        teams: teams.map((team) => ({ ...team, leagueId: id })),
        standings: computeStandings(league, { ...records, matches: stage.matches }),
        referees,
        matches: {
            id: matches.map((match) => match.id),
            kickoff: matches.map((match) => match.kickoff / MINUTE),
            timeKnown: matches.map((match) => (match.timeKnown ? 1 : 0)),
            inSeason: matches.map((match) => (match.season === season ? 1 : 0)),
            home: matches.map((match) => teamPosition[match.home]),
            away: matches.map((match) => teamPosition[match.away]),
            status: matches.map((match) => MATCH_STATUSES.indexOf(match.status)),
            referee: matches.map((match) => refereePositions.get(match.referee) ?? null),
            ...(Object.fromEntries(figures) as Record<MatchFigure, (number | null)[]>),
        },
        players: {
            name: players.map((player) => player.name),
            team: players.map((player) => teamPosition[player.teamId]),
            goals: players.map((player) => player.goals),
            assists: players.map((player) => player.assists),
            yellowCards: players.map((player) => player.yellowCards),
        },
    };
    return { snapshot, handovers: [...records.seasonHandovers, ...stage.handovers] };
}
