import { historyCutoff, MATCH_FIGURES, MINUTE, type MatchFigures, type MatchStatus } from '@football-filter/shared';
import type { Database, Queryable } from '../../db/database';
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

export interface NamedTeam {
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
const FIGURE_COLUMNS = MATCH_FIGURES.map((figure) => `${figure.replace(/[A-Z]+/g, '_$&').toLowerCase()} AS "${figure}"`);

const SEASONS = `
    SELECT season, ${inMilliseconds('min(kickoff)')} AS "firstKickoff", ${inMilliseconds('max(kickoff)')} AS "lastKickoff"
    FROM matches WHERE league_id = $1 GROUP BY season ORDER BY season COLLATE "C"`;

const MATCHES = `
    SELECT id, season, stage, play_off AS "playOff", ${inMilliseconds('kickoff')} AS kickoff, time_known AS "timeKnown",
           home_team_id AS home, away_team_id AS away, status, referee, ${FIGURE_COLUMNS.join(', ')}
    FROM matches WHERE league_id = $1 AND (season = $2 OR kickoff >= $3) ORDER BY kickoff, id COLLATE "C"`;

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
        const matches = await selectInBulk<LeagueMatch>(transaction, MATCHES, [...key, new Date(historyCutoff(now))]);
        const players = await selectInBulk<LeaguePlayer>(transaction, PLAYERS, key);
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

/** One JSON value crosses the driver faster than thousands of rows. */
async function selectInBulk<Row>(connection: Queryable, sql: string, values: unknown[]): Promise<Row[]> {
    const [{ rows }] = await connection.query<{ rows: Row[] | null }>(`SELECT json_agg(found) AS rows FROM (${sql}) found`, values);
    return rows ?? [];
}
