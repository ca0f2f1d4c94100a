import type { FixtureSide } from '../../filters';
import { MINUTE, standingsOf, type MatchSummary } from '../../football';
import { TABLE_COLUMNS, TABLE_ROW_LENGTH } from '../../football/tableRows';
import type { TableMeasure, TableOperand } from '../../measures';
import { countsForTable } from '../../tables';
import { isOverdue } from '../fixtures';
import type { Calculation, MissingReason, Operand, TableProof, TableRow } from '../types';
import type { TableEntry } from '../values/tables';
import { operandReader, readsOpponent } from '../values/tableValues';
import { NOTHING_READ, type PartFindings, type Question } from './types';
import { unresolvedAmong } from './unresolved';

type Role = NonNullable<TableProof['comparedTo']>['role'];

const cellOf = ({ tables, team }: TableEntry, column: number, of = team): number => tables.rows[of * TABLE_ROW_LENGTH + column];

const stageOf = ({ league, tables }: TableEntry): number => tables.past?.stage ?? league.standingsStage!;

/** Whether a match has a team of the entry's own table, which leaves out the other groups' matches. */
function isOfTable(entry: TableEntry, match: number): boolean {
    const { home, away } = entry.league;
    return [home[match], away[match]].some(
        (team) => cellOf(entry, TABLE_COLUMNS.table, team) === cellOf(entry, TABLE_COLUMNS.table)
    );
}

function unresolvedOf(entry: TableEntry, now: number): MatchSummary[] {
    const { league, tables } = entry;
    const stage = stageOf(entry);
    const includes = (match: number): boolean =>
        (league.stageOf(match) === stage || league.stageOf(match) === league.stages[stage].carries) && isOfTable(entry, match);
    return unresolvedAmong([{ league, includes }], 0, tables.past?.until ?? now, (match) => isOverdue(match, now));
}

function latestResultOf(entry: TableEntry): number | null {
    const { league, tables } = entry;
    for (let match = league.firstMatchFrom(tables.past?.until ?? Infinity) - 1; match >= 0; match--) {
        if (countsForTable(league, stageOf(entry), match) && isOfTable(entry, match)) return league.kickoffs[match] * MINUTE;
    }
    return null;
}

function roleOf(operands: (TableOperand | undefined)[]): Role | null {
    if (operands.some(readsOpponent)) return 'opponent';
    return operands.includes('leaderPoints') ? 'leader' : operands.includes('lastPoints') ? 'last' : null;
}

function proveTable(entry: TableEntry, { formula }: TableMeasure): TableProof {
    const { league, team, opponent } = entry;
    const stage = league.stages[stageOf(entry)];
    const table = (entry.tables.past ?? stage).tables[cellOf(entry, TABLE_COLUMNS.table) - 1];
    const rows = standingsOf([table], league.id, league.teamIds).map((standing, above): TableRow => ({
        ...standing,
        team: league.teamNames[table.rows[above].team],
    }));
    const rowOf = (wanted: number): TableRow | undefined => rows[table.rows.findIndex((row) => row.team === wanted)];
    const role = roleOf([formula.left, formula.right]);
    const compared = role && { leader: rows[0], last: rows[rows.length - 1], opponent: rowOf(opponent) }[role];
    return {
        leagueId: league.id,
        leagueName: league.name,
        stage: stage.name,
        group: table.group,
        teamCount: rows.length,
        latestResult: latestResultOf(entry),
        row: rowOf(team)!,
        comparedTo: role && compared ? { role, row: compared } : null,
    };
}

function calculationOf({ tables, team, opponent }: TableEntry, { formula }: TableMeasure, result: number): Calculation | null {
    if (!formula.right) return null;
    const operandOf = (name: TableOperand): Operand => ({ name, value: operandReader(name)(tables.rows, team, opponent) });
    const operands = [formula.left, formula.right].map(operandOf);
    const [left, right] = formula.operator === 'gap' ? operands.sort((one, other) => other.value - one.value) : operands;
    return { left, operator: formula.operator === 'gap' ? 'minus' : formula.operator, right, result };
}

export function tableFindings(
    { fixture, evaluation, now }: Question,
    side: FixtureSide,
    measure: TableMeasure,
    value: number | null
): PartFindings {
    const entry = evaluation.tables.entryOf(fixture, side);
    if (!entry || cellOf(entry, TABLE_COLUMNS.table) === 0) return { ...NOTHING_READ, missing: 'noTable' };

    const whyMissing: MissingReason = cellOf(entry, TABLE_COLUMNS.played) === 0 ? 'notPlayedYet' : 'notInSameTable';
    return {
        ...NOTHING_READ,
        missing: value === null ? whyMissing : null,
        available: Number(value !== null),
        unresolvedMatches: unresolvedOf(entry, now),
        evidence: () => ({
            rows: [],
            calculation: value === null ? null : calculationOf(entry, measure, value),
            table: proveTable(entry, measure),
        }),
    };
}
