import fc from 'fast-check';
import type { TieBreak } from '../../catalogue';
import { computeStandings } from '../standings';
import { match, recordsOf } from './records';

const tableOf = (tieBreak: TieBreak, results: string[]) =>
    computeStandings({ id: 'x.1', tieBreak }, recordsOf(results.map((result) => match(result))));
const orderOf = (tieBreak: TieBreak, results: string[]) =>
    tableOf(tieBreak, results)
        .map(({ teamId }) => teamId)
        .join('');

it('counts three points for a win and one for a draw, and nothing for a match without a final score', () => {
    const matches = [
        match('A 3-1 B'),
        match('B 0-0 C'),
        match('C v A'),
        match('C 5-0 A', { status: 'live' }),
        match('B v A', { status: 'finished' }),
    ];
    expect(computeStandings({ id: 'x.1', tieBreak: 'goalDifference' }, recordsOf(matches))).toEqual([
        { leagueId: 'x.1', teamId: 'A', position: 1, played: 1, points: 3, goalDiff: 2 },
        { leagueId: 'x.1', teamId: 'C', position: 2, played: 1, points: 1, goalDiff: 0 },
        { leagueId: 'x.1', teamId: 'B', position: 3, played: 2, points: 1, goalDiff: -2 },
    ]);
});

it('takes deductions off before ranking', () => {
    const deductions = [
        { teamId: 'A', points: -4 },
        { teamId: 'Gone', points: -9 },
    ];
    expect(
        computeStandings({ id: 'x.1', tieBreak: 'goalDifference' }, recordsOf([match('A 1-0 B')], { deductions }))
    ).toMatchObject([
        { teamId: 'B', points: 0 },
        { teamId: 'A', points: -1 },
    ]);
});

describe('level on points', () => {
    // B has the better of A, and A the better goal difference.
    const metTwice = ['B 1-0 A', 'A 0-0 B', 'A 9-0 C'];

    it('goes by goal difference, then goals scored', () => {
        expect(orderOf('goalDifference', metTwice)).toBe('ABC');
        expect(orderOf('goalDifference', ['A 1-0 C', 'B 3-2 D'])).toBe('BADC');
    });

    it('goes head to head once the teams have met twice, and not before', () => {
        expect(orderOf('headToHead', metTwice)).toBe('BAC');
        expect(orderOf('headToHead', ['B 1-0 A', 'A 9-0 C'])).toBe('ABC');
    });

    it('makes one small table of three teams', () => {
        const circle = ['A 1-0 B', 'B 4-0 C', 'C 2-0 A', 'B 0-0 A', 'C 0-0 B', 'A 0-0 C'];
        expect(orderOf('headToHead', [...circle, 'C 9-0 D', 'A 1-0 D', 'B 1-0 D'])).toBe('BACD');
    });

    it('can go by goal difference first, and then as far as away goals between the teams', () => {
        expect(orderOf('goalDifferenceThenHeadToHead', metTwice)).toBe('ABC');
        expect(orderOf('goalDifferenceThenHeadToHead', ['A 2-2 B', 'B 0-0 A', 'A 5-4 C', 'B 1-0 C'])).toBe('BAC');
    });
});

it('gives every team one place, in order of points, whatever the order of the matches', () => {
    const result = fc
        .tuple(fc.shuffledSubarray([...'ABCDE'], { minLength: 2, maxLength: 2 }), fc.nat(2), fc.nat(2))
        .map(([[home, away], homeGoals, awayGoals]) => `${home} ${homeGoals}-${awayGoals} ${away}`);
    const tieBreak = fc.constantFrom<TieBreak>('goalDifference', 'headToHead', 'goalDifferenceThenHeadToHead');

    fc.assert(
        fc.property(tieBreak, fc.array(result, { maxLength: 30 }), (rule, results) => {
            const table = tableOf(rule, results);
            const points = table.map((row) => row.points);
            expect(table).toHaveLength(new Set(results.join('').match(/[A-E]/g)).size);
            expect(points).toEqual([...points].sort((one, other) => other - one));
            expect(table.reduce((sum, row) => sum + row.goalDiff, 0)).toBe(0);
            expect(tableOf(rule, [...results].reverse())).toEqual(table);
        }),
        { seed: 1 }
    );
});
