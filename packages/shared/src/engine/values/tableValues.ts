import type { FixtureSide } from '../../filters';
import { TABLE_COLUMNS, TABLE_ROW_LENGTH } from '../../football/tableRows';
import { applyTableFormula, type TableMeasure, type TableOperand } from '../../measures';
import { forEachRange, type FixtureColumns, type LeagueRange, type Positions } from '../fixtureColumns';
import type { TableFinder } from './tables';

/** Reads a number about a team, given the rows of `tableRowsOf` and the two teams. `NaN` where there is none. */
type TableReader = (rows: Int32Array, team: number, opponent: number) => number;

const OPPONENT_COLUMNS = { opponentPosition: TABLE_COLUMNS.position, opponentPoints: TABLE_COLUMNS.points };

export const readsOpponent = (operand?: TableOperand): operand is keyof typeof OPPONENT_COLUMNS =>
    operand !== undefined && operand in OPPONENT_COLUMNS;

export function operandReader(operand: TableOperand): TableReader {
    const rowLength = TABLE_ROW_LENGTH;
    if (readsOpponent(operand)) {
        const column = OPPONENT_COLUMNS[operand];
        return (rows, team, opponent) =>
            opponent >= 0 && rows[opponent * rowLength] === rows[team * rowLength] ? rows[opponent * rowLength + column] : NaN;
    }
    const column = TABLE_COLUMNS[operand];
    return (rows, team) => rows[team * rowLength + column];
}

function valueReader({ formula: { operator, left, right }, fromSeasonStart }: TableMeasure): TableReader {
    const readLeft = operandReader(left);
    const readRight = operandReader(right ?? left);
    // Both are 0 for a team that is in no table.
    const mustHave = fromSeasonStart ? TABLE_COLUMNS.table : TABLE_COLUMNS.played;
    const rowLength = TABLE_ROW_LENGTH;
    if (operator === 'itself' && !readsOpponent(left)) {
        const column = TABLE_COLUMNS[left];
        return (rows, team) => (rows[team * rowLength + mustHave] > 0 ? rows[team * rowLength + column] : NaN);
    }
    return (rows, team, opponent) =>
        rows[team * rowLength + mustHave] > 0
            ? applyTableFormula(operator, readLeft(rows, team, opponent), readRight(rows, team, opponent))
            : NaN;
}

/** Writes the measure's value for one of the teams at each position, or `NaN` where it has none. */
export function readTableValues(
    side: FixtureSide,
    measure: TableMeasure,
    fixtures: FixtureColumns,
    finder: TableFinder,
    positions: Positions,
    values: Float64Array
): void {
    const { matches, isPast } = fixtures;
    const read = valueReader(measure);

    function inCurrentTable({ league, end }: LeagueRange, next: number): number {
        const { tableRows, home, away } = league;
        const teams = side === 'home' ? home : away;
        const opponents = side === 'home' ? away : home;
        for (let position = positions[next]; position < end; position = positions[++next]) {
            const match = matches[position];
            values[position] = read(tableRows, teams[match], opponents[match]);
        }
        return next;
    }

    function inAnyTable({ league, end }: LeagueRange, next: number): number {
        for (let position = positions[next]; position < end; position = positions[++next]) {
            const entry = finder.entryOf({ league, match: matches[position] }, side);
            values[position] = entry ? read(entry.tables.rows, entry.team, entry.opponent) : NaN;
        }
        return next;
    }

    forEachRange(fixtures, positions, (range, next) =>
        (isPast || range.league.kind === 'cup' ? inAnyTable : inCurrentTable)(range, next)
    );
}
