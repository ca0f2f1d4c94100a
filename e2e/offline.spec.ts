import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { homeWins, nextMatches } from './support/matches';
import { fixtureRows, runHomeWins } from './support/results';

test.use({ serviceWorkers: 'allow' });

const untilKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test('the installed app opens with its server gone, and runs a filter', async ({ context, ownBackend }) => {
    const backend = await ownBackend({ imports: [] });
    await backend.feed({
        matches: [...homeWins(['Avon']), ...nextMatches(['Avon'], '2027-01-07T15:00:00Z', { status: 'scheduled' })],
    });
    await context.clock.install({ time: backend.time });
    const first = await context.newPage();
    await first.goto(backend.url);
    await expect(first.getByText('1 of 1 league downloaded')).toBeVisible();
    await untilKept(first);
    const { errors, data } = await (await context.newCDPSession(first)).send('Page.getAppManifest');
    expect([errors, JSON.parse(data!).display]).toEqual([[], 'standalone']);
    await first.close();

    await backend.stop();
    await context.setOffline(true);
    const page = await context.newPage();
    await page.goto(`${backend.url}/welcome`);
    await runHomeWins(page, 3);
    await expect(fixtureRows(page)).toHaveCount(1);
    await expect(page.getByText(/^Offline – data from 6 Jan/).filter({ visible: true })).toBeVisible();
});

test('it turns to a new version by itself, and leaves the API to the server', async ({ page, ownBackend }, { outputDir }) => {
    const webFolder = path.join(outputDir, 'web');
    cpSync(path.join(__dirname, '../dist/web'), webFolder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const backend = await ownBackend({ imports: [], settings: { WEB_DIR: webFolder } });
    await page.goto(backend.url);
    await untilKept(page);

    const edit = (name: string, from: RegExp, to: string) =>
        writeFileSync(path.join(webFolder, name), readFileSync(path.join(webFolder, name), 'utf8').replace(from, to));
    edit('index.html', /<html/, '<html data-version="next"');
    edit('sw.js', /(?<=url:"index\.html",revision:")/, 'next');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-version', 'next');

    expect(await (await page.goto(`${backend.url}/leagues`))!.json()).toMatchObject({ leagues: [] });
});
