import { DAY, parseSnapshot, type Snapshot } from '@football-filter/shared';
import { buildSnapshot } from '@football-filter/shared/src/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';
import { BackendFailure } from '@/services/http';

const unplayed = (team: string, group?: string) => ({ team, group, played: 0, points: 0, goalDiff: 0 });
const snapshot = buildSnapshot({
    stages: [
        {
            name: 'Apertura',
            published: true,
            table: [
                { team: 'Ash', played: 2, won: 1, drawn: 1, lost: 0, goalsFor: 2, goalsAgainst: 1, goalDiff: 1, points: 4 },
                { team: 'Birch', played: 2, won: 0, drawn: 1, lost: 1, goalsFor: 1, goalsAgainst: 2, goalDiff: -1, points: 1 },
            ],
        },
        { name: 'Clausura', table: [unplayed('Ash', 'Group A'), unplayed('Birch', 'Group B')] },
    ],
    matches: [
        { kickoff: TEST_NOW - 3 * DAY, home: 'Ash', away: 'Birch', score: [2, 1] },
        { kickoff: TEST_NOW - 2 * DAY, home: 'Birch', away: 'Ash', score: [0, 0] },
        { kickoff: TEST_NOW - DAY, home: 'Birch', away: 'Ash', score: [2, 1], playOff: true },
        { id: 'next', kickoff: TEST_NOW + DAY, home: 'Cedar', away: 'Ash', stage: 'Clausura' },
    ],
});

const open = (league: Snapshot = snapshot, options = {}) =>
    renderApp(`/competition/${league.league.id}`, createTestServices({ snapshots: [league], ...options }));
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

it('opens on the last stage with results: a full table, whose form leaves the play-offs out', async () => {
    await open();
    const row = screen.getByLabelText(
        '1. Ash, played 2, won 1, drawn 1, lost 0, goals 2–1, goal difference +1, points 4, Draw, Win'
    );
    expect(screen.getByText('The table as its source published it.')).toBeOnTheScreen();
    expect(screen.getByText('2.00')).toBeOnTheScreen();
    expect(screen.getAllByText('No data')).toHaveLength(2);
    await fireEvent.press(row);
    expect(screen).toHavePathname('/team/Ash');
});

it('shows each group of a stage under a translated name', async () => {
    await open(snapshot, { deviceLocale: { languageTag: 'de', regionCode: 'DE' } });
    await choose('Clausura');
    expect(screen.getAllByRole('heading', { name: /^Gruppe [AB]$/ })).toHaveLength(2);
    expect(screen.getByText(/^Aus den Ergebnissen berechnet/)).toBeOnTheScreen();
});

it('leads from a fixture to its page', async () => {
    await open();
    await choose('Fixtures');
    await press(/^Cedar vs Ash/);
    expect(screen).toHavePathname('/match/next');
});

it('opens a finished cup on its results, each as it ended', async () => {
    const final = { kickoff: TEST_NOW - DAY, home: 'Ash', away: 'Elm', score: [2, 2], extraTime: [3, 2] } as const;
    await open(buildSnapshot({ id: 'eng.cup', name: 'FA Cup', kind: 'cup', matches: [final] }));
    expect(screen.getByRole('button', { name: /^Ash 3–2 Elm, .*, aet$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Table' })).toBeNull();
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
    expect(await screen.findByText('Apertura')).toBeOnTheScreen();
});

it('says why a league failed, and tries again', async () => {
    const services = createTestServices({ snapshots: [snapshot], firstRun: true });
    const answer = jest.spyOn(services.backend, 'snapshot').mockRejectedValue(new BackendFailure('timeout'));
    await renderApp('/competition/eng.1', services);
    expect(await screen.findByText(/^The server took too long\. Next try/)).toBeOnTheScreen();

    answer.mockRestore();
    await press('Try again');
    expect(await screen.findByText('Apertura')).toBeOnTheScreen();
});

it('leads from an unknown league back to the list', async () => {
    await renderApp('/competition/atlantis.1', createTestServices({ snapshots: [snapshot] }));
    expect(screen.getByText('No league found')).toBeOnTheScreen();
    await press('Go to Leagues');
    expect(screen).toHavePathname('/competitions');
});
