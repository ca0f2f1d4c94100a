import { SECOND } from '@football-filter/shared';
import pg, { type PoolClient } from 'pg';
import { DatabaseUnavailableError, type Database, type Transaction } from './database';

/** SQLSTATE classes for a broken connection and for a server that is shutting down or starting up. */
const CONNECTION_STATES = /^(08|57P)/;

const ignore = (): void => undefined;

/** PostgreSQL on a server. Connections are made as they are needed, so it recovers when the server comes back. */
export function openRemote(url: string): Database {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);

    const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10 * SECOND, keepAlive: true });
    // The pool discards a dropped connection and its query fails. Left unheard, the event would end the process.
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

    async function withConnection<Result>(work: (connection: Transaction) => Promise<Result>): Promise<Result> {
        const client = await pool.connect().catch((error) => {
            throw new DatabaseUnavailableError(error);
        });
        let broken = false;
        try {
            return await work(connectionOf(client));
        } catch (error) {
            broken = error instanceof DatabaseUnavailableError;
            throw error;
        } finally {
            client.release(broken);
        }
    }

    return {
        query: (sql, values) => withConnection((connection) => connection.query(sql, values)),
        transaction: (work) =>
            withConnection(async (connection) => {
                await connection.runScript('BEGIN');
                try {
                    const result = await work(connection);
                    await connection.runScript('COMMIT');
                    return result;
                } catch (error) {
                    await connection.runScript('ROLLBACK');
                    throw error;
                }
            }),
        close: () => pool.end(),
    };
}

function connectionOf(client: PoolClient): Transaction {
    const send = (sql: string, values?: unknown[]): Promise<pg.QueryResult> =>
        client.query(sql, values).catch((error) => {
            const refusedByServer = error instanceof pg.DatabaseError && !CONNECTION_STATES.test(error.code ?? '');
            throw refusedByServer ? error : new DatabaseUnavailableError(error);
        });
    return {
        query: async (sql, values) => (await send(sql, values)).rows,
        runScript: async (sql) => void (await send(sql)),
    };
}
