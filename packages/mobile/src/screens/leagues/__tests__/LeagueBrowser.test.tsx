import { DAY } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { someLeague } from '@/__tests__/support/someLeagues';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { selectLeaguePlaces } from '@/state/leagues';

const england = buildSnapshot({
    spellings: { Arsenal: ['The Gunners'] },
    matches: [
        { kickoff: TEST_NOW - 90 * DAY, home: 'Arsenal', away: 'Fulham', score: [1, 0], corners: [5, 4] },
        { kickoff: TEST_NOW + DAY, home: 'Fulham', away: 'Arsenal' },
    ],
});
const snapshots = [
    buildSnapshot({ id: 'am.1', name: 'Premier League', countryCode: 'AM' }),
    buildSnapshot({ id: 'lv.1', name: 'Virslīga', countryCode: 'LV' }),
    buildSnapshot({ id: 'us.1', name: 'Major League Soccer', countryCode: 'US' }),
    england,
    ...(['es.1', 'nl.1', 'sco.1', 'de.1'] as const).map((id) => someLeague(id)),
];
const inGermany = () => createTestServices({ snapshots, deviceLocale: { languageTag: 'en', regionCode: 'DE' } });
const leagues = () =>
    screen.queryAllByRole('button', { name: /, Downloaded$/ }).map(({ props }) => props.accessibilityLabel.split(', ')[1]);
const search = (text: string) => fireEvent.changeText(screen.getByLabelText('Search leagues or teams'), text);
const press = (name: string | RegExp) => fireEvent.press(screen.getAllByRole('button', { name })[0]);

it('knows what people type, and puts the best match first', async () => {
    await renderApp('/competitions', inGermany());
    const firstFound = {
        laliga: 'Spain',
        'la liga': 'Spain',
        epl: 'England',
        'premier league': 'England',
        mls: 'United States',
        usa: 'United States',
        holland: 'Netherlands',
        scottish: 'Scotland',
    };
    for (const [query, country] of Object.entries(firstFound)) {
        await search(query);
        expect([query, leagues()[0]]).toEqual([query, country]);
    }
});

it('finds a team under any of its names, and opens its page', async () => {
    await renderApp('/competitions', inGermany());
    await search('gunners');
    await press('Arsenal, Premier League · England');
    expect(screen).toHavePathname('/team/Arsenal');
});

it('gives each league’s latest result, next fixture and figures', async () => {
    await renderApp('/competitions', inGermany());
    expect(screen.getByText(/^Last result Thu,? 8 Oct · next Thu,? 7 Jan 2026\/27 · Goals, corners$/)).toBeOnTheScreen();
    expect(screen.getAllByText('No results yet · no fixtures 2026/27 · Goals only')).not.toHaveLength(0);
});

it('lists pinned leagues after the user’s own country, also after a restart', async () => {
    const services = inGermany();
    await renderApp('/competitions', services);
    await press('Pin Virslīga to My leagues');
    await screen.unmount();

    const { store } = await renderApp('/competitions', services);
    expect(leagues().slice(0, 3)).toEqual(['Germany', 'Latvia', 'Armenia']);
    expect([...selectLeaguePlaces(store.getState()).keys()].slice(0, 3)).toEqual(['de.1', 'lv.1', 'am.1']);
    await press('Unpin Virslīga');
    expect(screen.queryByText('My leagues')).toBeNull();
});
