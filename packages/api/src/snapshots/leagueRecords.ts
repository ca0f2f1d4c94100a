import { historyCutoff, MATCH_FIGURES, MINUTE, type MatchFigures, type MatchStatus } from '@football-filter/shared';
import { columnOf } from '../db/columnOf';
import type { Database, Queryable } from '../db/database';
import { currentPhase, type Phase } from './phases';

export interface LeagueMatch extends MatchFigures {
    id: string;
    season: string;
    stage: string | null;
    playOff: boolean;
    kickoff: number;
    timeKnown: boolean;
    home: string;
    away: string;
    status: MatchStatus;
    referee: string | null;
}

interface LeaguePlayer {
    name: string;
    teamId: string;
    goals: number | null;
    assists: number | null;
    yellowCards: number | null;
}

interface NamedTeam {
    id: string;
    name: string;
}

/** All that is stored of one league and belongs in its snapshot, in an order that no database setting can change. */
export interface LeagueRecords {
    revision: number;
    season: string;
    seasonHandovers: number[];
    teams: NamedTeam[];
    matches: LeagueMatch[];
    players: LeaguePlayer[];
    deductions: { teamId: string; points: number }[];
}

const inMilliseconds = (time: string): string => `floor(date_part('epoch', ${time}) / 60)::bigint * ${MINUTE}`;
const figureColumns = MATCH_FIGURES.map((figure) => [figure, columnOf(figure)]);

const SEASONS = `
    SELECT season, ${inMilliseconds('min(kickoff)')} AS "firstKickoff", ${inMilliseconds('max(kickoff)')} AS "lastKickoff"
    FROM matches WHERE league_id = $1 GROUP BY season ORDER BY season COLLATE "C"`;

const MATCH_FIELDS: Record<keyof LeagueMatch, string> = {
    id: 'id',
    season: 'season',
    stage: 'stage',
    playOff: 'play_off',
    kickoff: inMilliseconds('kickoff'),
    timeKnown: 'time_known',
    home: 'home_team_id',
    away: 'away_team_id',
    status: 'status',
    referee: 'referee',
    ...Object.fromEntries(figureColumns),
};

const MATCHES = `
    SELECT * FROM matches WHERE league_id = $1 AND (season = $2 OR kickoff >= $3)
    ORDER BY ${MATCH_FIELDS.kickoff}, id COLLATE "C"`;

const PLAYERS = `
    SELECT name, team_id AS "teamId", goals, assists, yellow_cards AS "yellowCards"
    FROM players WHERE league_id = $1 AND season = $2 ORDER BY team_id COLLATE "C", name COLLATE "C"`;

const DEDUCTIONS = `SELECT team_id AS "teamId", points FROM deductions WHERE league_id = $1 AND season = $2`;
const TEAMS = `SELECT id, name FROM teams WHERE id = ANY($1) ORDER BY id COLLATE "C"`;
const REVISION = `SELECT revision FROM league_revisions WHERE league_id = $1`;

/** One consistent read, whatever is being imported meanwhile. A league without matches gives nothing. */
export function readLeagueRecords(database: Database, leagueId: string, now: number): Promise<LeagueRecords | undefined> {
    return database.transaction(async (transaction) => {
        await transaction.runScript('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');

        const [revised] = await transaction.query<{ revision: number }>(REVISION, [leagueId]);
        const seasons = await transaction.query<Phase & { season: string }>(SEASONS, [leagueId]);
        if (!revised || seasons.length === 0) return undefined;

        const { current, handovers } = currentPhase(seasons, now);
        const key = [leagueId, current.season];
        const matches = await readMatches(transaction, [...key, new Date(historyCutoff(now))]);
        const players = await transaction.query<LeaguePlayer>(PLAYERS, key);
        const teamIds = new Set([...matches.flatMap(({ home, away }) => [home, away]), ...players.map(({ teamId }) => teamId)]);

        return {
            revision: revised.revision,
            season: current.season,
            seasonHandovers: handovers,
            teams: await transaction.query<NamedTeam>(TEAMS, [[...teamIds]]),
            matches,
            players,
            deductions: await transaction.query(DEDUCTIONS, key),
        };
    });
}

/** One JSON array a field crosses the driver several times faster than thousands of rows. */
async function readMatches(connection: Queryable, values: unknown[]): Promise<LeagueMatch[]> {
    const arrays = Object.entries(MATCH_FIELDS).map(([field, column]) => `json_agg(${column}) AS "${field}"`);
    const [columns] = await connection.query<Record<string, unknown[]>>(
        `SELECT ${arrays.join(', ')} FROM (${MATCHES}) found`,
        values
    );

    // Copies of one object share its shape, which keeps them quick to read.
    const matches = columns.id.map((): Record<string, unknown> => ({ ...MATCH_FIELDS }));
    for (const [field, cells] of Object.entries(columns)) cells.forEach((cell, row) => (matches[row][field] = cell));
    return matches as unknown as LeagueMatch[];
}
