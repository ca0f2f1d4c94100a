import { z } from 'zod';
import { FIGURES, MATCH_FIGURES } from './figures';
import { SNAPSHOT_FORMAT, standingsOf, type MatchColumns, type PlayerColumns, type Snapshot } from './snapshot';
import { TIE_BREAKS, type Stage } from './stages';
import { MATCH_STATUSES } from './types';
import { upgradeSnapshot, type OldSnapshot } from './upgradeSnapshot';

/** Per league, and far above real use. Sixteen bits then number both sides of every match. */
export const MAX_ROWS = 32_000;
/** A signed byte numbers them. */
const MAX_STAGES = 127;
const MAX_KICKOFF = 2 ** 31 - 1;
const MAX_PLAYER_TOTAL = 2 ** 15 - 1;
const MATCH_ID = /^[!-~]{1,64}$/;

export type ParsedSnapshot =
    { status: 'ok'; snapshot: Snapshot } | { status: 'newerFormat' } | { status: 'damaged'; reason: string };

/** Cells are checked in plain loops below: zod would take seconds over a million of them on a phone. */
const column = z.custom<unknown[]>((cells) => Array.isArray(cells) && cells.length <= MAX_ROWS, `expected up to ${MAX_ROWS} cells`);

function each<Schema>(schema: Schema, names: readonly string[]): Record<string, Schema> {
    return Object.fromEntries(names.map((name) => [name, schema]));
}

const id = z.string().min(1);
const count = z.int().min(0);
const name = z.string().nullable();
const formatSchema = z.object({ format: z.int() });
const tableFigures = { position: z.int().min(1), played: count, points: z.int(), goalDiff: z.int() };
const team = z.object({ id, name: z.string(), leagueId: id });
const standing = z.object({ leagueId: id, teamId: id, ...tableFigures });

const oldSnapshotSchema = z.object({
    format: z.literal(SNAPSHOT_FORMAT),
    sample: z.boolean(),
    league: z.object({
        id,
        name: z.string(),
        countryCode: z.string(),
        season: z.string(),
        kind: z.enum(['league', 'cup']),
        stage: name,
    }),
    teams: z.array(team).max(MAX_ROWS),
    standings: z.array(standing),
    referees: z.array(z.object({ id, name: z.string(), matches: count, avgYellow: z.number(), avgRed: z.number() })).max(MAX_ROWS),
    matches: z.object({
        ...each(column, ['id', 'kickoff', 'timeKnown', 'inSeason', 'home', 'away', 'status', 'referee']),
        ...each(column.optional(), MATCH_FIGURES),
    }),
    players: z.object(each(column, ['name', 'team', 'goals', 'assists', 'yellowCards'])),
});

const tableSchema = z.object({
    group: name,
    published: z.boolean(),
    sections: z.array(z.object({ name, size: count, halved: z.enum(['up', 'down']).optional() })),
    rows: z.array(
        z.object({ team: count, ...tableFigures, ...each(count.nullable(), ['won', 'drawn', 'lost', 'goalsFor', 'goalsAgainst']) })
    ),
});

const stageSchema = z.object({
    season: count,
    name,
    currentFrom: count.nullable(),
    tieBreak: z.enum(TIE_BREAKS),
    carries: count.nullable(),
    adjustments: z.array(z.object({ team: count, points: z.int() })),
    tables: z.array(tableSchema),
});

const snapshotSchema = oldSnapshotSchema.extend({
    seasons: z.array(z.string()).max(MAX_STAGES),
    stages: z.array(stageSchema).max(MAX_STAGES),
    standingsStage: count.nullable(),
    teams: z.array(team.extend({ spellings: z.array(z.string()) })).max(MAX_ROWS),
    standings: z.array(standing.extend({ group: name })),
    matches: oldSnapshotSchema.shape.matches.extend({ season: column, stage: column }),
});

function isWholeUpTo(cells: unknown[], most: number, nullable = false): boolean {
    for (let row = 0, { length } = cells; row < length; row++) {
        const cell = cells[row];
        const fits = typeof cell === 'number' ? cell >= 0 && cell <= most && cell === (cell | 0) : nullable && cell === null;
        if (!fits) return false;
    }
    return true;
}

const isDistinct = (cells: unknown[]): boolean => new Set(cells).size === cells.length;

/** The name of the first column that failed its check, or is not as long as the others. */
function firstDamaged<Name extends string>(
    table: Partial<Record<Name, unknown[]>>,
    checks: Partial<Record<Name, boolean>>
): Name | undefined {
    const names = Object.keys(checks) as Name[];
    return names.find((name) => !checks[name] || table[name]?.length !== table[names[0]]?.length);
}

