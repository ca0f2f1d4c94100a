import { newCriterion, validateFilter } from '@football-filter/shared';
import fc from 'fast-check';
import { draftActions as to, draftReducer, queryOf, startDraft, type DraftEdit } from '../draft';
import { stepFrom } from '../steps';

const after = (...edits: DraftEdit[]) =>
    edits.reduce(
        (draft, edit) => draftReducer(draft, edit),
        startDraft({ criteria: [newCriterion()], daysAhead: 3, leagueIds: [] })
    );

it('keeps a typed number through another aggregation, and a typed window through another measure', () => {
    const { cards } = after(
        to.numberEntered({ field: 'window', text: '25' }),
        to.measureChosen('totalGoals'),
        to.numberEntered({ field: 'threshold', text: '2,50' }),
        to.aggregationChosen('sum')
    );
    expect(cards[0]).toMatchObject({ typed: { window: '25', threshold: '2,50' }, criterion: { window: 25, threshold: 2.5 } });
});

it('leaves no bad number in a field that it hides', () => {
    const edit = fc.oneof(
        fc.constantFrom('win', 'goalDifference', 'winStreak', 'tablePosition').map((key) => to.measureChosen(key)),
        fc.constantFrom('count', 'sum', 'avg').map((aggregation) => to.aggregationChosen(aggregation))
    );
    const halfTyped = [
        to.measureChosen('totalGoals'),
        to.aggregationChosen('count'),
        to.numberEntered({ field: 'window', text: '' }),
        to.numberEntered({ field: 'perMatchValue', text: '-' }),
    ];
    const property = fc.property(fc.array(edit), (edits) => {
        const query = queryOf(after(...halfTyped, ...edits));
        fc.pre(validateFilter(query).length === 0);
        expect(JSON.parse(JSON.stringify(query))).toEqual(query);
    });
    fc.assert(property, { seed: 7 });
});

it.each([
    [2.5, 1, 1, 3],
    [2.5, -1, 1, 2],
    [0.2, 1, 0.1, 0.3],
    [250, -1, 1, 100],
    [NaN, 1, 1, 0],
] as const)('steps from %d in direction %d by %d to %d', (value, direction, size, expected) => {
    expect(stepFrom(value, direction, { least: 0, most: 100, size })).toBe(expected);
});
