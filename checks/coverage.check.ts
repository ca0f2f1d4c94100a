import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { leagueListSchema } from '@football-filter/shared';
import { openDatabase } from '../packages/api/src/db/open';
import { dataFile, fetchSnapshot, freshBackend, scratchFolder } from './support';

const FOLDERS = ['openfootball', 'schochastics'].map(dataFile);
const MAIN = path.join(__dirname, '../packages/api/src/cli/main.ts');

/** These list twelve fixtures twice, and their headers count them once. */
const MISCOUNTED = /england.2025-26.(4-league2|5-nationalleague)/;

describe('the public files, through an import that is killed half-way and run again', () => {
    const backend = freshBackend('2027-01-06T12:00:00Z');
    const location = scratchFolder();
    let storedAtKill: number;
    let files: { path: string; matches: number; skipped: number; importedBefore: boolean }[];

    before(async () => {
        const child = spawn(process.execPath, ['--import', 'tsx', MAIN, 'import', ...FOLDERS, '--db', location]);
        const closed = once(child, 'close');
        child.stderr.on('data', (text) => /Storing file 151 /.test(text) && void pause(20).then(() => child.kill('SIGKILL')));
        child.stdout.resume();
        assert.equal((await closed)[1], 'SIGKILL');

        const database = await openDatabase(location);
        [{ storedAtKill }] = await database.query<{ storedAtKill: number }>('SELECT count(*) AS "storedAtKill" FROM matches');
        await database.close();

        // `run` throws if a file is refused.
        const report = await backend.run('import', ...FOLDERS, '--db', location);
        files = report.split(/\n(?! )/).flatMap((entry) => {
            const [, file, ...counts] =
                /^(.+\.(?:txt|csv)): .*?(\d+) match(?:es)? added, (\d+) changed, (\d+) unchanged/.exec(entry) ?? [];
            const matches = counts.reduce((sum, count) => sum + Number(count), 0);
            const skipped = entry.match(/^ +line \d+ skipped/gm)?.length ?? 0;
            return file ? { path: file, matches, skipped, importedBefore: entry.includes('(imported before)') } : [];
        });
    });

    it('leave no file partly stored', () => {
        const whole = files.filter(({ importedBefore }) => importedBefore);
        assert(whole.length > 0 && whole.length < files.length);
        assert.equal(
            storedAtKill,
            whole.reduce((sum, { matches }) => sum + matches, 0)
        );
    });

    it('are stored or reported, row for row, as their "# Matches" headers say', () => {
        const headed = files.flatMap((file) => {
            const header = /^# Matches\s+(\d+)/m.exec(readFileSync(file.path, 'utf8'));
            return header ? { ...file, header: Number(header[1]) } : [];
        });
        assert(headed.length > 200);
        for (const file of headed)
            assert.equal(file.matches + (MISCOUNTED.test(file.path) ? 0 : file.skipped), file.header, file.path);
    });

    it('give over 200 leagues of over 100 countries, each with a snapshot that the app accepts', async () => {
        const server = await backend.serve('--db', location);
        try {
            const { sample, leagues } = leagueListSchema.parse(await (await fetch(`${server.url}/leagues`)).json());
            assert(!sample && leagues.length > 200, `${leagues.length} leagues`);
            assert(new Set(leagues.map(({ countryCode }) => countryCode)).size > 100);
            for (const { id } of leagues) await fetchSnapshot(server.url, id);
        } finally {
            await server.stop();
        }
    });
});
