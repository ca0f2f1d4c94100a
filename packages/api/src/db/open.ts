import path from 'node:path';
import type { Database } from './database';
import { migrate } from './migrate';

const SERVER_URL = /^postgres(ql)?:\/\//i;
const ANY_URL = /^[a-z][a-z\d+]+:\/\//i;

/** Opens a `postgres://` URL, or a folder as embedded PostgreSQL, with its tables up to date. */
export async function openDatabase(location: string): Promise<Database> {
    const database = await connectTo(location);
    try {
        await migrate(database);
        return database;
    } catch (error) {
        await database.close();
        throw error;
    }
}

async function connectTo(location: string): Promise<Database> {
    if (SERVER_URL.test(location)) return (await import('./remote')).openRemote(location);
    // The location is left out of the message, since a URL can hold a password.
    if (ANY_URL.test(location) || !location.trim()) throw new Error('The database must be a postgres:// URL or a folder.');
    return (await import('./embedded')).openEmbedded(path.resolve(location));
}
