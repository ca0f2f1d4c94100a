import fc from 'fast-check';
import { countsForTable, StageTally, TableHistory } from '..';
import { DAY, packLeague, TIE_BREAKS, unpackLeague, type TieBreak } from '../../football';
import { buildSnapshot, type MatchSketch } from '../../testing';

const NAMES = [...'ABCDE'];

/** From results such as `A 3-1 B`. */
function tableOf(tieBreak: TieBreak, results: string[], adjustments: { team: number; points: number }[] = []) {
    const rows = NAMES.flatMap((name, team) => (results.join().includes(name) ? { team } : []));
    const tally = new StageTally(
        [{ tieBreak, carries: null, adjustments, tables: [{ group: null, sections: [], rows }] }],
        0,
        NAMES
    );
    for (const [home, homeGoals, awayGoals, away] of results.map((result) => result.split(/[ -]/))) {
        tally.add(0, NAMES.indexOf(home), NAMES.indexOf(away), Number(homeGoals), Number(awayGoals));
    }
    return tally.tables()[0].rows;
}

const orderOf = (...given: Parameters<typeof tableOf>) =>
    tableOf(...given)
        .map(({ team }) => NAMES[team])
        .join('');

it('counts three points for a win and one for a draw', () => {
    expect(tableOf('goalDifference', ['A 3-1 B', 'B 0-0 C'])).toEqual([
        { team: 0, position: 1, played: 1, won: 1, drawn: 0, lost: 0, goalsFor: 3, goalsAgainst: 1, goalDiff: 2, points: 3 },
        { team: 2, position: 2, played: 1, won: 0, drawn: 1, lost: 0, goalsFor: 0, goalsAgainst: 0, goalDiff: 0, points: 1 },
        { team: 1, position: 3, played: 2, won: 0, drawn: 1, lost: 1, goalsFor: 1, goalsAgainst: 3, goalDiff: -2, points: 1 },
    ]);
});

it('takes deductions off before ranking', () => {
    expect(orderOf('goalDifference', ['A 1-0 B'], [{ team: 0, points: -4 }])).toBe('BA');
});

describe('level on points', () => {
    // B has the better of A, and A the better goal difference.
    const metTwice = ['B 1-0 A', 'A 0-0 B', 'A 9-0 C'];

    it('goes by goal difference, then goals scored, then name', () => {
        expect(orderOf('goalDifference', metTwice)).toBe('ABC');
        expect(orderOf('goalDifference', ['A 1-0 C', 'B 3-2 D'])).toBe('BADC');
        expect(orderOf('goalDifference', ['B 1-1 A'])).toBe('AB');
    });

    it('can go by wins first', () => {
        const results = ['B 1-0 C', 'B 0-4 D', 'A 0-0 C', 'A 0-0 D', 'A 0-0 E'];
        expect([orderOf('wins', results), orderOf('goalDifference', results)]).toEqual(['DBAEC', 'DABEC']);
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

    it('can go by all away goals, and then by away wins', () => {
        expect(orderOf('goalDifferenceThenAway', ['A 1-1 B'])).toBe('BA');
        expect(orderOf('goalDifferenceThenAway', ['A 1-0 C', 'D 2-1 A', 'C 0-1 B', 'B 1-2 D'])).toBe('DBAC');
    });
});

it('gives every team one place, in order of points, whatever the order of the matches', () => {
    const result = fc
        .tuple(fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 2 }), fc.nat(2), fc.nat(2))
        .map(([[home, away], homeGoals, awayGoals]) => `${home} ${homeGoals}-${awayGoals} ${away}`);

    fc.assert(
        fc.property(fc.constantFrom(...TIE_BREAKS), fc.array(result, { maxLength: 30 }), (rule, results) => {
            const table = tableOf(rule, results);
            const points = table.map((row) => row.points);
            expect(new Set(table.map(({ team }) => team)).size).toBe(new Set(results.join('').match(/[A-E]/g)).size);
            expect(points).toEqual([...points].sort((one, other) => other - one));
            expect(table.reduce((sum, row) => sum + row.goalDiff, 0)).toBe(0);
            expect(tableOf(rule, [...results].reverse())).toEqual(table);
        }),
        { seed: 1 }
    );
});

describe('the tables of a past day', () => {
    const on = (day: number, home: string, away: string, rest: Partial<MatchSketch>): MatchSketch => ({
        kickoff: day * DAY,
        home,
        away,
        ...rest,
    });
    const table = [...'ABCD'].map((team) => ({ team, played: 0, points: 0, goalDiff: 0 }));
    const sections = [
        { name: 'Top', size: 2, halved: 'up' as const },
        { name: 'Bottom', size: 2 },
    ];
    const league = unpackLeague(
        packLeague(
            buildSnapshot({
                stages: [
                    { name: 'First', table, adjustments: { D: -1 } },
                    { name: 'Split', table, carries: 0, sections, currentFrom: 10 * DAY },
                ],
                matches: [
                    on(0, 'D', 'A', { score: [9, 0], inSeason: false }),
                    on(1, 'A', 'C', { score: [1, 0] }),
                    on(2, 'B', 'D', { score: [0, 0] }),
                    on(3, 'C', 'B', { status: 'finished', extraTime: [1, 0] }),
                    on(11, 'C', 'D', { score: [5, 0], stage: 'Split' }),
                    on(12, 'B', 'A', { score: [1, 0], playOff: true }),
                ],
            })
        )
    );
    const history = new TableHistory(league);
    const pointsOn = (day: number) =>
        history.at(league.seasonOf(1), day * DAY)!.tables[0].rows.map(({ team, points }) => `${league.teamNames[team]} ${points}`);

    it('count only the results before it, in whatever order the days are asked for', () => {
        expect(pointsOn(9)).toEqual(['A 3', 'B 1', 'D 0', 'C 0']);
        expect(pointsOn(2)).toEqual(['A 3', 'B 0', 'C 0', 'D -1']);
    });

    it('carry points over a split, halved where the section says, and let nobody cross the line', () => {
        expect(pointsOn(13)).toEqual(['A 2', 'B 1', 'C 3', 'D 0']);
    });

    it('do not exist in a season without a stage', () => {
        expect(history.at(league.seasonOf(0), DAY)).toBeNull();
    });

    it('leave out other seasons, play-offs, and a match with no score of 90 minutes', () => {
        const counted = (stage: number) => [0, 1, 2, 3, 4, 5].filter((match) => countsForTable(league, stage, match));
        expect([counted(0), counted(1)]).toEqual([
            [1, 2],
            [1, 2, 4],
        ]);
    });
});
