import { DAY, parseSnapshot } from '@football-filter/shared';
import { buildSnapshot, type LeagueSketch } from '@football-filter/shared/src/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { BackendFailure } from '@/services/http';
import { writeStored } from '@/services/storage';
import { WELCOMED_KEY } from '@/state/welcome/welcomeSlice';

/** The hosts win twenty times by `goals` to nil. */
function league(town: string, goals: number, sketch: LeagueSketch) {
    const match = { home: `${town} City`, away: `${town} Rovers`, score: [goals, 0], yellowCards: [1, 1] } as const;
    return buildSnapshot({
        matches: Array.from({ length: 20 }, (_, day) => ({ ...match, kickoff: TEST_NOW - (day + 1) * DAY })),
        table: [match.home, match.away].map((team) => ({ team, played: 20, points: 0, goalDiff: 0 })),
        players: [{ name: `${town} Scorer`, team: `${town} City`, goals: 10 * goals }],
        referees: [{ id: town, name: `${town} Referee`, matches: 6, avgYellow: goals + 0.5, avgRed: 0 }],
        ...sketch,
    });
}

const spain = league('Ebro', 3, { id: 'es.1', name: 'La Liga', countryCode: 'ES' });
const snapshots = [league('Avon', 2, { id: 'eng.1' }), spain];
const open = (url = '/leaders') => renderApp(url, createTestServices({ snapshots }));
const choose = (name: string | RegExp) => fireEvent.press(screen.getByRole('radio', { name }));
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const rows = () =>
    screen.queryAllByTestId('leader').map((row) =>
        within(row)
            .getAllByText(/./)
            .map(({ props }) => props.children)
            .join(' | ')
    );
const expectFirst = (row: string | RegExp) => waitFor(() => expect(rows()[0]).toMatch(row));

it('ranks teams, players, referees and leagues, each with where it plays and its sample', async () => {
    await open();
    await expectFirst('Avon City');
    expect(rows()).toEqual([
        '1 | Avon City | Premier League · England · 2026/27 | 3.00 | 20 matches',
        '1 | Ebro City | La Liga · Spain · 2026/27 | 3.00 | 20 matches',
        '3 | Avon Rovers | Premier League · England · 2026/27 | 0.00 | 20 matches',
        '3 | Ebro Rovers | La Liga · Spain · 2026/27 | 0.00 | 20 matches',
    ]);
    await choose('Referees');
    await expectFirst('1 | Ebro Referee | La Liga · Spain · 2026/27 | 3.50 | 6 matches');
    await choose('Leagues');
    await expectFirst('1 | La Liga | Spain · 2026/27 | 3.00 | 20 matches');
    await choose('Players');
    await expectFirst('1 | Ebro Scorer | Ebro City · La Liga · Spain · 2026/27 | 30');

    await fireEvent.press(screen.getAllByTestId('leader')[0]);
    expect(screen).toHavePathname('/team/Ebro City');
});

it('ranks by any per-match measure, by venue and from the lowest, and says which matches it counts', async () => {
    await open();
    expect(await screen.findByText(/^Average over the matches of the league’s table/)).toBeOnTheScreen();
    await press('Measure: Points');
    await fireEvent.press(screen.getAllByRole('radio', { name: /^Win/ })[0]);
    await expectFirst(/^1 \| Avon City .* 100%/);
    expect(screen.getByText(/with all its stages and play-offs/)).toBeOnTheScreen();

    await press('Highest');
    await expectFirst(/^1 \| Avon Rovers .* 0%/);
    await choose('Home');
    await expectFirst('Avon City');
    expect(rows()).toHaveLength(2);
});

it('keeps to the league in the address or the picker, until leagues are compared', async () => {
    await open('/leaders?league=eng.1');
    await choose('Players');
    await expectFirst('Avon Scorer');

    await press(/^League: .*Premier League/);
    await fireEvent.changeText(screen.getByLabelText('Search leagues or countries'), 'spain');
    await choose(/La Liga/);
    await expectFirst('Ebro Scorer');

    await choose('Leagues');
    await waitFor(() => expect(rows()).toHaveLength(2));
    expect(screen.getByRole('button', { name: 'League: All leagues' })).toBeOnTheScreen();
});

it('opens a league’s leaders on a board that has data, whichever was looked at last', async () => {
    const cup = league('Avon', 2, { id: 'eng.cup', name: 'FA Cup', kind: 'cup', players: [] });
    await renderApp('/leaders', createTestServices({ snapshots: [cup, spain] }));
    for (let visit = 0; visit < 2; visit++) {
        await choose('Players');
        await act(() => router.push('/competition/eng.cup'));
        await press('Leaders of this league');
        await expectFirst('1 | Avon City | FA Cup · England · 2026/27 | 2.00');
    }
});

it('says that a league is missing, and why', async () => {
    const services = createTestServices({ snapshots, firstRun: true });
    services.backend.snapshot = async (id) => (id === 'es.1' ? parseSnapshot(spain) : Promise.reject(new BackendFailure('server')));
    await writeStored(WELCOMED_KEY, true);
    await renderApp('/leaders', services);
    expect(await screen.findByText(/^1 league is not downloaded yet/)).toBeOnTheScreen();

    await act(() => router.setParams({ league: 'eng.1' }));
    expect(await screen.findByText(/^The server has a problem\. Next try/)).toBeOnTheScreen();
});