function damagedMatchColumn({ matches, teams, referees, seasons, stages }: Snapshot): keyof MatchColumns | undefined {
    const { id: ids, kickoff, home, away } = matches;
    const figures = FIGURES.filter((figure) => matches[figure.home] || matches[figure.away]).flatMap((figure) =>
        [figure.home, figure.away].map((side) => [side, isWholeUpTo(matches[side] ?? [], figure.most, true)])
    );
    return firstDamaged<keyof MatchColumns>(matches, {
        id: ids.every((cell) => typeof cell === 'string' && MATCH_ID.test(cell)) && isDistinct(ids),
        kickoff: isWholeUpTo(kickoff, MAX_KICKOFF) && kickoff.every((time, row) => row === 0 || time >= kickoff[row - 1]),
        timeKnown: isWholeUpTo(matches.timeKnown, 1),
        inSeason: isWholeUpTo(matches.inSeason, 1),
        season: isWholeUpTo(matches.season, seasons.length - 1),
        stage: isWholeUpTo(matches.stage, stages.length - 1, true),
        home: isWholeUpTo(home, teams.length - 1),
        away: isWholeUpTo(away, teams.length - 1) && away.every((visitors, row) => visitors !== home[row]),
        status: isWholeUpTo(matches.status, MATCH_STATUSES.length - 1),
        referee: isWholeUpTo(matches.referee, referees.length - 1, true),
        ...Object.fromEntries(figures),
    });
}

function damagedPlayerColumn({ players, teams }: Snapshot): keyof PlayerColumns | undefined {
    return firstDamaged<keyof PlayerColumns>(players, {
        name: players.name.every((cell) => typeof cell === 'string'),
        team: isWholeUpTo(players.team, teams.length - 1),
        goals: isWholeUpTo(players.goals, MAX_PLAYER_TOTAL, true),
        assists: isWholeUpTo(players.assists, MAX_PLAYER_TOTAL, true),
        yellowCards: isWholeUpTo(players.yellowCards, MAX_PLAYER_TOTAL, true),
    });
}

function isSoundStage({ season, carries, adjustments, tables }: Stage, position: number, { seasons, teams }: Snapshot): boolean {
    const ranked = tables.flatMap(({ rows }) => rows.map((row) => row.team));
    const named = [...ranked, ...adjustments.map((adjustment) => adjustment.team)];
    return season < seasons.length && (carries ?? -1) < position && isDistinct(ranked) && isWholeUpTo(named, teams.length - 1);
}

function hasStandingsOfItsStage({ league, teams, stages, standingsStage, standings }: Snapshot): boolean {
    const tables = standingsStage === null ? [] : stages[standingsStage]?.tables;
    const teamIds = teams.map((named) => named.id);
    const order = (rows: Snapshot['standings']): string => rows.map(({ teamId, position }) => `${position} ${teamId}`).join();
    return tables !== undefined && order(standings) === order(standingsOf(tables, league.id, teamIds));
}

function findDamage(snapshot: Snapshot): string | null {
    if (!isDistinct(snapshot.teams.map((named) => named.id))) return 'teams: an id repeats';
    if (!snapshot.stages.every((stage, position) => isSoundStage(stage, position, snapshot))) {
        return 'stages: a team, season or stage is unknown or repeats';
    }
    if (!hasStandingsOfItsStage(snapshot)) return 'standings: they are not those of their stage';

    const matchColumn = damagedMatchColumn(snapshot);
    if (matchColumn) return `matches.${matchColumn}: a cell is missing or out of range`;

    const playerColumn = damagedPlayerColumn(snapshot);
    return playerColumn ? `players.${playerColumn}: a cell is missing or out of range` : null;
}

/** Checks a downloaded snapshot, so that nothing after it has to. One from a backend of version 1.1 is brought up to date. */
export function parseSnapshot(body: unknown): ParsedSnapshot {
    const format = formatSchema.safeParse(body).data?.format;
    if (format !== undefined && format > SNAPSHOT_FORMAT) return { status: 'newerFormat' };

    const isOld = !('stages' in Object(body));
    const envelope = (isOld ? oldSnapshotSchema : snapshotSchema).safeParse(body);
    if (!envelope.success) {
        const [{ path, message }] = envelope.error.issues;
        return { status: 'damaged', reason: `${path.join('.') || 'snapshot'}: ${message}` };
    }

    const snapshot = isOld ? upgradeSnapshot(envelope.data as unknown as OldSnapshot) : (envelope.data as unknown as Snapshot);
    const reason = findDamage(snapshot);
    return reason ? { status: 'damaged', reason } : { status: 'ok', snapshot };
}
