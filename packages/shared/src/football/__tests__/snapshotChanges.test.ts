import fc from 'fast-check';
import { applyChanges, changesBetween, packLeague, snapshotText, unpackLeague, unpackSnapshot, type Snapshot } from '..';
import { buildSnapshot, type MatchSketch } from '../../testing';
import { anyLeague } from '../../testing/anyLeague';

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

it('turns any stored snapshot into any other', () => {
    fc.assert(
        fc.property(anyLeague, anyLeague, (earlier, later) => {
            const stored = unpackSnapshot(unpackLeague(packLeague(earlier)));
            const changed = applyChanges(stored, overTheWire(changesBetween(earlier, later)));
            expect(snapshotText(changed as Snapshot)).toBe(snapshotText(later));
        }),
        { seed: 1, numRuns: 300 }
    );
});

it('names only the cells that differ, when one match is played and another moved', () => {
    const season = Array.from({ length: 50 }, (_, day): MatchSketch => ({
        kickoff: Date.UTC(2026, 8, day),
        home: 'Ash',
        away: 'Elm',
    }));
    const later = [...season];
    later[10] = { ...season[10], score: [2, 0] };
    later[20] = { ...season[20], kickoff: Date.UTC(2027, 0, 1) };

    const { replaced, changed } = changesBetween(buildSnapshot({ matches: season }), buildSnapshot({ matches: later }));
    expect([replaced, Object.keys(changed)]).toEqual([{}, ['matches']]);
    expect(changed.matches).toEqual({
        runs: [
            [0, 20],
            [21, 29],
            [20, 1],
        ],
        cells: {
            status: [[10], [3]],
            homeGoals: [[10], [2]],
            awayGoals: [[10], [0]],
            kickoff: [[49], [Date.UTC(2027, 0, 1) / 60_000]],
        },
        dropped: [],
    });
});

it('refuses changes that would make more rows than a snapshot may have', () => {
    const matches = { runs: Array(1000).fill([-1, 32_000]), cells: {}, dropped: [] };
    expect(() => applyChanges(buildSnapshot(), { replaced: {}, changed: { matches } })).toThrow('too many rows');
});

it('writes one text for a snapshot, in whatever order its keys are', () => {
    const reversed = (_key: string, value: unknown) =>
        value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
    fc.assert(
        fc.property(anyLeague, (snapshot) => {
            expect(snapshotText(JSON.parse(JSON.stringify(snapshot), reversed))).toBe(snapshotText(snapshot));
            expect(JSON.parse(snapshotText(snapshot))).toEqual(snapshot);
        }),
        { seed: 1, numRuns: 30 }
    );
});
