import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { temporaryFolder } from '../../__tests__/support/folders';
import { openEmbedded } from '../embedded';

const folder = temporaryFolder();

/** Runs the code with the database open, in a process of its own, and with a limit in kilobytes on the size of a file. */
function runWithDatabase(code: string, fileLimit = 'unlimited') {
    const script = `const fs = require('node:fs');
        require(${JSON.stringify(path.join(__dirname, '../embedded'))}).openEmbedded(process.argv[1]).then(async (database) => { ${code} })`;
    const node = [process.execPath, '--import', 'tsx', '--eval', script, folder];
    return spawnSync('bash', ['-c', `ulimit -f ${fileLimit}; exec "$@"`, 'bash', ...node], { encoding: 'utf8', timeout: 100_000 });
}

beforeAll(async () => {
    const database = await openEmbedded(folder);
    await database.query('CREATE TABLE notes (batch integer, note text)');
    await database.close();
}, 120_000);

it('syncs each commit to disk before it is acknowledged, and no read', () => {
    const { stdout } = runWithDatabase(`
        const { fsyncSync } = fs;
        let syncs = 0;
        fs.fsyncSync = (file) => (syncs++, fsyncSync(file));
        for (const sql of ['SELECT 1', "INSERT INTO notes VALUES (0, 'kept')", "INSERT INTO notes VALUES (0, 'kept')"]) {
            syncs = 0;
            await database.query(sql);
            process.stdout.write(syncs > 0 ? 'synced ' : 'not ');
        }
        await database.close();`);
    expect(stdout).toBe('not synced synced ');
}, 120_000);

it('says that the disk is full and exits, with every acknowledged write kept and no other', async () => {
    const { status, stdout, stderr } = runWithDatabase(
        `for (let batch = 1; batch < 100; batch++) {
            await database.query('INSERT INTO notes SELECT $1, md5(line::text) FROM generate_series(1, 5000) AS line', [batch]);
            fs.writeSync(1, batch + ' ');
        }`,
        '12288'
    );
    expect(status).toBe(1);
    expect(stderr).toMatch(/The disk is full/);
    expect(stderr).not.toMatch(/backup/);

    const database = await openEmbedded(folder);
    const kept = await database.query('SELECT batch, count(*) FROM notes WHERE batch > 0 GROUP BY batch ORDER BY batch');
    await database.close();
    expect(kept).toEqual(stdout.match(/\d+/g)!.map((batch) => ({ batch: Number(batch), count: 5000 })));
}, 120_000);
