import { AGGREGATIONS, MAX_CRITERIA, newCriterion, SUBJECTS, validateDraft } from '@football-filter/shared';
import fc from 'fast-check';
import { draftActions as to, draftReducer, queryOf, startDraft, type DraftEdit } from '../draft';
import { stepFrom } from '../steps';

const after = (...edits: DraftEdit[]) =>
    edits.reduce(
        (draft, edit) => draftReducer(draft, edit),
        startDraft({ criteria: [newCriterion()], daysAhead: 3, leagueIds: [] })
    );

it('leaves no bad number in a field that it hides', () => {
    const change = fc.oneof(
        fc.record({ measureKey: fc.constantFrom('win', 'goalDifference', 'winStreak', 'tablePosition') }),
        fc.record({ aggregation: fc.constantFrom(...AGGREGATIONS) }),
        fc.record({ subject: fc.constantFrom(...SUBJECTS) })
    );
    const halfTyped = [
        to.criterionChanged({ measureKey: 'totalGoals', aggregation: 'count', perMatchValue: NaN }),
        to.windowTyped(NaN),
    ];
    const property = fc.property(fc.array(change), (changes) => {
        const query = queryOf(after(...halfTyped, ...changes.map((each) => to.criterionChanged(each))));
        fc.pre(validateDraft(query).length === 0);
        expect(JSON.parse(JSON.stringify(query))).toEqual(query);
    });
    fc.assert(property, { seed: 7 });
});

it('never holds more criteria than a filter may', () => {
    const putBack = to.cardPutBack({ card: after().cards[0], position: 0 });
    const additions = [to.cardAdded({}), to.cardDuplicated(), to.cardMirrored(), putBack];
    const { cards, refusals } = after(...Array(MAX_CRITERIA - 1).fill(to.cardDuplicated()), ...additions);
    expect([cards.length, refusals]).toEqual([MAX_CRITERIA, additions.length]);
});

it.each([
    [2.3, 1, 1, 3],
    [2.3, -1, 1, 2],
    [2.5, 1, 1, 3.5],
    [0.5, -1, 1, 0],
    [0.2, 1, 0.1, 0.3],
    [250, -1, 1, 100],
    [NaN, 1, 1, 0],
] as const)('steps from %d in direction %d by %d to %d', (value, direction, size, expected) => {
    expect(stepFrom(value, direction, { least: 0, most: 100, size, whole: false })).toBe(expected);
});
