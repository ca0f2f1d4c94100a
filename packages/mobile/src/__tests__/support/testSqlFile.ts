import { readFileSync } from 'node:fs';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlFile, StorageProblem } from '@/db/sqlFile';

let sqlite: SqlJsStatic;

beforeAll(async () => {
    sqlite = await initSqlJs({ wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer });
});

/** A real SQLite database, in memory, which outlives its connections as a file does. */
export class TestSqlFile implements SqlFile {
    problem: StorageProblem | null = null;
    private opened?: Database;

    /** Without bytes, the file starts empty. */
    constructor(bytes?: Uint8Array) {
        this.opened = bytes && new sqlite.Database(bytes);
    }

    get database() {
        return (this.opened ??= new sqlite.Database());
    }

    async claim() {
        return this.problem;
    }

    async open(): Promise<SqlConnection> {
        return {
            execAsync: async (sql) => void this.database.exec(sql),
            runAsync: async (sql, values) => this.database.run(sql, values),
            getAllAsync: async (sql) => {
                const [{ columns, values } = { columns: [], values: [] }] = this.database.exec(sql);
                return values.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])) as any);
            },
            closeAsync: async () => {},
        };
    }

    async erase() {
        this.opened?.close();
        this.opened = undefined;
    }

    /** Changes the bytes of the file itself. */
    overwrite(change: (bytes: Uint8Array) => void) {
        const bytes = this.database.export();
        change(bytes);
        this.database.close();
        this.opened = new sqlite.Database(bytes);
    }
}
