import { buildSnapshot } from '@football-filter/shared/src/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices } from '@/__tests__/support/testServices';

test('ranks the players of the league in the route', async () => {
    const snapshots = ['eng.1', 'eng.2'].map((id) =>
        buildSnapshot({ id, players: [{ name: `Scorer ${id}`, team: id, goals: 7 }] })
    );
    await renderApp('/leaders?league=eng.2', createTestServices({ snapshots }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Players' }));
    expect(await screen.findByText('Scorer eng.2')).toBeTruthy();
    expect(screen.queryByText('Scorer eng.1')).toBeNull();
});
