import fc from 'fast-check';
import {
    aggregationsFor,
    changeCriterion,
    fromShownNumber,
    isStreakWithinWindow,
    newCriterion,
    scopesFor,
    SUBJECTS,
    takesMeasure,
    toShownNumber,
    validateDraftCriterion,
    venuesFor,
    type Criterion,
} from '..';
import { MEASURE_KEYS, MEASURES } from '../../measures';

const after = (...changes: Partial<Criterion>[]): Criterion => changes.reduce(changeCriterion, newCriterion());

/** What each of the builder's pickers offers. */
const OFFERS: ((criterion: Criterion) => Partial<Criterion>[])[] = [
    () => SUBJECTS.map((subject) => ({ subject })),
    ({ subject }) => venuesFor(subject).map((venue) => ({ venue })),
    ({ subject }) => scopesFor(subject).map((scope) => ({ scope })),
    ({ subject }) => MEASURE_KEYS.filter((key) => takesMeasure(subject, MEASURES[key])).map((measureKey) => ({ measureKey })),
    (criterion) => aggregationsFor(criterion).map((aggregation) => ({ aggregation })),
];

test('no series of choices leads to a criterion that makes no sense', () => {
    const anyChoices = fc.array(fc.tuple(fc.constantFrom(...OFFERS), fc.nat()), { minLength: 1, maxLength: 12 });
    fc.assert(
        fc.property(fc.integer({ min: 3, max: 20 }), anyChoices, (window, choices) => {
            let criterion = after({ window });
            for (const [offersFor, pick] of choices) {
                const offers = offersFor(criterion);
                criterion = changeCriterion(criterion, offers[pick % offers.length] ?? {});
                expect([criterion, validateDraftCriterion(criterion)]).toEqual([criterion, {}]);
            }
        }),
        { seed: 14, numRuns: 1500 }
    );
});

test('a count becomes the same share, and back', () => {
    expect(after({ aggregation: 'share' })).toMatchObject({ threshold: 60, perMatchComparator: 'eq', perMatchValue: 1 });
    expect(after({ aggregation: 'share' }, { aggregation: 'count' })).toEqual(newCriterion());
});

test('another measure, aggregation or subject gets a number of its own size', () => {
    const corners = { measureKey: 'totalCorners' };
    expect(after(corners)).toMatchObject({ aggregation: 'avg', threshold: 10 });
    expect(after(corners)).not.toHaveProperty('perMatchValue');
    expect(after(corners, { aggregation: 'sum' }).threshold).toBe(50);
    expect(after(corners, { subject: 'combined' })).toMatchObject({ venue: 'asFixture', threshold: 20 });
    expect(after({ measureKey: 'tablePosition' })).toMatchObject({ comparator: 'lte', threshold: 6 });
});

test('a field that is given is kept', () => {
    const over = { measureKey: 'totalGoals', aggregation: 'count', perMatchComparator: 'gte', perMatchValue: 2.5 } as const;
    expect(after(over)).toMatchObject({ ...over, threshold: 3 });
    expect(after({ threshold: 6 }).threshold).toBe(6);
});

test('a subject gets a venue, a scope and a measure that it takes, and leaves no scope behind', () => {
    expect(after({ measureKey: 'winStreak' }, { subject: 'league' })).toMatchObject({
        venue: 'all',
        scope: 'season',
        measureKey: 'totalGoals',
    });
    expect(after({ subject: 'league' }, { subject: 'home' })).not.toHaveProperty('scope');
});

test('"exactly" and "at most" keep the window of a streak above its threshold', () => {
    const exactly = after({ measureKey: 'winStreak' }, { threshold: 5 }, { comparator: 'eq' });
    expect([exactly.window, changeCriterion(exactly, { window: 2 }).window]).toEqual([6, 6]);
    expect([exactly, { ...exactly, window: 5 }].map(isStreakWithinWindow)).toEqual([false, true]);
});

test('a saved average of a yes/no measure is shown and typed as a percentage, and stays the only one offered that way', () => {
    const saved: Criterion = { ...newCriterion(), aggregation: 'avg', threshold: 0.57 };
    expect([toShownNumber(saved, saved.threshold), fromShownNumber(saved, 60)]).toEqual([57, 0.6]);
    expect([aggregationsFor(saved), aggregationsFor(newCriterion())]).toEqual([
        ['count', 'share', 'avg'],
        ['count', 'share'],
    ]);
});
