import { MINUTE, SECOND } from '@football-filter/shared';
import pg, { type PoolClient } from 'pg';
import { DatabaseUnavailableError, type Database, type Transaction } from './database';

/** SQLSTATE classes for a broken connection, a full disk or memory, and a server that is shutting down or starting up. */
const UNAVAILABLE_STATES = /^(08|53|57P)/;

// A server that vanishes without closing its connections is noticed only by a timeout. It is long, since an import may wait for another.
const QUERY_PATIENCE = 10 * SECOND;
const TRANSACTION_PATIENCE = 5 * MINUTE;

const ignore = (): void => undefined;

/** PostgreSQL on a server. Connections are made as they are needed, so it recovers when the server comes back. */
export function openRemote(url: string): Database {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);

    const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: QUERY_PATIENCE, keepAlive: true });
    // The pool discards a dropped connection and its query fails. Without a listener, the event would end the process.
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

    async function connect(): Promise<PoolClient> {
        try {
            return await pool.connect();
        } catch (error) {
            throw new DatabaseUnavailableError(error as Error);
        }
    }

    async function withConnection<Result>(patience: number, work: (connection: Transaction) => Promise<Result>): Promise<Result> {
        const client = await connect();
        let broken = false;
        try {
            return await work(connectionOf(client, patience));
        } catch (error) {
            broken = error instanceof DatabaseUnavailableError;
            throw error;
        } finally {
            client.release(broken);
        }
    }

    return {
        query: (sql, values) => withConnection(QUERY_PATIENCE, (connection) => connection.query(sql, values)),
        transaction: (work) =>
            withConnection(TRANSACTION_PATIENCE, async (connection) => {
                await connection.runScript('BEGIN');
                try {
                    const result = await work(connection);
                    await connection.runScript('COMMIT');
                    return result;
                } catch (error) {
                    if (!(error instanceof DatabaseUnavailableError)) await connection.runScript('ROLLBACK');
                    throw error;
                }
            }),
        close: () => pool.end(),
    };
}

function connectionOf(client: PoolClient, patience: number): Transaction {
    const send = (sql: string, values?: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text: sql, values, query_timeout: patience } as pg.QueryConfig).catch((error) => {
            const refusedByServer = error instanceof pg.DatabaseError && !UNAVAILABLE_STATES.test(error.code ?? '');
            throw refusedByServer ? error : new DatabaseUnavailableError(error);
        });
    return {
        query: async (sql, values) => (await send(sql, values)).rows,
        runScript: async (sql) => void (await send(sql)),
    };
}
