export interface Queryable {
    /** One statement, with its values as `$1`, `$2`… */
    query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
}

/** PostgreSQL, embedded or on a server. Both run the same SQL. */
export interface Database extends Queryable {
    /** Commits when `work` resolves and rolls back when it throws. */
    transaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
}
