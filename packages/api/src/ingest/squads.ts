import type { Queryable } from '../db/database';
import { groupBy } from '../utils/collections';
import { leagueIdsOf, loadSeasons } from './matches/matches.store';
import type { DeductionRecord, LineRemark, PlayerRecord } from './records';
import { bulkTable } from './table';
import { seasonKey } from './teams/spelling';

/** A row about one team in one season. */
interface TeamRow {
    leagueId: string;
    season: string;
    teamId: string;
    spellingId: string;
}

type Player = TeamRow & Pick<PlayerRecord, 'name' | 'goals' | 'assists' | 'yellowCards'>;
type Deduction = TeamRow & Pick<DeductionRecord, 'points'>;
type Reported<Row> = Row & Pick<PlayerRecord, 'line' | 'team'>;

interface StoredSquads {
    players: number;
    deductions: number;
    changedLeagueIds: string[];
    remarks: LineRemark[];
}

const TEAM_COLUMNS = { leagueId: 'text', season: 'text', teamId: 'text', spellingId: 'text' } as const;
const TEAM_KEY = ['leagueId', 'season', 'teamId'] as const;

const playerTable = bulkTable<Player>(
    'players',
    { ...TEAM_COLUMNS, name: 'text', goals: 'integer', assists: 'integer', yellowCards: 'integer' },
    [...TEAM_KEY, 'name']
);
const deductionTable = bulkTable<Deduction>('deductions', { ...TEAM_COLUMNS, points: 'integer' }, [...TEAM_KEY]);

/** Each league's latest season that has a result, which is the one that players' figures can be about. */
export async function findPlayedSeasons(database: Queryable, players: PlayerRecord[]): Promise<Map<string, string>> {
    const undated = players.filter(({ season }) => season === null);
    if (undated.length === 0) return new Map();
    const seasons = await database.query<{ id: string; season: string }>(
        `SELECT DISTINCT ON (league_id) league_id AS id, season FROM matches WHERE league_id = ANY($1)
         ORDER BY league_id, status = 'finished' DESC, kickoff DESC`,
        [leagueIdsOf(undated)]
    );
    return new Map(seasons.map(({ id, season }) => [id, season]));
}

/** A later row for a player or a team replaces the stored one. A team's deductions within one batch add up. */
export async function storeSquads(
    database: Queryable,
    players: Reported<Player>[],
    deductions: Reported<Deduction>[]
): Promise<StoredSquads> {
    const remarks = await remarkOnStrangers(database, [...players, ...deductions]);

    const uniquePlayers = [...groupBy(players, (player) => `${teamKey(player)} ${player.name}`).values()].map(
        ([first, ...repeats]) => {
            repeats.forEach(({ line }) =>
                remarks.push({ line, reason: `repeats the player of line ${first.line}`, skipped: true })
            );
            return first;
        }
    );
    const totals = [...groupBy(deductions, teamKey).values()].map((rows) => ({
        ...rows[0],
        points: rows.reduce((sum, { points }) => sum + points, 0),
    }));

    const written = [...(await playerTable.upsert(database, uniquePlayers)), ...(await deductionTable.upsert(database, totals))];
    return { players: uniquePlayers.length, deductions: deductions.length, changedLeagueIds: leagueIdsOf(written), remarks };
}

/** Such rows are kept, since an alias list that comes later hands them to the right team. */
async function remarkOnStrangers(database: Queryable, rows: Reported<TeamRow>[]): Promise<LineRemark[]> {
    const matches = await loadSeasons(database, rows);
    const seasons = new Set(matches.map(seasonKey));
    const teams = new Set(
        matches.flatMap((match) => [match.homeTeamId, match.awayTeamId].map((teamId) => teamKey({ ...match, teamId })))
    );
    const strangers = rows.filter((row) => seasons.has(seasonKey(row)) && !teams.has(teamKey(row)));
    return [...groupBy(strangers, teamKey).values()].map(([row]) => ({
        line: row.line,
        reason: `"${row.team.name}" is no team of ${seasonKey(row)}, so its rows count only once an alias list says which it is`,
        skipped: false,
    }));
}

function teamKey(row: Omit<TeamRow, 'spellingId'>): string {
    return `${seasonKey(row)} ${row.teamId}`;
}
