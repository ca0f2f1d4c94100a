import type { Stage, StageTable, StageTableRow } from './stages';

// A table's rows are stored without their keys, which would be three quarters of their text.

const ROW_FIELDS = [
    'team',
    'position',
    'played',
    'points',
    'goalDiff',
    'won',
    'drawn',
    'lost',
    'goalsFor',
    'goalsAgainst',
] as const;

export type StoredStage = Omit<Stage, 'tables'> & { tables: (Omit<StageTable, 'rows'> & { rows: (number | null)[][] })[] };

export function shrinkStage(stage: Stage): StoredStage {
    const shrink = (row: StageTableRow): (number | null)[] => ROW_FIELDS.map((field) => row[field]);
    return { ...stage, tables: stage.tables.map((table) => ({ ...table, rows: table.rows.map(shrink) })) };
}

function expandRow(cells: (number | null)[]): StageTableRow {
    const row: Record<string, number | null> = {};
    for (let at = 0; at < ROW_FIELDS.length; at++) row[ROW_FIELDS[at]] = cells[at];
    return row as unknown as StageTableRow;
}

export function expandStage(stage: StoredStage): Stage {
    return { ...stage, tables: stage.tables.map((table) => ({ ...table, rows: table.rows.map(expandRow) })) };
}
