import AxeBuilder from '@axe-core/playwright';
import { expect, openApp, test } from './support';
import { fixtureRows, runHomeWins } from './support/results';

const PAGES = ['/', '/builder', '/misses', '/starred', '/competitions', '/competition/eng.1', '/leaders', '/settings', '/profile'];

for (const colorScheme of ['light', 'dark'] as const) {
    test(`every screen is accessible and calls only its own backend (${colorScheme})`, async ({ page, sampleBackend }) => {
        const origins = new Set<string>();
        const faults: string[] = [];
        page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
        page.on('pageerror', (error) => faults.push(error.message));
        const scan = async () => {
            await expect(page.getByRole('heading').first()).toBeVisible();
            const { violations } = await new AxeBuilder({ page }).analyze();
            for (const { id, impact, nodes } of violations) {
                if (impact === 'serious' || impact === 'critical') faults.push(`${page.url()} ${id}: ${nodes[0].html}`);
            }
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
        for (const route of PAGES) {
            await page.goto(sampleBackend.url + route);
            await scan();
        }
        await page.getByRole('button', { name: 'Sign in', exact: true }).click();
        await expect(page.getByRole('alert').first()).toBeVisible();
        await scan();

        expect(faults).toEqual([]);
        expect([...origins]).toEqual([sampleBackend.url]);
    });
}
