import { randomUUID } from 'node:crypto';
import { openRemote } from '../../db/remote';

/** Set it to run every suite on a PostgreSQL server. Its user must be allowed to create databases. */
export const TEST_SERVER_URL = process.env.TEST_DATABASE_URL;

export async function createServerDatabase(serverUrl: string): Promise<{ url: string; drop: () => Promise<void> }> {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const administer = async (sql: string) => {
        const server = openRemote(serverUrl);
        await server.query(sql).finally(server.close);
    };
    await administer(`CREATE DATABASE ${name}`);
    const url = new URL(serverUrl);
    url.pathname = name;
    return { url: url.href, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
