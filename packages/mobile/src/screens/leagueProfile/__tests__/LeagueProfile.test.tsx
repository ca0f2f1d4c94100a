import { DAY, parseSnapshot } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';

const snapshot = buildSnapshot({
    stage: 'Apertura',
    table: [{ team: 'Ash', played: 1, points: 3, goalDiff: 1 }],
    matches: [
        { kickoff: TEST_NOW - DAY, home: 'Ash', away: 'Birch', score: [2, 1] },
        { kickoff: TEST_NOW + DAY, home: 'Cedar', away: 'Ash' },
    ],
});

it('shows the table, matches and averages, with no data for missing figures, and leads to Leaders', async () => {
    await renderApp('/competition/eng.1', createTestServices({ snapshots: [snapshot] }));
    expect(await screen.findByText('Table · Apertura')).toBeOnTheScreen();
    expect(screen.getByText('3.00')).toBeOnTheScreen();
    expect(screen.getAllByText('No data')).toHaveLength(2);
    expect(screen.getByText('Birch')).toBeOnTheScreen();
    expect(screen.getByText('Cedar')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Leaders of this league' }));
    expect(screen).toHavePathnameWithParams('/leaders?league=eng.1');
});

it('shows a cup’s ties without a table', async () => {
    const cup = buildSnapshot({
        id: 'eng.cup',
        name: 'FA Cup',
        kind: 'cup',
        matches: [{ kickoff: TEST_NOW + DAY, home: 'Ash', away: 'Elm' }],
    });
    await renderApp('/competition/eng.cup', createTestServices({ snapshots: [cup] }));
    expect(await screen.findByText('Elm')).toBeOnTheScreen();
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
        'FA Cup',
        'Upcoming fixtures',
        'Recent results',
    ]);
});

it('names a league that is not downloaded yet, and fills in when it arrives', async () => {
    const services = createTestServices({ snapshots: [snapshot], firstRun: true });
    let arrive = () => {};
    const download = new Promise<void>((resolve) => (arrive = resolve));
    services.backend.snapshot = () => download.then(() => parseSnapshot(snapshot));
    await renderApp('/competition/eng.1', services);
    expect(await screen.findByText('This league is not downloaded yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Premier League' })).toBeOnTheScreen();

    arrive();
    expect(await screen.findByText('Table · Apertura')).toBeOnTheScreen();
});

it('leads from an unknown league back to the list', async () => {
    await renderApp('/competition/atlantis.1', createTestServices({ snapshots: [snapshot] }));
    expect(screen.getByText('No league found')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Go to Leagues' }));
    expect(screen).toHavePathname('/competitions');
});
