import { expect, openApp, test } from './support';

const fixtureOf = (leagueId: string) => ({
    matches: [{ leagueId, season: '2026/27', kickoff: '2027-01-07T15:00:00Z', home: 'Avon', away: 'Brent', status: 'scheduled' }],
});

test('another server brings its own leagues, and never sees the first one’s token', async ({ page, ownBackend }) => {
    const [first, second] = [await ownBackend({ imports: [] }), await ownBackend({ imports: [] })];
    await first.feed(fixtureOf('eng.1'));
    await second.feed(fixtureOf('es.1'));
    const sent: { origin: string; token?: string }[] = [];
    page.on('request', (request) => sent.push({ origin: new URL(request.url()).origin, token: request.headers().authorization }));
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const tab = (name: string) => page.getByRole('tab', { name });

    await openApp(page, first);
    await button('Continue').click();
    await tab('Settings').click();
    await button('Go to Account').click();
    await page.getByRole('radio', { name: 'Create account' }).click();
    await page.getByRole('textbox', { name: 'E-mail' }).fill('fan@example.com');
    await page.getByLabel('Password', { exact: true }).fill('long enough');
    await button('Create account').click();
    await expect(page.getByText('Signed in as')).toBeVisible();
    await button('Back').click();

    await button('Change server').click();
    await page.getByRole('textbox', { name: 'Server address' }).fill(second.url.replace('http://', ''));
    await button('Connect').click();
    await expect(page.getByText('You are not signed in.')).toBeVisible();
    for (const arrive of [() => tab('Leagues').click(), () => page.reload()]) {
        await arrive();
        await expect(page.getByRole('button', { name: /^La Liga, Spain, Downloaded/ })).toBeVisible();
        await expect(page.getByRole('button', { name: /^Premier League/ })).toHaveCount(0);
    }

    const tokensSentTo = ({ url }: { url: string }) => sent.filter(({ origin, token }) => origin === url && token);
    expect(tokensSentTo(first)).not.toEqual([]);
    expect(tokensSentTo(second)).toEqual([]);
});
