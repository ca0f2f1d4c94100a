import { columnOf } from '../db/columnOf';
import type { Queryable } from '../db/database';

const ROWS_PER_STATEMENT = 10_000;

type ColumnType = 'text' | 'text[]' | 'integer' | 'float8' | 'boolean' | 'json';

interface Table<Row> {
    select(database: Queryable, condition: string, values: unknown[]): Promise<Row[]>;
    insert(database: Queryable, rows: Row[]): Promise<void>;
    upsert(database: Queryable, rows: Row[]): Promise<void>;
}

/** Reads and writes many rows at once, as one JSON value. Names come from the code, and every value is a parameter. */
export function bulkTable<Row>(name: string, types: Record<keyof Row, ColumnType>, key: (keyof Row & string)[]): Table<Row> {
    const fields = Object.entries<ColumnType>(types);
    const list = (write: (field: string, type: ColumnType) => string): string => fields.map((entry) => write(...entry)).join(', ');
    const columns = list(columnOf);
    const insertion = `INSERT INTO ${name} (${columns}) SELECT * FROM json_to_recordset($1) AS given (${list((field, type) => `"${field}" ${type}`)})`;
    const replacement = `ON CONFLICT (${key.map(columnOf)}) DO UPDATE SET (${columns}) = (${list((field) => `excluded.${columnOf(field)}`)})`;

    async function write(database: Queryable, sql: string, rows: Row[]): Promise<void> {
        for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
            await database.query(sql, [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))]);
        }
    }

    return {
        async select(database, condition, values) {
            const [{ rows }] = await database.query<{ rows: Row[] | null }>(
                `SELECT json_agg(found) AS rows FROM (SELECT ${list((field) => `${columnOf(field)} AS "${field}"`)} FROM ${name} WHERE ${condition}) AS found`,
                values
            );
            return rows ?? [];
        },
        insert: (database, rows) => write(database, insertion, rows),
        upsert: (database, rows) => write(database, `${insertion} ${replacement}`, rows),
    };
}
