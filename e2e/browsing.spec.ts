import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support';
import { accessibilityFaults } from './support/accessibility';

const DATA = path.resolve(process.env.REAL_DATA_DIR ?? '', 'data');

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const teamRows = (page: Page) => page.getByRole('row', { name: /^\d+\. / });

async function openLeague(page: Page, search: string) {
    await page.getByRole('searchbox').fill(search);
    await expect(page.getByRole('progressbar')).toBeHidden();
    await button(page, /, Downloaded$/).click({ timeout: 120_000 });
}

async function expectLeadersToAgree(page: Page) {
    const [, name, played, , , , , , points] = await teamRows(page).first().getByRole('cell').allInnerTexts();
    await button(page, 'Leaders of this league').click();
    const average = (Math.round((100 * Number(points)) / Number(played)) / 100).toFixed(2);
    const leader = page.getByTestId('leader').filter({ hasText: name.split('\n')[0] });
    await expect(leader.first()).toContainText(`${average}${played} matches`);
}

test.beforeEach(({ page }) => page.addInitScript(() => localStorage.setItem('welcomed', 'true')));

test('every team and match leads somewhere, and each page survives a reload', async ({ page, sampleBackend }) => {
    await openApp(page, sampleBackend, '/competitions');
    await button(page, 'Premier League, England, Downloaded').click();
    await expect(teamRows(page)).toHaveCount(20);
    const faults = await accessibilityFaults(page);

    await teamRows(page).first().click();
    await expect(heading(page, 'Averages per match')).toBeVisible();
    await page.reload();
    await expect(heading(page, 'Averages per match')).toBeVisible();
    faults.push(...(await accessibilityFaults(page)));

    await button(page, /^(?!Star).* vs /).click();
    await expect(heading(page, 'Earlier meetings')).toBeVisible();
    await page.reload();
    await expect(teamRows(page)).toHaveCount(2);
    faults.push(...(await accessibilityFaults(page)));
    expect(faults).toEqual([]);

    await button(page, 'Premier League · England').click();
    await expect(teamRows(page)).toHaveCount(20);
    await expectLeadersToAgree(page);
});

test('pinning a league leaves its row where it is, and a cleared search starts at the top', async ({ page, sampleBackend }) => {
    await openApp(page, sampleBackend, '/competitions');
    await button(page, /^Premier League, England/).hover();
    await page.mouse.wheel(0, 3000);
    await expect(heading(page, 'England')).toBeHidden();
    const pin = page.getByRole('button', { name: /^Pin / }).nth(5);
    await pin.hover();
    const before = await pin.boundingBox();
    await pin.click();
    const topsOfPinned = () =>
        page.getByRole('button', { name: /^Unpin / }).evaluateAll((pins) => pins.map((each) => each.getBoundingClientRect().y));
    await expect.poll(async () => (await topsOfPinned()).some((y) => Math.abs(y - before!.y) < 4)).toBe(true);

    await page.getByRole('searchbox').fill('zambia');
    await expect(heading(page, 'Zambia')).toBeInViewport();
    await page.getByRole('searchbox').fill('');
    await expect(heading(page, 'England')).toBeInViewport();
});

test('a result’s date stays whole when the browser enlarges text', async ({ page, sampleBackend }) => {
    await openApp(page, sampleBackend, '/competition/eng.1');
    await choose(page, 'Results');
    const date = page.getByText(/^\d\d\/\d\d\/\d\d$/).first();
    const isWhole = await date.evaluate((text) => {
        text.style.fontSize = '22px';
        return text.scrollWidth <= text.parentElement!.clientWidth;
    });
    expect(isWhole).toBe(true);
});

test.describe('on real files', () => {
    test.skip(!process.env.REAL_DATA_DIR, 'REAL_DATA_DIR does not name a folder of real files');

    test('a league with groups shows each table', async ({ page, ownBackend }) => {
        const files = ['seasons/fixtures_253_2024.json', 'standings/standings_253_2024.json'];
        await openApp(
            page,
            await ownBackend({ imports: files.map((file) => path.join(DATA, 'api-football', file)) }),
            '/competitions'
        );
        await openLeague(page, 'mls');
        const conference = (name: string) => page.getByRole('table', { name }).getByRole('row', { name: /^\d+\. / });
        await expect(conference('Eastern Conference')).toHaveCount(15);
        await expect(conference('Western Conference')).toHaveCount(14);
        await expect(conference('Eastern Conference').first()).toHaveAccessibleName(
            /^1\. Inter Miami, played 34, won 22,.* points 74/
        );
        await expectLeadersToAgree(page);
    });

    test('a provider’s day, posted as it is, shows its live matches', async ({ page, ownBackend }) => {
        const backend = await ownBackend({ imports: [], time: '2026-05-08T01:42:00Z' });
        await backend.feed(await readFile(path.join(DATA, 'api-football/day/2026-05-08.json')));
        await openApp(page, backend, '/competitions');
        await openLeague(page, 'sudamericana');
        await choose(page, 'Fixtures');
        await expect(button(page, /^Carabobo FC 0–0 River Plate, .*Live, minute 52$/)).toBeVisible();
        await button(page, /^Blooming 0–4 RB Bragantino, .*Live, minute 55$/).click();
        await expect(page.getByText('Live, minute 55')).toBeVisible();
    });
});
