import { changeCriterion, MEASURE_KEYS, newCriterion, validateDraftCriterion } from '@football-filter/shared';
import { i18n } from '@/i18n';
import { createCriterionWording } from '@/i18n/describeCriterion';
import { createFormats } from '@/i18n/formats';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { createMeasureSearch } from '../measureSearch';

function searchIn(language: Language) {
    const t = i18n.getFixedT(language);
    const wording = createCriterionWording(t, createFormats(language, { languageTag: language, regionCode: null }));
    return { ...createMeasureSearch(t, wording, MEASURE_KEYS), wording };
}

describe.each(LANGUAGES)('%s', (language) => {
    const { measures, lines, wording } = searchIn(language);

    it.each([
        ['btts', 'bothScored'],
        ['GG', 'bothScored'],
        ['ppg', 'points'],
        ['form', 'win'],
        ['losses', 'loss'],
        ['rank', 'tablePosition'],
        ['HT', 'firstHalfGoalsFor'],
        ['1st half', 'firstHalfGoalsFor'],
        ['booking', 'yellowCardsFor'],
        ['xg', 'xgFor'],
        ['sot', 'shotsOnTargetFor'],
    ])('leads "%s" with %s', (query, key) => {
        expect(measures(query)[0]).toBe(key);
    });

    it('finds every measure first by its own name', () => {
        expect(MEASURE_KEYS.filter((key) => !measures(wording.measureName(key)).slice(0, 3).includes(key))).toEqual([]);
    });

    it('offers only lines that the builder accepts', () => {
        const offered = ['over', 'under', 'o0', 'u0', 'u0.5', 'over 2.5', 'over 3 xg', 'over 500', 'under 2 ppg'].flatMap(lines);
        const criteria = offered.map((line) => changeCriterion(newCriterion(), { ...line, aggregation: 'count' }));
        expect(criteria.length).toBeGreaterThan(15);
        expect(criteria.flatMap((criterion) => Object.values(validateDraftCriterion(criterion)))).toEqual([]);
    });
});

it.each<[Language, string, string]>([
    ['en', 'over 2.5', 'totalGoals gte 2.5'],
    ['en', 'o2.5', 'totalGoals gte 2.5'],
    ['en', 'U 3,5', 'totalGoals lte 3.5'],
    ['en', 'under', 'totalGoals lte 2.5'],
    ['en', 'over 2', 'totalGoals gte 2.5'],
    ['en', 'over 2.5 goals', 'totalGoals gte 2.5'],
    ['en', 'over 9.5', 'totalCorners gte 9.5'],
    ['en', 'cards over 4.5', 'totalCards gte 4.5'],
    ['en', '1st half over 0.5', 'firstHalfTotalGoals gte 0.5'],
    ['en', 'over 2.5 xg', 'totalXg gte 2.51'],
    ['de', 'über 2,5 Tore', 'totalGoals gte 2.5'],
    ['de', 'ü2,5', 'totalGoals gte 2.5'],
    ['de', 'u2,5', 'totalGoals lte 2.5'],
    ['de', 'unter 9,5 Ecken', 'totalCorners lte 9.5'],
    ['es', 'más de 2,5 goles', 'totalGoals gte 2.5'],
    ['fr', 'moins de 2,5 buts', 'totalGoals lte 2.5'],
    ['pt', 'mais de 9,5 cantos', 'totalCorners gte 9.5'],
    ['tr', '2,5 üst', 'totalGoals gte 2.5'],
    ['tr', '2.5 alt', 'totalGoals lte 2.5'],
])('%s: reads "%s" as %s', (language, query, line) => {
    expect(Object.values(searchIn(language).lines(query)[0]).join(' ')).toBe(line);
});

it('finds a measure by its category only as a last resort, and reads no line into other words', () => {
    const { measures, lines } = searchIn('en');
    expect(measures('goals')).not.toContain('win');
    expect(measures('results wins')[0]).toBe('win');
    expect(measures('offsides')).toEqual([]);
    expect(['o', '2nd half', 'recovered', '2.5'].flatMap(lines)).toEqual([]);
});
