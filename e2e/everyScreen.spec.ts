import { expect, openApp, test } from './support';
import { accessibilityFaults } from './support/accessibility';
import { fixtureRows, runHomeWins } from './support/results';

/** Each with the buttons that open a picker or a dialog over it. */
const PAGES = {
    '/': [/^Paste a link/, /^More for /],
    '/builder': [/^Measure: /, /^Leagues: /, /^Save$/],
    '/shared?f=damaged': [],
    '/misses': [],
    '/look-back': [],
    '/starred': [],
    '/competitions': [],
    '/competition/eng.1': [],
    '/leaders': [/^Measure: /, /^League: /],
    '/settings': [/^Change server/],
    '/profile': [],
};

for (const colorScheme of ['light', 'dark'] as const) {
    test(`every screen is accessible and calls only its own backend (${colorScheme})`, async ({ page, sampleBackend }) => {
        const origins = new Set<string>();
        const faults: string[] = [];
        page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
        page.on('pageerror', (error) => faults.push(error.message));
        const scan = async () => {
            await expect(page.getByRole('heading').first()).toBeVisible();
            faults.push(...(await accessibilityFaults(page)));
        };

        await page.emulateMedia({ colorScheme });
        await openApp(page, sampleBackend);
        await scan();
        await runHomeWins(page, 3);
        await scan();
        await page
            .getByRole('button', { name: /^Star / })
            .first()
            .click();
        await fixtureRows(page).first().click();
        await expect(page).toHaveURL(/\/proof\//);
        await scan();
        for (const [route, openers] of Object.entries(PAGES)) {
            await page.goto(sampleBackend.url + route);
            await scan();
            for (const name of openers) {
                await page.getByRole('button', { name }).first().click();
                await expect(page.getByRole('dialog')).toBeVisible();
                await scan();
                await page.keyboard.press('Escape');
                await expect(page.getByRole('dialog')).toBeHidden();
            }
        }
        await page.getByRole('button', { name: 'Sign in', exact: true }).click();
        await expect(page.getByRole('alert').first()).toBeVisible();
        await scan();

        expect(faults).toEqual([]);
        expect([...origins]).toEqual([sampleBackend.url]);
    });
}
