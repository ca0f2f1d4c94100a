import { Mutex } from 'async-mutex';
import { withChecksum } from './checksum';
import { openLeague, type OpenedLeague } from './openLeague';
import type { SqlConnection, SqlFile, StorageProblem } from './sqlFile';

/** A file of any other version is started afresh, since all that it holds can be downloaded again. */
const SCHEMA_VERSION = 1;

const SCHEMA = `
    PRAGMA page_size = 8192;
    PRAGMA auto_vacuum = FULL;
    BEGIN;
    CREATE TABLE leagues (id TEXT PRIMARY KEY, version TEXT NOT NULL, synced_at INTEGER NOT NULL, packed BLOB NOT NULL) STRICT;
    PRAGMA user_version = ${SCHEMA_VERSION};
    COMMIT;`;

export interface LeagueRow {
    id: string;
    version: string;
    syncedAt: number;
    packed: Uint8Array<ArrayBuffer>;
}

export type OpenedRow = LeagueRow & OpenedLeague;

async function readPragma(connection: SqlConnection, name: string): Promise<unknown> {
    const [row] = await connection.getAllAsync<Record<string, unknown>>(`PRAGMA ${name}`);
    return row[name];
}

/** On the web, expo-sqlite overwrites each blob as it steps to the next row, so all of them are read as one. */
const ALL_ROWS = `
    SELECT json_group_array(json_array(id, version, synced_at, length(packed))) AS heads,
           CAST(group_concat(packed, '') AS BLOB) AS joined
    FROM leagues`;

async function readRows(connection: SqlConnection): Promise<OpenedRow[]> {
    const [{ heads, joined }] = await connection.getAllAsync<{ heads: string; joined: Uint8Array<ArrayBuffer> }>(ALL_ROWS);
    const rows: [id: string, version: string, syncedAt: number, size: number][] = JSON.parse(heads);
    let end = 0;
    const opened = await Promise.all(rows.map((row) => openLeague(joined.subarray(end, (end += row[3])))));
    return rows.flatMap(([id, version, syncedAt], row) => {
        const league = opened[row];
        return league?.data.id === id ? [{ id, version, syncedAt, ...league }] : [];
    });
}

/** One row per league, on one connection, one task at a time. Each write is one statement, so it lands whole or not at all. */
export class LeagueTable {
    /** Set where the file cannot be had. The table then stays empty, whatever is written to it. */
    problem: StorageProblem | null = null;
    private connection: SqlConnection | null = null;
    private readonly turns = new Mutex();

    constructor(private readonly file: SqlFile) {}

    /** Opens the file and reads every row that is not damaged. A file that cannot be read is started afresh. */
    load(): Promise<OpenedRow[]> {
        return this.turns.runExclusive(async () => {
            this.problem = await this.file.claim();
            if (this.problem) return [];
            try {
                return await this.readAll().catch(() => this.rebuild([]).then(() => []));
            } catch {
                this.problem = 'unavailable';
                this.connection = null;
                return [];
            }
        });
    }

    /** Rejects where there is no room. If the file turns out to be damaged, it is rebuilt with this row and the `others`. */
    save(row: LeagueRow, others: () => LeagueRow[]): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (this.problem) return;
            try {
                await this.write(row);
            } catch (error) {
                if (await this.isSound()) throw error;
                await this.rebuild([...others(), row]);
            }
        });
    }

    remove(ids: string[]): Promise<void> {
        return this.turns.runExclusive(async () => {
            const sql = 'DELETE FROM leagues WHERE id IN (SELECT value FROM json_each(?))';
            await this.connection?.runAsync(sql, [JSON.stringify(ids)]);
        });
    }

    /** The size of the file. */
    bytes(): Promise<number> {
        return this.turns.runExclusive(async () => {
            const sql = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
            return (await this.connection?.getAllAsync<{ bytes: number }>(sql))?.[0].bytes ?? 0;
        });
    }

    private async connect(): Promise<SqlConnection> {
        if (!this.connection) {
            this.connection = await this.file.open();
            // As safe as the default, without making and deleting a journal file for every league.
            await this.connection.execAsync('PRAGMA journal_mode = TRUNCATE');
        }
        return this.connection;
    }

    private async readAll(): Promise<OpenedRow[]> {
        const connection = await this.connect();
        const version = await readPragma(connection, 'user_version');
        if (version === 0) await connection.execAsync(SCHEMA);
        else if (version !== SCHEMA_VERSION) throw new Error('Another version of the app wrote the database.');
        return readRows(connection);
    }

    private async write({ id, version, syncedAt, packed }: LeagueRow): Promise<void> {
        const connection = await this.connect();
        await connection.runAsync('REPLACE INTO leagues VALUES (?, ?, ?, ?)', [id, version, syncedAt, await withChecksum(packed)]);
    }

    /** Platforms word their errors differently, so the file itself is asked. */
    private async isSound(): Promise<boolean> {
        try {
            const connection = await this.connect();
            const hasSchema = (await readPragma(connection, 'user_version')) === SCHEMA_VERSION;
            return hasSchema && (await readPragma(connection, 'quick_check')) === 'ok';
        } catch {
            return false;
        }
    }

    private async rebuild(rows: LeagueRow[]): Promise<void> {
        const damaged = this.connection;
        this.connection = null;
        await damaged?.closeAsync();
        await this.file.erase();
        await (await this.connect()).execAsync(SCHEMA);
        for (const row of rows) await this.write(row);
    }
}
