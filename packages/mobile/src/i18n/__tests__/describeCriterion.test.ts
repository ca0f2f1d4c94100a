import {
    AGGREGATIONS,
    COMPARATORS,
    isValidCriterion,
    MEASURE_KEYS,
    MEASURES,
    newCriterion,
    VENUES,
    withMeasure,
    type Criterion,
    type MeasureKey,
} from '@football-filter/shared';
import { i18n, translations } from '..';
import { createCriterionWording } from '../describeCriterion';
import { createFormats } from '../formats';
import { LANGUAGES, type Language } from '../languages';

const wordingIn = (language: Language) => createCriterionWording(i18n.getFixedT(language), createFormats(language, language));

const criterion = (measureKey: MeasureKey, changes: Partial<Criterion> = {}): Criterion => ({
    ...withMeasure(newCriterion(), measureKey, changes.aggregation),
    ...changes,
});

/** Every aggregation and comparator, on each window and threshold that is worded in a way of its own. Venues take turns. */
function formsOf(measureKey: MeasureKey): Criterion[] {
    const sizes = [
        [1, 0],
        [1, 1],
        [5, 0],
        [5, 1],
        [5, 3],
        [5, 5],
    ];
    return AGGREGATIONS.flatMap((aggregation) =>
        COMPARATORS.flatMap((comparator, turn) =>
            sizes.map(([window, threshold], size) =>
                criterion(measureKey, { aggregation, comparator, window, threshold, venue: VENUES[(turn + size) % 3] })
            )
        )
    );
}

const UNFINISHED_TEXT = /[{}]|criteria\.|measures\.|undefined|NaN| {2}|^\s|\s$|^$/;

describe.each(LANGUAGES)('%s', (language) => {
    const wording = wordingIn(language);

    it('words every measure in every form, with no missing key or leftover placeholder', () => {
        const forms = MEASURE_KEYS.flatMap(formsOf);
        const fallback = translations[language].criteria.unfinished.split(/{{\w+}}/).sort((a, b) => b.length - a.length)[0];
        const texts = [...forms.map(wording.sentence), ...forms.map(wording.label), ...MEASURE_KEYS.map(wording.measureDefinition)];

        expect(forms.every(isValidCriterion)).toBe(true);
        expect(texts.filter((text) => UNFINISHED_TEXT.test(text))).toEqual([]);
        expect(texts.filter((text) => text.includes(fallback))).toEqual([]);
    });

    it('tells all measures apart, by name and by sentence', () => {
        expect(new Set(MEASURE_KEYS.map(wording.measureName)).size).toBe(MEASURE_KEYS.length);
        expect(new Set(MEASURE_KEYS.map((key) => wording.sentence(criterion(key, { threshold: 2 })))).size).toBe(
            MEASURE_KEYS.length
        );
    });
});

it.each<[Language, Criterion, string]>([
    ['en', criterion('win'), 'The home team won at least 3 of its last 5 home matches'],
    ['en', criterion('win', { threshold: 5, venue: 'all' }), 'The home team won each of its last 5 matches'],
    ['en', criterion('loss', { comparator: 'lte', threshold: 0 }), 'The home team lost none of its last 5 home matches'],
    ['en', criterion('win', { window: 1, threshold: 1 }), 'The home team won its last home match'],
    ['en', criterion('draw', { window: 1, comparator: 'eq', threshold: 0 }), 'The home team did not draw its last home match'],
    [
        'en',
        criterion('cleanSheet', { window: 1, comparator: 'lte', threshold: 0 }),
        'The home team did not keep a clean sheet in its last home match',
    ],
    [
        'de',
        criterion('cleanSheet', { window: 1, comparator: 'lte', threshold: 0 }),
        'Das Heimteam hat in seinem letzten Heimspiel nicht zu null gespielt',
    ],
    ['en', criterion('win', { aggregation: 'avg', threshold: 0.6 }), 'The home team won at least 60% of its last 5 home matches'],
    [
        'en',
        criterion('goalsFor', { subject: 'away', venue: 'away', aggregation: 'count', perMatchValue: 1, threshold: 4 }),
        'The away team scored at least 1 goal in at least 4 of its last 5 away matches',
    ],
    [
        'en',
        criterion('cornersFor', { aggregation: 'sum', comparator: 'lte', threshold: 20 }),
        'The home team took at most 20 corners in total in its last 5 home matches',
    ],
    [
        'en',
        criterion('goalDifference', { aggregation: 'count', perMatchComparator: 'lte', perMatchValue: -2 }),
        'The home team had a goal difference of at most −2 in at least 3 of its last 5 home matches',
    ],
    ['en', criterion('winStreak'), 'The home team is on a winning run of at least 3 matches within its last 5 home matches'],
    ['en', criterion('tablePosition'), 'The home team is in the top 6 of the table'],
    ['en', criterion('tablePositionFromBottom', { threshold: 1 }), 'The home team is bottom of the table'],
    ['en', criterion('win', { threshold: 6 }), 'The home team won at least 6 of its last 5 home matches'],
    ['en', criterion('win', { threshold: NaN }), '“Wins” for the home team needs correcting'],
    [
        'en',
        { ...newCriterion(), measureKey: 'expectedGoals' },
        'This version of the app does not know the measure chosen for the home team',
    ],
    ['de', criterion('win'), 'Das Heimteam hat in mindestens 3 seiner letzten 5 Heimspiele gewonnen'],
    [
        'de',
        criterion('goalsFor', { threshold: 1.5 }),
        'Das Heimteam hat in seinen letzten 5 Heimspielen im Schnitt mindestens 1,5 Tore erzielt',
    ],
    ['tr', criterion('win'), 'Ev sahibi takım son 5 iç saha maçının en az 3 tanesinde galip gelmiş olmalı'],
    [
        'es',
        criterion('win', { comparator: 'eq', threshold: 0 }),
        'El equipo local no ganó ninguno de sus últimos 5 partidos en casa',
    ],
    [
        'fr',
        criterion('goalsFor', { venue: 'all', threshold: 1.5 }),
        'L’équipe à domicile a marqué au moins 1,5 but en moyenne dans ses 5 derniers matchs',
    ],
    [
        'pt',
        criterion('goalsFor', { threshold: 1.5 }),
        'A equipa da casa marcou pelo menos 1,5 golos em média nos seus últimos 5 jogos em casa',
    ],
])('%s: sentence %#', (language, described, sentence) => {
    expect(wordingIn(language).sentence(described)).toBe(sentence);
});

it('leaves no past tense after "did not"', () => {
    const { sentence } = wordingIn('en');
    const denials = MEASURE_KEYS.filter((key) => MEASURES[key].kind === 'perMatch').map((key) =>
        sentence(criterion(key, { aggregation: 'count', window: 1, comparator: 'eq', threshold: 0 }))
    );
    const BARE_VERB = /did not (both score and concede|concede|draw|drop|fail|have|keep|lose|receive|recover|score|see|take|win) /;
    expect(denials.filter((denial) => !BARE_VERB.test(denial))).toEqual([]);
});

it('labels a value with its team, its measure and how it was combined', () => {
    const { label } = wordingIn('en');
    expect(label(criterion('win'))).toBe('Home · Wins');
    expect(label(criterion('totalGoals', { subject: 'away', aggregation: 'count' }))).toBe('Away · Total goals ≥\u00a03');
    expect(label(criterion('totalCorners'))).toBe('Home · Total corners (avg)');
});
