import { createIngestService } from '..';
import type { Database, Transaction } from '../../db/database';
import { openEmbedded } from '../../db/embedded';
import { migrate } from '../../db/migrate';
import { openRemote } from '../../db/remote';
import { createImportService } from '../../importers/files/importFiles';

// A program that upgrades a database and imports files, and gets `kill -9` just after its nth statement that holds a text.
async function main([location, text, nth, ...paths]: string[]): Promise<void> {
    const opened = location.startsWith('postgres:') ? openRemote(location) : await openEmbedded(location);
    let seen = 0;
    const deadly = <Result>(sql: string, done: Promise<Result>): Promise<Result> =>
        done.finally(() => sql.includes(text) && ++seen === Number(nth) && process.kill(process.pid, 'SIGKILL'));
    const watched = ({ query, runScript }: Transaction): Transaction => ({
        query: (sql, values) => deadly(sql, query(sql, values)),
        runScript: (sql) => deadly(sql, runScript(sql)),
    });
    const database: Database = {
        ...opened,
        transaction: (work) => opened.transaction((transaction) => work(watched(transaction))),
    };

    await migrate(database);
    const ingest = createIngestService({ database, clock: Date.now });
    await ingest.catchUp();
    await createImportService(ingest, Date.now).importPaths(paths);
    await database.close();
}

void main(process.argv.slice(2));
