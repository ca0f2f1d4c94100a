import { columnOf } from '../db/columnOf';
import type { Queryable } from '../db/database';

const ROWS_PER_STATEMENT = 10_000;

/** `instant` is milliseconds in a row and `timestamptz` in the table. */
type ColumnType = 'text' | 'integer' | 'boolean' | 'jsonb' | 'instant';

interface Table<Row> {
    select(database: Queryable, condition: string, values: unknown[]): Promise<Row[]>;
    insert(database: Queryable, rows: Row[]): Promise<void>;
    /** Inserts or replaces, and returns the rows that were new or different. */
    upsert(database: Queryable, rows: Row[]): Promise<Row[]>;
}

/** Reads and writes many rows at once, as one JSON value. Names come from the code, and every value is a parameter. */
export function bulkTable<Row>(name: string, types: Record<keyof Row, ColumnType>, key: (keyof Row & string)[]): Table<Row> {
    const fields = Object.entries<ColumnType>(types);
    const list = (write: (field: string, type: ColumnType) => string): string => fields.map((entry) => write(...entry)).join(', ');

    const columns = list(columnOf);
    const builder = list((field, type) => `${fromColumn(columnOf(field), type)} AS "${field}"`);
    const keyColumns = key.map(columnOf).join(', ');
    const insertion = `
        INSERT INTO ${name} (${columns})
        SELECT ${list((field, type) => (type === 'instant' ? `to_timestamp("${field}" / 1000)` : `"${field}"`))}
        FROM json_to_recordset($1) AS given (${list((field, type) => `"${field}" ${type === 'instant' ? 'float8' : type}`)})`;
    const stored = `(${list((field) => `${name}.${columnOf(field)}`)})`;
    const given = `(${list((field) => `excluded.${columnOf(field)}`)})`;

    return {
        async select(database, condition, values) {
            const [{ rows }] = await database.query<{ rows: Row[] | null }>(
                `SELECT json_agg(found) AS rows FROM (SELECT ${builder} FROM ${name} WHERE ${condition}) AS found`,
                values
            );
            return rows ?? [];
        },
        async insert(database, rows) {
            for (const part of inParts(rows)) await database.query(insertion, [asJson(part, types)]);
        },
        async upsert(database, rows) {
            const keyOf = (row: Row): string => key.map((field) => row[field]).join('\n');
            const written = new Set<string>();
            for (const part of inParts(rows)) {
                const keys = await database.query<{ key: string }>(
                    `${insertion} ON CONFLICT (${keyColumns}) DO UPDATE SET (${columns}) = ${given}
                     WHERE ${stored} IS DISTINCT FROM ${given} RETURNING concat_ws(chr(10), ${keyColumns}) AS key`,
                    [asJson(part, types)]
                );
                keys.forEach((row) => written.add(row.key));
            }
            return rows.filter((row) => written.has(keyOf(row)));
        },
    };
}

function fromColumn(column: string, type: ColumnType): string {
    return type === 'instant' ? `round(date_part('epoch', ${column}) * 1000)` : column;
}

function* inParts<Row>(rows: Row[]): Generator<Row[]> {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) yield rows.slice(start, start + ROWS_PER_STATEMENT);
}

/** Most figures of most matches are missing. Leaving them out halves the text that PostgreSQL must parse. */
function asJson<Row>(rows: Row[], types: Record<keyof Row, ColumnType>): string {
    const fields = Object.keys(types) as (keyof Row)[];
    return JSON.stringify(
        rows.map((row) => {
            const present: Partial<Row> = {};
            for (const field of fields) if (row[field] !== null) present[field] = row[field];
            return present;
        })
    );
}
