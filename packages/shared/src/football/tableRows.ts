import type { StageTable } from './stages';

/** Where each number stands in a team's row. `table` counts the stage's tables from 1, and is 0 for a team that is in none. */
export const TABLE_COLUMNS = {
    table: 0,
    position: 1,
    played: 2,
    points: 3,
    goalDiff: 4,
    teamsAbove: 5,
    teamCount: 6,
    leaderPoints: 7,
    lastPoints: 8,
} as const;
export const TABLE_ROW_LENGTH = 9;

/** A row for each team of the league, with all that a table measure reads about it and its own group. */
export function tableRowsOf(tables: readonly StageTable[], teamCount: number): Int32Array {
    const cells = new Int32Array(teamCount * TABLE_ROW_LENGTH);
    tables.forEach(({ rows }, table) => {
        for (let above = 0, { length } = rows; above < length; above++) {
            const { team, position, played, points, goalDiff } = rows[above];
            let at = team * TABLE_ROW_LENGTH;
            cells[at] = table + 1;
            cells[++at] = position;
            cells[++at] = played;
            cells[++at] = points;
            cells[++at] = goalDiff;
            cells[++at] = position - 1;
            cells[++at] = length;
            cells[++at] = rows[0].points;
            cells[++at] = rows[length - 1].points;
        }
    });
    return cells;
}
