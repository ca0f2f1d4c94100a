import path from 'node:path';
import { createIngestService } from '..';
import { commandLine } from '../../__tests__/support/commandLine';
import { temporaryFolder } from '../../__tests__/support/folders';
import { createServerDatabase, TEST_SERVER_URL } from '../../__tests__/support/serverDatabase';
import type { Database } from '../../db/database';
import { openDatabase } from '../../db/open';
import { restoreRelease } from './releasedDatabase';
import { servedBy } from './support';

const program = commandLine({ DATA_DIR: temporaryFolder() }, ['--import', 'tsx', path.join(__dirname, 'killedMidway.ts')]);
const resultIn = (league: string) => `league,date,home,away,score\n${league},2025-09-13,Ulme,Birke,1-0`;

it('loses nothing to kill -9 during the migration, the deriving after it, or an import', async () => {
    const server = TEST_SERVER_URL ? await createServerDatabase(TEST_SERVER_URL) : undefined;
    const location = server?.url ?? temporaryFolder();
    const files = temporaryFolder({ 'a.csv': resultIn('at.1'), 'b.csv': resultIn('de.1') });
    async function reopened<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
        const database = await openDatabase(location);
        return work(database).finally(database.close);
    }

    try {
        await reopened(restoreRelease);
        for (const moment of [
            ['DROP TABLE released_matches', '1'],
            ['INSERT INTO seasons', '2'],
        ]) {
            expect(await program.attempt(location, ...moment)).toMatchObject({ exitCode: null, stderr: '' });
        }
        // Two regions are left to derive, and the first file is stored. The second is all but stored.
        expect(await program.attempt(location, 'INSERT INTO regions', '4', files)).toMatchObject({ exitCode: null, stderr: '' });

        await reopened(async (database) => {
            const leagues = (await servedBy(database)).map(({ league, matches }) => `${league.id} ${matches.length}`);
            expect(leagues).toEqual(['at.1 1', 'eng.1 8', 'es.1 1', 'uefa.cl 1']);
            const sources = await createIngestService({ database, clock: Date.now }).sources();
            expect(sources.map((source) => source.path).filter((each) => each.startsWith(files))).toEqual([
                path.join(files, 'a.csv'),
            ]);
            expect(await database.query('SELECT FROM accounts JOIN favourites ON account_id = id')).toHaveLength(2);
        });
    } finally {
        await server?.drop();
    }
}, 240_000);
