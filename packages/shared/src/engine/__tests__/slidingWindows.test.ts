import fc from 'fast-check';
import type { StoredLeague } from '../../football';
import { emptySideList } from '../../football/sideLists';
import { NO_DATA, overEachMatch, overSlidingWindows } from '../values/rangeReaders';

const WINDOW = 6;
const league = {} as StoredLeague;
const totalOf = overEachMatch((_, side) => (side === 9 ? NO_DATA : side - 3));

test('sliding windows give the totals of whole ones, across gaps, skipped windows and lists', () => {
    const anyList = fc.array(fc.tuple(fc.nat(9), fc.nat(4)), { minLength: WINDOW, maxLength: 40, size: 'max' });
    fc.assert(
        fc.property(fc.array(anyList, { minLength: 2, maxLength: 4 }), (lists) => {
            const sliding = overSlidingWindows(totalOf);
            for (const rows of lists) {
                const list = emptySideList(rows.length);
                list.sides.set(rows.map(([side]) => side));
                const starts = [...rows.keys()].filter((from) => from + WINDOW <= rows.length && rows[from][1] > 0).reverse();
                expect(starts.map((from) => sliding(league, list, from, from + WINDOW))).toEqual(
                    starts.map((from) => totalOf(league, list, from, from + WINDOW))
                );
            }
        }),
        { seed: 2030 }
    );
});
