import { MATCH_FIGURES, type MatchFigure } from '@football-filter/shared';
import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import { bulkTable } from '../table';
import { seasonKey } from '../teams/spelling';
import { pairingKey, type Match } from './match';

export const matchTable = bulkTable<Match>(
    'matches',
    {
        id: 'text',
        leagueId: 'text',
        season: 'text',
        stage: 'text',
        playOff: 'boolean',
        kickoff: 'instant',
        timeKnown: 'boolean',
        homeTeamId: 'text',
        awayTeamId: 'text',
        status: 'text',
        minute: 'integer',
        ...(Object.fromEntries(MATCH_FIGURES.map((figure) => [figure, 'integer'])) as Record<MatchFigure, 'integer'>),
        referee: 'text',
        homeSpellingId: 'text',
        awaySpellingId: 'text',
        source: 'text',
        credits: 'jsonb',
        superseded: 'jsonb',
    },
    ['id']
);

type Season = Pick<Match, 'leagueId' | 'season'>;

export async function loadSeasons(database: Queryable, seasons: Season[]): Promise<Match[]> {
    if (seasons.length === 0) return [];
    return matchTable.select(database, `league_id = ANY($1) AND league_id || ' ' || season = ANY($2)`, [
        leagueIdsOf(seasons),
        distinct(seasons.map(seasonKey)),
    ]);
}

/** Every stored meeting, in any season, of the same home and away teams in the same league. */
export async function loadMeetings(database: Queryable, matches: Match[]): Promise<Match[]> {
    const leagues = await database.query<{ id: string }>('SELECT league_id AS id FROM league_revisions WHERE league_id = ANY($1)', [
        leagueIdsOf(matches),
    ]);
    const leagueIds = new Set(leagues.map(({ id }) => id));
    if (leagueIds.size === 0) return [];
    return matchTable.select(database, 'league_id = ANY($1) AND league_id || home_team_id || away_team_id = ANY($2)', [
        [...leagueIds],
        distinct(matches.filter(({ leagueId }) => leagueIds.has(leagueId)).map(pairingKey)),
    ]);
}

interface LeagueHabits {
    leagueId: string;
    /** Whether its teams host the same opponent more than once in a regular season. */
    hasRepeats: boolean;
    /** The days, from 1970, on which it has a result. */
    resultDays: number[];
}

export async function loadHabits(database: Queryable, leagueIds: string[]): Promise<LeagueHabits[]> {
    if (leagueIds.length === 0) return [];
    // A stray repeat or two, such as a replayed match, does not make a habit.
    return database.query<LeagueHabits>(
        `SELECT id AS "leagueId",
             EXISTS (SELECT FROM matches WHERE league_id = league.id AND NOT play_off AND status NOT IN ('postponed', 'cancelled')
                     GROUP BY season HAVING count(DISTINCT (home_team_id, away_team_id)) < 0.97 * count(*)) AS "hasRepeats",
             ARRAY (SELECT DISTINCT floor(date_part('epoch', kickoff) / 86400)::integer FROM matches
                    WHERE league_id = league.id AND status = 'finished') AS "resultDays"
         FROM unnest($1::text[]) AS league (id)`,
        [leagueIds]
    );
}

export function leagueIdsOf(rows: { leagueId: string }[]): string[] {
    return distinct(rows.map(({ leagueId }) => leagueId));
}
