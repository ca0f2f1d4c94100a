import {
    AGGREGATIONS,
    COMPARATORS,
    isValidCriterion,
    MEASURE_KEYS,
    MEASURES,
    newCriterion,
    changeCriterion,
    scopesFor,
    SUBJECTS,
    takesMeasure,
    venuesFor,
    type Criterion,
    type MeasureKey,
} from '@football-filter/shared';
import { i18n, translations } from '..';
import { createCriterionWording } from '../describeCriterion';
import { createFormats } from '../formats';
import { LANGUAGES, type Language } from '../languages';

const wordingIn = (language: Language) =>
    createCriterionWording(i18n.getFixedT(language), createFormats(language, { languageTag: language, regionCode: null }));

const criterion = (measureKey: MeasureKey, changes: Partial<Criterion> = {}): Criterion =>
    changeCriterion(newCriterion(), { measureKey, ...changes });

const SIZES = [
    [1, 0],
    [1, 1],
    [5, 0],
    [5, 1],
    [5, 3],
    [5, 5],
];

/** A measure with every subject. Aggregations, comparators, venues, scopes and the sizes with a wording of their own take turns. */
function formsOf(measureKey: MeasureKey, measureNumber: number): Criterion[] {
    const inTurn = <Value>(values: readonly Value[], turn: number) => values[turn % values.length];
    return SUBJECTS.filter((subject) => takesMeasure(subject, MEASURES[measureKey]))
        .map((subject, number) =>
            criterion(measureKey, { subject, aggregation: inTurn(AGGREGATIONS, number + Math.floor(measureNumber / 2)) })
        )
        .map((form, number) => {
            const turn = number + measureNumber;
            const [window, threshold] = inTurn(SIZES, turn);
            const venue = inTurn(venuesFor(form.subject), Math.floor(turn / 5));
            const scope = inTurn(scopesFor(form.subject), Math.floor(turn / 7));
            return { ...form, window, threshold, venue, scope, comparator: inTurn(COMPARATORS, Math.floor(turn / 6)) };
        });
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
    ['en', criterion('loss', { comparator: 'lte', threshold: 0 }), 'The home team did not lose any of its last 5 home matches'],
    ['en', criterion('win', { window: 1, threshold: 1 }), 'The home team won its last home match'],
    ['en', criterion('win', { window: 1, comparator: 'eq', threshold: 0 }), 'The home team did not win its last home match'],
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
    ['en', criterion('winStreak'), 'The home team is on a winning run of at least 3 matches in its home matches'],
    ['en', criterion('tablePosition'), 'The home team is in the top 6 of the table'],
    ['en', criterion('tablePositionFromBottom', { threshold: 1 }), 'The home team is bottom of the table'],
    ['en', criterion('win', { threshold: 6 }), 'The home team won at least 6 of its last 5 home matches'],
    ['en', criterion('win', { threshold: NaN }), '“Wins” needs correcting'],
    ['en', { ...newCriterion(), measureKey: 'offsides' }, 'This version of the app does not know this measure'],
    ['en', criterion('bothScored', { venue: 'all' }), 'Both teams scored in at least 4 of the home team’s last 5 matches'],
    [
        'en',
        criterion('redCardsFor', { aggregation: 'count', perMatchValue: 1, comparator: 'eq', threshold: 0 }),
        'The home team received no red cards in its last 5 home matches',
    ],
    [
        'en',
        { ...criterion('winStreak', { venue: 'all' }), comparator: 'eq', threshold: 5 },
        'The home team is on a winning run of exactly 5 matches within its last 5 matches',
    ],
    [
        'en',
        criterion('lossStreak', { subject: 'either', venue: 'all' }),
        'At least one team is on a losing run of at least 3 matches',
    ],
    [
        'en',
        criterion('cornersFor', { subject: 'combined', threshold: 10 }),
        'The two teams took at least 10 corners on average in their last 5 matches, added together (hosts at home, visitors away)',
    ],
    [
        'en',
        criterion('points', { subject: 'homeLead', venue: 'all', threshold: 1 }),
        'The home team took at least 1 point more on average from its last 5 matches than the away team',
    ],
    [
        'en',
        criterion('win', { subject: 'awayLead', venue: 'all', aggregation: 'share', threshold: 20 }),
        'Wins in their last 5 matches: the away team has at least 20 percentage points more than the home team',
    ],
    [
        'en',
        criterion('totalGoals', {
            subject: 'both',
            venue: 'all',
            scope: 'season',
            aggregation: 'share',
            perMatchValue: 2.5,
            threshold: 70,
        }),
        'At least 70% of each team’s matches this season had over 2.5 goals (5 matches or more)',
    ],
    [
        'en',
        criterion('win', { subject: 'headToHead', venue: 'home', scope: 'competition' }),
        'The home team won at least 3 of the two teams’ last 5 meetings at this ground in this competition',
    ],
    [
        'en',
        criterion('totalCards', { subject: 'referee', threshold: 4.5 }),
        'The referee’s last 5 matches had at least 4.5 cards on average',
    ],
    [
        'de',
        criterion('totalRedCards', { comparator: 'lte', threshold: 0 }),
        'Es gab in den letzten 5 Heimspielen des Heimteams keine Rote Karte',
    ],
    ['tr', criterion('win', { subject: 'both', venue: 'all' }), 'İki takım da son 5 maçının en az 3 tanesinde galip gelmiş olmalı'],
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
    const keys = MEASURE_KEYS.filter((key) => MEASURES[key].kind === 'perMatch' && !MEASURES[key].ofWholeMatch);
    const denials = keys.map((key) =>
        sentence(
            criterion(key, {
                aggregation: 'count',
                window: 1,
                comparator: 'eq',
                threshold: 0,
                ...(!MEASURES[key].yesNo && { perMatchValue: 2 }),
            })
        )
    );
    const pastTenses = keys.map((key) => translations.en.measures[key].clause.split(' ')[0]);
    expect(denials.filter((denial, at) => !denial.includes('did not') || denial.includes(`did not ${pastTenses[at]} `))).toEqual(
        []
    );
});

it('labels a value with its team, its measure and how it was combined', () => {
    const { label } = wordingIn('en');
    expect(label(criterion('win'))).toBe('Home · Wins');
    expect(label(criterion('totalGoals', { subject: 'away', aggregation: 'count' }))).toBe('Away · Total goals ≥\u00a03');
    expect(label(criterion('totalCorners'))).toBe('Home · Total corners (avg)');
});
