import {
    describeProblem,
    filterSchema,
    forOtherTeam,
    freeName,
    isValidCriterion,
    nameForCopy,
    newCriterion,
    parseTypedNumber,
    TEMPLATES,
    validateDraft,
    validateDraftCriterion,
    validateFilter,
    validateName,
    type Criterion,
} from '..';

const goals = { measureKey: 'totalGoals', perMatchComparator: 'gte' } as const;

describe('validation', () => {
    test('a count above the window is refused, by criterion and field', () => {
        const problems = validateFilter({
            criteria: [newCriterion(), { ...newCriterion(), threshold: 6 }],
            daysAhead: 3,
            leagueIds: [],
        });
        expect(problems).toEqual([{ criterion: 1, field: 'threshold', code: 'aboveWindow', least: 0, most: 5 }]);
        expect(describeProblem(problems[0])).toBe('criterion 2, threshold: cannot be greater than the window');
    });

    test.each<[Partial<Criterion>, object]>([
        [{ measureKey: 'luck' }, { measureKey: 'unknownMeasure' }],
        [{ window: 21 }, { window: 'windowOutOfRange' }],
        [{ threshold: NaN }, { threshold: 'notANumber' }],
        [{ threshold: 2.5 }, { threshold: 'notWhole' }],
        [{ aggregation: 'sum', threshold: 100.01 }, { threshold: 'outOfRange' }],
        [{ measureKey: 'goalsFor', aggregation: 'avg', threshold: 1.005 }, { threshold: 'tooManyDecimals' }],
        [{ aggregation: 'avg', threshold: 1.15 }, {}],
        [{ measureKey: 'winStreak', aggregation: 'avg', threshold: 6 }, { threshold: 'aboveWindow' }],
        [{ measureKey: 'tablePoints', window: 0, threshold: 40, perMatchValue: undefined }, {}],
        [{ perMatchValue: undefined }, { perMatchValue: 'conditionMissing' }],
        [{ perMatchValue: 0 }, { perMatchValue: 'yesNoCondition' }],
        [{ ...goals, perMatchValue: 2.5 }, {}],
        [{ ...goals, perMatchValue: 2.25 }, { perMatchValue: 'notWholeOrHalf' }],
        [{ ...goals, perMatchValue: -1 }, { perMatchValue: 'outOfRange' }],
        [{ ...goals, measureKey: 'goalDifference', perMatchValue: -1 }, {}],
        [{ venue: 'asFixture' }, { venue: 'notForSubject' }],
        [{ subject: 'referee' }, { venue: 'notForSubject' }],
        [{ subject: 'league', venue: 'all' }, {}],
        [{ subject: 'league', venue: 'all', scope: 'competition' }, { scope: 'notForSubject' }],
        [{ subject: 'referee', venue: 'all', measureKey: 'winStreak' }, { measureKey: 'notForSubject' }],
        [{ subject: 'headToHead', measureKey: 'tablePoints' }, { measureKey: 'notForSubject' }],
        [{ scope: 'season', threshold: 12 }, {}],
        [{ subject: 'combined', threshold: 10 }, {}],
        [{ subject: 'combined', threshold: 11 }, { threshold: 'outOfRange' }],
        [{ subject: 'mean', threshold: 2.5 }, {}],
        [{ aggregation: 'share', perMatchValue: undefined }, { perMatchValue: 'conditionMissing' }],
    ])('%j cannot run for %j', (change, problems) => {
        const found = validateFilter({ criteria: [{ ...newCriterion(), ...change }], daysAhead: 3, leagueIds: [] });
        expect(Object.fromEntries(found.map(({ field, code }) => [field, code]))).toEqual(problems);
    });

    test.each<[string, Partial<Criterion>, object]>([
        ['won 400% of its matches', { aggregation: 'avg', threshold: 4 }, { code: 'outOfRange', least: 0, most: 100 }],
        ['a sum of 6 wins in 5', { aggregation: 'sum', threshold: 6 }, { code: 'aboveWindow', least: 0, most: 5 }],
        [
            '3.5 points a match',
            { measureKey: 'points', aggregation: 'avg', threshold: 3.5 },
            { code: 'outOfRange', least: 0, most: 3 },
        ],
        [
            'exactly 7.5 goals',
            { measureKey: 'goalsFor', aggregation: 'sum', comparator: 'eq', threshold: 7.5 },
            { code: 'notWhole' },
        ],
        [
            'the top 0',
            { measureKey: 'tablePosition', comparator: 'lte', threshold: 0 },
            { code: 'outOfRange', least: 1, most: 100 },
        ],
        ['the top 2.5', { measureKey: 'tablePosition', comparator: 'lte', threshold: 2.5 }, { code: 'notWhole' }],
    ])('"%s" is refused in a draft, and still runs where it was saved', (_, change, problem) => {
        const criterion = { ...newCriterion(), ...change };
        expect(validateDraftCriterion(criterion)).toEqual({ threshold: problem });
        expect(isValidCriterion(criterion)).toBe(true);
    });

    test('a filter has 1 to 10 criteria and 1 to 14 days', () => {
        const codes = (count: number, daysAhead: number) =>
            validateFilter({ criteria: Array(count).fill(newCriterion()), daysAhead, leagueIds: [] }).map(({ code }) => code);
        expect(codes(0, 0)).toEqual(['noCriteria', 'daysOutOfRange']);
        expect(codes(10, 14)).toEqual([]);
        expect(codes(11, 15)).toEqual(['tooManyCriteria', 'daysOutOfRange']);
    });

    test('a saved filter that breaks a rule is still read', () => {
        const criteria = [{ ...newCriterion(), measureKey: 'luck', window: 99 }];
        const saved = {
            id: 'a',
            name: 'Old',
            criteria,
            daysAhead: 3,
            leagueIds: [],
            isTemplate: false,
            createdAt: 1,
            updatedAt: 1,
        };
        expect(filterSchema.parse(saved)).toEqual(saved);
    });

    test('the 23 templates make sense, and no two ask the same', () => {
        expect(new Set(TEMPLATES.map(({ criteria }) => JSON.stringify(criteria))).size).toBe(23);
        expect(TEMPLATES.flatMap(validateDraft)).toEqual([]);
    });
});

