import type { Page } from '@playwright/test';
import { expect, openApp, START_TIME, test, type Backend } from './support';
import { homeWins, nextMatches } from './support/matches';
import { fixtureRows, runHomeWins } from './support/results';

const MINUTE = 60_000;
const SOON = '2027-01-06T12:30:00Z';
const HOSTS = 'Avon Brent Calder Derwent Eden Frome Goyt Humber Irwell Kennet Lune Mersey Nene Ouse Ribble Severn Tees Wye'.split(
    ' '
);

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Opens Results on one fixture of each host, all of whom have won their last five at home. Gives a way to change the fixtures. */
async function openResults(page: Page, backend: Backend, hosts: string[], kickoff: string, state: object) {
    const feed = (update: object) => backend.feed({ matches: nextMatches(hosts, kickoff, update) });
    await backend.feed({ matches: homeWins(hosts) });
    await feed(state);
    await openApp(page, backend);
    await runHomeWins(page, 3);
    await expect(fixtureRows(page).first()).toBeVisible();
    return feed;
}

async function openFavourite(page: Page, backend: Backend) {
    const feed = await openResults(page, backend, ['Avon'], SOON, { status: 'scheduled' });
    await button(page, 'Star Avon vs Avon Rival').click();
    await expect(button(page, 'Unstar Avon vs Avon Rival')).toBeVisible();
    await page.goto(`${backend.url}/starred`);
    await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
    return feed;
}

async function submitCredentials(page: Page, action: 'Sign in' | 'Create account') {
    await page.getByRole('radio', { name: action }).click();
    await page.getByRole('textbox', { name: 'E-mail' }).fill('fan@example.com');
    await page.getByLabel('Password', { exact: true }).fill('long enough');
    await button(page, action).click();
}

test('acceptance check 7: Favourite gets final score', async ({ page, context, ownBackend }) => {
    const feed = await openFavourite(page, await ownBackend({ imports: [] }));
    await feed({ status: 'live', minute: 3, homeGoals: 0, awayGoals: 0 });
    await page.clock.fastForward(33 * MINUTE);
    await expect(page.getByRole('heading', { name: 'Live' })).toBeVisible();

    await feed({ status: 'finished', homeGoals: 2, awayGoals: 1 });
    await page.clock.fastForward(MINUTE);
    await expect(page.getByRole('heading', { name: 'Finished' })).toBeVisible();

    await context.route(/\/(live|leagues)\b/, (route) => route.abort());
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Finished' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Avon 2.1 Avon Rival/ })).toBeVisible();
});

test('acceptance check 8: Live refresh keeps position', async ({ page, ownBackend }) => {
    const live = { status: 'live', minute: 9, homeGoals: 0, awayGoals: 0 };
    const feed = await openResults(page, await ownBackend({ imports: [] }), HOSTS, START_TIME, live);
    const list = page.getByTestId('results');
    const position = () =>
        list.evaluate((element) => {
            const { x, y, width, height } = element.getBoundingClientRect();
            const row = document.elementFromPoint(x + width / 2, y + height / 2)!.closest('[role=button]')!;
            return { offset: element.scrollTop, rowTop: row.getBoundingClientRect().top, host: row.ariaLabel!.split(' ')[0] };
        });
    await expect(list.getByText('9′').first()).toBeAttached();
    await list.evaluate((element) => void (element.scrollTop = (element.scrollHeight - element.clientHeight) / 2));
    await page.clock.runFor(1000);
    const before = await position();
    expect(before.offset).toBeGreaterThan(200);

    await feed({ ...live, minute: 10, homeGoals: 1 });
    await page.clock.fastForward(MINUTE);
    await expect(page.getByRole('button', { name: new RegExp(`^${before.host} 1.0 .*minute 10`) })).toBeInViewport();
    expect(await position()).toEqual(before);
});

test('acceptance check 9: Bell while signed out', async ({ page, ownBackend }) => {
    const accountCalls: string[] = [];
    page.on(
        'request',
        (request) => /\/(auth|account|favourites|notifications)\b/.test(request.url()) && accountCalls.push(request.url())
    );
    await openFavourite(page, await ownBackend({ imports: [] }));

    await button(page, 'Notify me about Avon vs Avon Rival').click();
    await expect(page.getByRole('heading', { name: 'Sign in for notifications' })).toBeVisible();
    await button(page, 'Not now').click();
    for (const tab of ['Filters', 'Leagues', 'Leaders', 'Settings', 'Favourites']) {
        await page.getByRole('tab', { name: tab }).click();
        await expect(page.getByRole('heading', { name: tab, exact: true }).first()).toBeVisible();
        await expect(page.getByRole('dialog')).toHaveCount(0);
    }
    expect(accountCalls).toEqual([]);

    await button(page, 'Notify me about Avon vs Avon Rival').click();
    await button(page, 'Sign in').click();
    await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});

test('a swipe unstars a match', async ({ page, ownBackend }) => {
    await openFavourite(page, await ownBackend({ imports: [] }));
    const { y, height } = (await page.getByRole('button', { name: /^Avon/ }).boundingBox())!;
    await page.mouse.move(260, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(40, y + height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByText('Star a match to follow it.')).toBeVisible();
});

test('two quick taps on a star take one favourite away, which Undo brings back', async ({ page, ownBackend }) => {
    const backend = await ownBackend({ imports: [] });
    await openResults(page, backend, ['Avon', 'Brent', 'Calder'], SOON, { status: 'scheduled' });
    const [stars, unstars] = [/^Star /, /^Unstar /].map((name) => page.getByRole('button', { name }));
    for (let starred = 1; starred <= 3; starred++) {
        await stars.first().click();
        await expect(unstars).toHaveCount(starred);
    }
    await page.goto(`${backend.url}/starred`);

    await unstars.first().dblclick({ delay: 40 });
    await expect(unstars).toHaveCount(2);
    await button(page, 'Undo').click();
    await expect(unstars).toHaveCount(3);
});

test('an account is made, left, entered again and deleted, and the favourites stay', async ({ page, ownBackend }) => {
    const backend = await ownBackend({ imports: [] });
    await openFavourite(page, backend);
    await page.goto(`${backend.url}/profile`);

    const sent = page.waitForResponse((response) => response.url().includes('/favourites/') && response.status() === 204);
    await submitCredentials(page, 'Create account');
    await expect(page.getByText('Signed in as')).toBeVisible();
    await sent;

    const ended = page.waitForResponse((response) => response.url().endsWith('/auth/signout') && response.status() === 204);
    await button(page, 'Sign out').click();
    await ended;
    await submitCredentials(page, 'Create account');
    await expect(page.getByRole('alert')).toContainText('already has an account');

    await submitCredentials(page, 'Sign in');
    await button(page, 'Delete account').click();
    await button(page, 'Delete').click();
    await submitCredentials(page, 'Sign in');
    await expect(page.getByText('The e-mail address or the password is wrong.')).toBeVisible();

    await page.goto(`${backend.url}/starred`);
    await expect(button(page, 'Unstar Avon vs Avon Rival')).toBeVisible();
});
