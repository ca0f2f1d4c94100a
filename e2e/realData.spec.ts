import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, openApp, test } from './support';
import { fixtureRows, openMiss, proofRows, runHomeWins } from './support/results';

const DATA = path.resolve(process.env.REAL_DATA_DIR ?? '', 'data');
const IMPORTS = [
    'openfootball-clubs',
    'openfootball/espana',
    'openfootball/europe/france',
    'openfootball/europe/portugal',
    'openfootball/europe/netherlands',
];

/** A club's last five home results, newest first, read from the file's own lines. */
async function lastHomeResults(file: string, host: string) {
    const text = await readFile(path.join(DATA, file), 'utf8');
    const lines = [...text.matchAll(new RegExp(`${host} +v (.+?) +(\\d+)-(\\d+)`, 'g'))];
    return lines
        .slice(-5)
        .reverse()
        .map(([, opponent, scored, conceded]) => ({
            opponent,
            score: `${scored}–${conceded}`,
            value: Number(scored) > Number(conceded) ? 'Yes' : 'No',
        }));
}

test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR does not name a folder of real files');
test.use({ locale: 'en-ES' });

test('a filter runs into real fixtures, and its proofs agree with the files', async ({ page, ownBackend }) => {
    await openApp(page, await ownBackend({ imports: IMPORTS.map((folder) => path.join(DATA, folder)) }));
    await runHomeWins(page, 14);
    const back = () => page.getByRole('button', { name: 'Back' }).click();
    const hosting = (team: RegExp) => fixtureRows(page).and(page.getByRole('button', { name: team }));

    await test.step('a result’s proof is the file’s own lines', async () => {
        await hosting(/^Real Madrid.* vs Levante/).click();
        const expected = await lastHomeResults('openfootball/espana/2025-26/1-liga.txt', 'Real Madrid CF');
        expect(expected).toHaveLength(5);
        expect(await proofRows(page)).toMatchObject(expected.map(({ score, value }) => ({ score, value, venue: 'Home' })));
        await back();
    });

    await test.step('Racing Santander keeps its second-division history under its new spelling', async () => {
        const expected = await lastHomeResults('openfootball/espana/2025-26/2-liga2.txt', 'Racing Santander');
        expect(expected.filter(({ value }) => value === 'Yes').length).toBeGreaterThanOrEqual(3);
        await page.setViewportSize({ width: 390, height: 3000 });
        await hosting(/Santander vs .*Osasuna/).click();
        expect(await proofRows(page)).toMatchObject(expected);
        await back();
    });

    await test.step('Willem II does not pass on matches from 2023-24', async () => {
        await openMiss(page, 'Willem II');
        const proof = page.getByTestId('criterion-proof');
        await expect(proof).toContainText('Fail');
        await expect(proof).toContainText('Only 0 matches available');
        await expect(proof).toContainText(/newer matches of Willem II.* have no result yet/);
    });
});
