import { z } from 'zod';
import { MAX_ROWS } from './parseSnapshot';
import type { Snapshot } from './snapshot';
import { sortedJson } from './snapshotText';
import type { Stage, StageTable, StageTableRow } from './stages';

type Columns = Record<string, unknown[]>;
type Row = Record<string, unknown>;

/** A snapshot with the rows of all its tables in one list, so that they too can change cell by cell. */
interface FlatSnapshot extends Omit<Snapshot, 'stages'> {
    stages: (Omit<Stage, 'tables'> & { tables: (Omit<StageTable, 'rows'> & { rows: number })[] })[];
    tableRows: (StageTableRow & { stage: number })[];
}

function flatten(snapshot: Snapshot): FlatSnapshot {
    const { stages } = snapshot;
    return {
        ...snapshot,
        stages: stages.map((stage) => ({ ...stage, tables: stage.tables.map((table) => ({ ...table, rows: table.rows.length })) })),
        tableRows: stages.flatMap(({ tables }, stage) => tables.flatMap(({ rows }) => rows.map((row) => ({ ...row, stage })))),
    };
}

function nest({ stages, tableRows, ...rest }: FlatSnapshot): Snapshot {
    const rows = tableRows.map(({ stage: _, ...row }) => row);
    const withRows = (table: FlatSnapshot['stages'][number]['tables'][number]): StageTable => ({
        ...table,
        rows: rows.splice(0, table.rows),
    });
    return { ...rest, stages: stages.map((stage) => ({ ...stage, tables: stage.tables.map(withRows) })) };
}

/** The fields of a snapshot that are lists, as rows or as columns, each with what tells one of its rows from another. */
const ROW_KEYS = {
    matches: ['id'],
    players: ['team', 'name'],
    teams: ['id'],
    referees: ['id'],
    standings: ['teamId'],
    stages: ['season', 'name'],
    tableRows: ['stage', 'team'],
} satisfies Partial<Record<keyof FlatSnapshot, string[]>>;
type ListName = keyof typeof ROW_KEYS;

const isListName = (field: string): field is ListName => field in ROW_KEYS;

/** Stands where the place of an earlier row would. */
const NEW_ROW = -1;
const place = z.int().min(0).max(MAX_ROWS);

const listChangesSchema = z.object({
    /** The later rows, as runs of earlier ones: where each run starts, or -1 for new rows, and its length. New cells are `null`. */
    runs: z.array(z.tuple([z.int().min(NEW_ROW), place])),
    /** By column: how many rows to pass over before each cell that differs, and those cells. */
    cells: z.record(z.string(), z.tuple([z.array(place), z.array(z.unknown())])),
    dropped: z.array(z.string()),
});
type ListChanges = z.infer<typeof listChangesSchema>;

/** What a phone gets in place of a snapshot when it names a version that the backend still has. */
export const snapshotChangesSchema = z.object({
    since: z.string(),
    version: z.string(),
    replaced: z.record(z.string(), z.unknown()),
    changed: z.record(z.string(), listChangesSchema),
});
export type SnapshotChanges = z.infer<typeof snapshotChangesSchema>;

function columnsOf(list: FlatSnapshot[ListName]): Columns {
    if (!Array.isArray(list)) return list as unknown as Columns;
    const rows = list as unknown as Row[];
    return Object.fromEntries(Object.keys(rows[0] ?? {}).map((name) => [name, rows.map((row) => row[name])]));
}

function rowsOf(columns: Columns): Row[] {
    const names = Object.keys(columns);
    return (columns[names[0]] ?? []).map((_, row) => Object.fromEntries(names.map((name) => [name, columns[name][row]])));
}

function keysOf(columns: Columns, [first, second]: string[]): unknown[] {
    return second ? (columns[first] ?? []).map((cell, row) => `${cell} ${columns[second][row]}`) : (columns[first] ?? []);
}

const isSame = (one: unknown, other: unknown): boolean =>
    one === other || (typeof one === 'object' && sortedJson(one) === sortedJson(other));

function runsOf(sources: number[]): ListChanges['runs'] {
    const runs: ListChanges['runs'] = [];
    for (const source of sources) {
        const last = runs[runs.length - 1];
        if (last && source === (last[0] === NEW_ROW ? NEW_ROW : last[0] + last[1])) last[1]++;
        else runs.push([source, 1]);
    }
    return runs;
}

function listChanges(earlier: Columns, later: Columns, key: string[]): ListChanges {
    const earlierRows = new Map(keysOf(earlier, key).map((name, row) => [name, row]));
    const sources = keysOf(later, key).map((name) => earlierRows.get(name) ?? NEW_ROW);
    const cells: ListChanges['cells'] = {};
    for (const [name, column] of Object.entries(later)) {
        const [gaps, values]: [number[], unknown[]] = [[], []];
        const before = earlier[name] ?? [];
        for (let row = 0, next = 0; row < column.length; row++) {
            if (isSame(column[row], sources[row] === NEW_ROW ? null : (before[sources[row]] ?? null))) continue;
            gaps.push(row - next);
            values.push(column[row]);
            next = row + 1;
        }
        if (gaps.length > 0 || !(name in earlier)) cells[name] = [gaps, values];
    }
    return { runs: runsOf(sources), cells, dropped: Object.keys(earlier).filter((name) => !(name in later)) };
}

function changedList(earlier: Columns, { runs, cells, dropped }: ListChanges): Columns {
    if (runs.reduce((total, [, length]) => total + length, 0) > MAX_ROWS) throw new RangeError('The changes make too many rows.');
    const later: Columns = {};
    for (const name of Object.keys({ ...earlier, ...cells }).filter((name) => !dropped.includes(name))) {
        const before = earlier[name];
        const parts = runs.map(([start, length]) =>
            before && start !== NEW_ROW ? before.slice(start, start + length) : Array(length).fill(null)
        );
        const column = (later[name] = ([] as unknown[]).concat(...parts));
        const [gaps, values] = cells[name] ?? [[], []];
        for (let change = 0, row = -1; change < gaps.length; change++) column[(row += gaps[change] + 1)] = values[change];
    }
    return later;
}

type Differences = Pick<SnapshotChanges, 'replaced' | 'changed'>;

export function changesBetween(from: Snapshot, to: Snapshot): Differences {
    const [earlier, later] = [from, to].map(flatten);
    const changes: Differences = { replaced: {}, changed: {} };
    for (const field of Object.keys(later) as (keyof FlatSnapshot)[]) {
        if (isSame(later[field], earlier[field])) continue;
        if (isListName(field))
            changes.changed[field] = listChanges(columnsOf(earlier[field]), columnsOf(later[field]), ROW_KEYS[field]);
        else changes.replaced[field] = later[field];
    }
    return changes;
}

/** The outcome is unchecked: changes since another version give nonsense, or throw. Compare its hash with `version`. */
export function applyChanges(from: Snapshot, { replaced, changed }: Differences): unknown {
    const earlier = flatten(from);
    const lists = Object.keys(changed)
        .filter(isListName)
        .map((field) => {
            const columns = changedList(columnsOf(earlier[field]), changed[field]);
            return [field, Array.isArray(earlier[field]) ? rowsOf(columns) : columns];
        });
    return nest({ ...earlier, ...replaced, ...Object.fromEntries(lists) });
}
