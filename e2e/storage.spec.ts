import type { Page } from '@playwright/test';
import { expect, test, type Backend } from './support';

/** Leaves one file where expo-sqlite keeps its pool of them. */
const FIRST_FILE = `navigator.storage.getDirectory()
    .then((root) => root.getDirectoryHandle('expo-sqlite', { create: true }))
    .then((pool) => pool.getFileHandle('first', { create: true }))`;

async function expectDownloadsKept(page: Page, backend: Backend) {
    await page.goto(backend.url);
    await expect(page.getByText(/· Downloaded$/).first()).toBeVisible();
    await expect(page.getByText(/^(Storage is not available|The app is open in another tab)/)).toHaveCount(0);

    await page.route('**/snapshot', (route) => route.abort());
    await page.reload();
    await expect(page.getByText(/· Downloaded$/).first()).toBeVisible();
}

test('storage works after a first start that was left before its files were made', async ({ page, sampleBackend }) => {
    await page.goto(`${sampleBackend.url}/health`);
    await page.evaluate(`${FIRST_FILE}.then(() => {})`);
    await expectDownloadsKept(page, sampleBackend);
});

test('storage waits for the worker of the page before to let go', async ({ page, context, sampleBackend }) => {
    const before = await context.newPage();
    await before.route('**/worker.js', (route) =>
        route.fulfill({
            contentType: 'text/javascript',
            body: `${FIRST_FILE}.then((file) => file.createSyncAccessHandle()).then((held) => { self.held = held; postMessage(0); })`,
        })
    );
    await before.goto(`${sampleBackend.url}/health`);
    await before.evaluate(`new Promise((resolve) => { (self.worker = new Worker('/worker.js')).onmessage = () => resolve(); })`);

    // It lets go a second after the app has taken its lock.
    const lockTaken = () => before.evaluate(`navigator.locks.query().then(({ held }) => held.length)`);
    const letGo = expect
        .poll(lockTaken, { intervals: [50] })
        .toBe(1)
        .then(() => before.evaluate('setTimeout(() => worker.terminate(), 1000)'));
    await Promise.all([letGo, expectDownloadsKept(page, sampleBackend)]);
});
