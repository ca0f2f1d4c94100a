import { DAY } from '@football-filter/shared';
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
}, 60_000);
