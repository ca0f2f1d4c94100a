export interface Queryable {
    /**
     * One statement, with its values as `$1`, `$2`… Pass times as `Date` and JSON as text.
     * Every kind of number comes back as a `number`, `timestamptz` as a `Date` and `bytea` as a `Buffer`.
     */
    query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Transaction extends Queryable {
    /** Several statements, with no values. */
    runScript(sql: string): Promise<void>;
}

/** PostgreSQL, embedded or on a server. Both run the same SQL. */
export interface Database extends Queryable {
    /**
     * Commits when `work` resolves and rolls back when it throws. Inside it, query only through `transaction`:
     * the embedded database has one connection, so the database itself would wait for ever.
     */
    transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    /** Only of an embedded database. */
    folder?: string;
    /** Only where no other process can write: goes up whenever something may have been written. */
    writeCount?(): number;
    close(): Promise<void>;
}

/** Another process has the embedded database open. */
export class DatabaseInUseError extends Error {
    constructor(readonly folder: string) {
        super(`The database in ${folder} is in use by another football-filter process.`);
    }
}

/** The database server cannot be reached. Trying again later may work. */
export class DatabaseUnavailableError extends Error {
    constructor(cause: Error & { code?: string }) {
        super(`Cannot reach the database: ${cause.message || cause.code}`, { cause });
    }
}
