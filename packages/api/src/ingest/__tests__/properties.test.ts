import { DAY } from '@football-filter/shared';
import fc from 'fast-check';
import { emptyTables } from '../../__tests__/support/database';
import { storeBatch } from '../../__tests__/support/football';
import type { Batch, MatchRecord, SourceKind } from '../records';
import { aliasList, batch, ingestOnTestDatabase, match } from './support';

const { database, ingest, forget, matches, states, revisions } = ingestOnTestDatabase();

const LONG = ['Alder Town FC', 'Birch United FC', 'Cedar Rovers FC', 'Damson Athletic FC'];
const SHORT = ['Alder Town', 'Birch Utd', 'Cedar Rovers', 'The Plums'];
const HALF_SEASON = [
    [0, 1],
    [2, 3],
    [1, 2],
    [3, 0],
    [0, 2],
    [1, 3],
];
const PAIRINGS = [...HALF_SEASON, ...HALF_SEASON.map(([home, away]) => [away, home])];
const RUNS = { seed: 20250816, numRuns: 12, endOnFailure: true };

const goals = fc.integer({ min: 0, max: 3 });
const truth = fc.record({ homeGoals: goals, awayGoals: goals, moved: fc.boolean(), mistyped: fc.boolean() });
type Truth = typeof truth extends fc.Arbitrary<infer Value> ? Value : never;
const seasons = fc.array(truth, { minLength: 12, maxLength: 12 });
const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });

/** Six files about one season: early and late states, two spellings, other figures, and scores that disagree. */
function filesOf(season: Truth[]): Batch[] {
    const planned = (index: number) => Date.parse('2025-08-16T15:00Z') + Math.floor(index / 2) * 14 * DAY;
    const file = (
        kind: SourceKind,
        names: string[],
        resultCount: number,
        more: (result: Truth) => Partial<MatchRecord> = () => ({})
    ) => {
        const rows = PAIRINGS.map(([home, away], index) => {
            const { homeGoals, awayGoals, moved } = season[index];
            const row = `2025-08-16 ${names[home]} v ${names[away]}`;
            if (index >= resultCount) return match(row, { kickoff: planned(index) });
            const kickoff = planned(index) + (index >= 6 && moved ? 4 * DAY : 0);
            return match(`${row} ${homeGoals}-${awayGoals}`, { kickoff, ...more(season[index]) });
        });
        return batch(kind, rows);
    };
    return [
        file('openfootball', LONG, 0),
        file('openfootball', LONG, 6, () => ({ homeGoalsHT: 0, awayGoalsHT: 0 })),
        file('csv', LONG, 10, ({ mistyped }) => (mistyped ? { homeGoals: 7, homeCorners: 1, awayCorners: 1 } : {})),
        file('csv', LONG, 12, () => ({ referee: 'A Whistle' })),
        file('football-data.co.uk', SHORT, 8, () => ({ homeCorners: 5, awayCorners: 0, referee: 'Ann Whistle' })),
        aliasList([LONG[3], SHORT[3]]),
    ];
}

async function importAnew(files: Batch[], order: number[], afterEach?: () => Promise<void>): Promise<void> {
    await emptyTables(database);
    for (const position of order) {
        await storeBatch(ingest, files[position], `/${position}`);
        await afterEach?.();
    }
}

/** All that is served but for the ids, which remember the past. */
async function content() {
    const served = (await matches()).map(({ id: _id, home: _home, away: _away, ...rest }) => rest);
    return served.sort((one, other) => one.kickoff - other.kickoff || one.homeName.localeCompare(other.homeName));
}

/** Gives the check that each match has the id, and teams of the ids, that it had when it was first seen. */
function idKeeper(): () => Promise<void> {
    const known = new Map<string, string[]>();
    const placeOf = (name: string) => Math.max(LONG.indexOf(name), SHORT.indexOf(name));
    return async () => {
        for (const { id, home, away, homeName, awayName } of await matches()) {
            const pairing = `${placeOf(homeName)} ${placeOf(awayName)}`;
            if (!known.has(pairing)) known.set(pairing, [id, home, away]);
            expect([id, home, away]).toEqual(known.get(pairing));
            expect(await states(id)).toMatchObject([{ home: homeName, away: awayName }]);
        }
    };
}

it('serves the same season whatever the order of its files, under the ids that it first gave', async () => {
    await fc.assert(
        fc.asyncProperty(seasons, orders, async (season, order) => {
            const files = filesOf(season);
            await importAnew(files, [0, 1, 2, 3, 4, 5]);
            const expected = await content();
            expect(expected).toHaveLength(12);

            await importAnew(files, order, idKeeper());
            expect(await content()).toEqual(expected);

            const revised = await revisions();
            await storeBatch(ingest, files[order[0]], `/${order[0]}`);
            expect(await revisions()).toEqual(revised);
        }),
        RUNS
    );
});

it('serves after forgetting what it would have served without those files, under the same ids', async () => {
    await fc.assert(
        fc.asyncProperty(seasons, orders, fc.subarray([0, 1, 2, 3, 4, 5], { minLength: 1 }), async (season, order, forgotten) => {
            const files = filesOf(season);
            await importAnew(
                files,
                order.filter((position) => !forgotten.includes(position))
            );
            const expected = await content();

            const checkIds = idKeeper();
            await importAnew(files, order, checkIds);
            for (const position of forgotten) {
                await forget(`/${position}`);
                await checkIds();
            }
            expect(await content()).toEqual(expected);
        }),
        RUNS
    );
});