test("the hosts' home matches mirror to the visitors' away matches", () => {
    expect(forOtherTeam(newCriterion())).toEqual({ ...newCriterion(), subject: 'away', venue: 'away' });
});

test('numbers are typed with a point or a comma', () => {
    expect(['2.5', ' 2,67 ', ',5', '3.', '-1', '-0'].map(parseTypedNumber)).toEqual([2.5, 2.67, 0.5, 3, -1, 0]);
    expect(['', '-', '1e2', '0x10', '1,2,3'].map(parseTypedNumber).filter((value) => !Number.isNaN(value))).toEqual([]);
});

describe('names', () => {
    test('are compared without case in any language, but with their accents', () => {
        const taken = ['İyi Form', 'Straße', 'Café'];
        for (const name of [' iyi  form', 'STRASSE', 'cafe\u0301']) expect(validateName(name, taken)).toBe('nameTaken');
        expect(validateName('Cafe', taken)).toBeNull();
    });

    test('have 1 to 60 characters', () => {
        expect([' ', '🥅'.repeat(60), 'a'.repeat(61)].map((name) => validateName(name, []))).toEqual([
            'nameEmpty',
            null,
            'nameTooLong',
        ]);
    });

    test.each(['\u200b', '\u2060\u00ad', '\u3164', ' \ufe0f\u200d '])('of only invisible characters are empty: %j', (name) => {
        expect(validateName(name, [])).toBe('nameEmpty');
    });

    test('of copies are numbered and fit', () => {
        expect(nameForCopy('Form', [])).toBe('Form (2)');
        expect(nameForCopy('Form (2)', ['form (3)'])).toBe('Form (4)');
        expect(nameForCopy('🥅'.repeat(60), [])).toBe(`${'🥅'.repeat(56)} (2)`);
        expect([freeName('Form', []), freeName('Form', ['FORM'])]).toEqual(['Form', 'Form (2)']);
    });
});
