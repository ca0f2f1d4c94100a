import { rankLeaders, seasonAverage } from '..';
import { packLeague, unpackLeague } from '../../football';
import { buildSnapshot } from '../../testing';

const games = (home: string, away: string, goals: number, length: number) =>
    Array.from({ length }, (_, day) => ({ kickoff: Date.UTC(2026, 8, day + 1), home, away, score: [goals, 1] as const }));
const matches = [...games('A', 'B', 2, 5), ...games('C', 'D', 2, 5), ...games('E', 'F', 9, 4)];
const league = unpackLeague(packLeague(buildSnapshot({ matches })));

test('averages the matches that have the figure', () => {
    expect(seasonAverage(league, 'totalGoals')).toEqual({ value: 5, matches: 14 });
    expect(seasonAverage(league, 'totalCorners')).toBeNull();
});

test('ties share a rank, and small samples are left out', () => {
    expect(rankLeaders([league], 'teams', 'goalsFor').map(({ rank, name }) => rank + name)).toEqual(['1A', '1C', '3B', '3D']);
});
