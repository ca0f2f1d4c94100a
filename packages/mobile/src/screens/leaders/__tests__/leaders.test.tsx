import { DAY } from '@football-filter/shared';
import { buildSnapshot, type LeagueSketch } from '@football-filter/shared/src/testing';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createTestServices, TEST_NOW } from '@/__tests__/support/testServices';

/** The hosts win twenty times by `goals` to nil. */
function league(town: string, goals: number, sketch: LeagueSketch) {
    const match = { home: `${town} City`, away: `${town} Rovers`, score: [goals, 0], yellowCards: [1, 1] } as const;
    return buildSnapshot({
        ...sketch,
        matches: Array.from({ length: 20 }, (_, day) => ({ ...match, kickoff: TEST_NOW - (day + 1) * DAY })),
        players: [{ name: `${town} Scorer`, team: `${town} City`, goals: 10 * goals }],
        referees: [{ id: town, name: `${town} Referee`, matches: 6, avgYellow: goals + 0.5, avgRed: 0 }],
    });
}

const snapshots = [league('Avon', 2, { id: 'eng.1' }), league('Ebro', 3, { id: 'es.1', name: 'La Liga', countryCode: 'ES' })];
const open = (url = '/leaders') => renderApp(url, createTestServices({ snapshots }));
const choose = (name: string | RegExp) => fireEvent.press(screen.getByRole('radio', { name }));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const rows = () =>
    screen.queryAllByTestId('leader').map((row) =>
        within(row)
            .getAllByText(/./)
            .map(({ props }) => props.children)
            .join(' | ')
    );

it('ranks teams, players, referees and leagues, each with where it plays and its sample', async () => {
    await open();
    expect(rows()).toEqual([
        '1 | Avon City | Premier League · England · 2026/27 | 3.00 | 20 matches',
        '1 | Ebro City | La Liga · Spain · 2026/27 | 3.00 | 20 matches',
        '3 | Avon Rovers | Premier League · England · 2026/27 | 0.00 | 20 matches',
        '3 | Ebro Rovers | La Liga · Spain · 2026/27 | 0.00 | 20 matches',
    ]);
    choose('Players');
    expect(rows()[0]).toBe('1 | Ebro Scorer | Ebro City · La Liga · Spain · 2026/27 | 30');
    choose('Referees');
    expect(rows()[0]).toBe('1 | Ebro Referee | La Liga · Spain · 2026/27 | 3.50 | 6 matches');
    choose('Leagues');
    expect(rows()).toEqual([
        '1 | La Liga | Spain · 2026/27 | 3.00 | 20 matches',
        '2 | Premier League | England · 2026/27 | 2.00 | 20 matches',
    ]);
});

it('ranks by the measure that is picked, and says where no league has it', async () => {
    await open();
    press('Measure: Points');
    choose(/^Goals conceded/);
    expect(rows()[0]).toMatch(/^1 \| Ebro Rovers .* 3.00/);

    press('Measure: Goals conceded');
    choose(/^Total corners/);
    expect(rows()).toEqual([]);
    expect(screen.getByText('Try another measure or league.')).toBeOnTheScreen();
});

it('keeps to the league in the address or the picker, until leagues are compared', async () => {
    await open('/leaders?league=eng.1');
    choose('Players');
    expect(rows()).toEqual([expect.stringContaining('Avon Scorer')]);

    press('League: Premier League');
    fireEvent.changeText(screen.getByLabelText('Search leagues or countries'), 'spain');
    choose(/^La Liga/);
    expect(rows()).toEqual([expect.stringContaining('Ebro Scorer')]);

    choose('Leagues');
    expect(rows()).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'League: All leagues' })).toBeOnTheScreen();
});
