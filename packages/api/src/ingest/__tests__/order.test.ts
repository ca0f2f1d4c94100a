import { DAY } from '@football-filter/shared';
import fc from 'fast-check';
import { emptyTables } from '../../__tests__/support/database';
import { aliasList, batch, ingestOnTestDatabase, match } from './support';

const { database, ingest, matches, revisions, teamNames } = ingestOnTestDatabase();

const LONG = ['Alder Town FC', 'Birch United FC', 'Cedar Rovers FC', 'Damson Athletic FC'];
const SHORT = ['Alder', 'Birch Utd', 'Cedar', 'The Plums'];
const HALF_SEASON = [
    [0, 1],
    [2, 3],
    [1, 2],
    [3, 0],
    [0, 2],
    [1, 3],
];
const PAIRINGS = [...HALF_SEASON, ...HALF_SEASON.map(([home, away]) => [away, home])];

const goals = fc.integer({ min: 0, max: 3 });
const truths = fc.array(fc.record({ homeGoals: goals, awayGoals: goals, moved: fc.boolean() }), { minLength: 12, maxLength: 12 });

it('ends with the same season whatever the order of its files, and no repeat changes it', async () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    await fc.assert(
        fc.asyncProperty(truths, order, async (results, positions) => {
            const planned = (index: number) => Date.parse('2025-08-16T15:00Z') + Math.floor(index / 2) * 14 * DAY;
            const played = (index: number) => planned(index) + (index >= 6 && results[index].moved ? 4 * DAY : 0);
            const file = (source: string, names: string[], resultCount: number, more = {}) =>
                batch(
                    source,
                    PAIRINGS.map(([home, away], index) => {
                        const line = `2025-08-16 ${names[home]} v ${names[away]}`;
                        if (index >= resultCount) return match(line, { kickoff: planned(index) });
                        return match(`${line} ${results[index].homeGoals}-${results[index].awayGoals}`, {
                            kickoff: played(index),
                            ...more,
                        });
                    })
                );
            const files = [
                file('a', LONG, 0),
                file('a', LONG, 6),
                file('a', LONG, 12),
                file('b', SHORT, 12, { homeCorners: 5, awayCorners: 0 }),
                aliasList([LONG[3], SHORT[3]]),
            ];

            await emptyTables(database);
            for (const position of positions) await ingest.store(files[position]);
            const [stored, revised] = [await matches(), await revisions()];
            const summary = (kickoff: number, ...figures: unknown[]) => [kickoff, ...figures].join();
            expect(stored.map((each) => summary(each.kickoff, each.homeGoals, each.awayGoals, each.homeCorners)).sort()).toEqual(
                results.map(({ homeGoals, awayGoals }, index) => summary(played(index), homeGoals, awayGoals, 5)).sort()
            );
            expect(await teamNames()).toHaveLength(4);

            for (const position of positions.toReversed()) await ingest.store(files[position]);
            expect([await matches(), await revisions()]).toEqual([stored, revised]);
        }),
        { seed: 20250816, numRuns: 25 }
    );
});
