import {
    foldCase,
    MAX_THRESHOLD,
    MEASURES,
    parseTypedNumber,
    rankAmong,
    type Criterion,
    type Measure,
    type MeasureKey,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { CriterionWording } from '@/i18n/describeCriterion';
import type { Translation } from '@/i18n/locales';

/** "Over 2.5 goals": a measure, and the number that each match is held against. */
export type MeasureLine = Required<Pick<Criterion, 'perMatchComparator' | 'perMatchValue'>> & { measureKey: MeasureKey };

export interface MeasureSearch {
    /** Best match first. */
    measures(query: string): readonly MeasureKey[];
    /** What "over 2.5", "u3.5 cards" or "under" may stand for. Empty for any other query. */
    lines(query: string): MeasureLine[];
}

type Slang = keyof Translation['builder']['slang'];

/** The keys of the measures that each list of everyday words stands for. */
const SLANG: Record<Slang, RegExp> = {
    bothScore: /bothScored/i,
    form: /^(points|win|loss|winStreak|unbeatenStreak|tablePointsPerMatch)$/,
    pointsPerGame: /^(points|tablePointsPerMatch)$/,
    wins: /^(win|winToNil|winConceding|winStreak|comebackWin)$/,
    draws: /^(draw|scoreDraw|drawStreak)$/,
    losses: /^loss/,
    cleanSheets: /^cleanSheet|^winToNil/,
    goalDifference: /goalDifference/i,
    rank: /^table(Position|Places)/,
    firstHalf: /^firstHalf|AtHalfTime$/,
    secondHalf: /^secondHalf/,
    bookings: /cards|bookingPoints/i,
    corners: /corner/i,
    xg: /^xg|Xg$/,
    onTarget: /OnTarget/,
    streaks: /Streak$/,
};

/** What a line is about when its query names no measure, likeliest first. */
const USUAL_TOTALS: MeasureKey[] = ['totalGoals', 'totalCorners', 'totalCards'];
const USUAL_LINES: MeasureKey[] = [...USUAL_TOTALS, 'firstHalfTotalGoals', 'goalsFor'];
const LINES_OFFERED = 5;
const NUMBER = /(?:^|[^\d.,])(\d+(?:[.,]\d+)?)(?![\d.,a-z])/;

const phrasesOf = (list: string): string[] => list.split(', ');

/** The query without one of the phrases; `null` if it has none. */
function without(query: string, phrases: string[]): string | null {
    const padded = ` ${query} `;
    const found = phrases.map((phrase) => ` ${foldCase(phrase)} `).find((phrase) => padded.includes(phrase));
    return found ? padded.replace(found, ' ').trim() : null;
}

/** Strictly over or under: "over 2" is 3 or more, which is what 2.5 asks. */
function lineValue({ whole }: Measure, value: number, direction: 1 | -1): number {
    if (!whole) return Math.round(value * 100 + direction) / 100;
    return Number.isInteger(value) ? value + direction / 2 : Math.floor(value) + 0.5;
}

function takesLine(key: MeasureKey): boolean {
    const { kind, yesNo } = MEASURES[key];
    return kind === 'perMatch' && !yesNo;
}

/** The lower, the likelier that a line means it: "over 9.5 corners" is about the whole match. */
const lineRankOf = (key: MeasureKey): number => (USUAL_TOTALS.includes(key) ? 0 : /total/i.test(key) ? 1 : 2);

export function createMeasureSearch(t: TFunction, wording: CriterionWording, keys: readonly MeasureKey[]): MeasureSearch {
    const slang = (Object.keys(SLANG) as Slang[]).map((topic) => ({
        about: SLANG[topic],
        words: phrasesOf(t(`builder.slang.${topic}`)),
    }));
    const namesOf = (key: MeasureKey): string[] => [
        wording.measureName(key),
        ...slang.flatMap(({ about, words }) => (about.test(key) ? words : [])),
    ];
    const byName = rankAmong(keys, namesOf);
    const byDefinition = rankAmong(keys, (key) => [...namesOf(key), wording.measureSummary(key)]);
    // Only a last resort: "goals" should not find Wins, from "Goals and results".
    const byCategory = rankAmong(keys, (key) => [...namesOf(key), wording.categoryName(MEASURES[key].category)]);

    function measures(query: string): readonly MeasureKey[] {
        const found = [...new Set([...byName(query), ...byDefinition(query)])];
        return found.length > 0 ? found : byCategory(query);
    }

    function measuresForLine(words: string, value: number): MeasureKey[] {
        const isPlausible = (key: MeasureKey): boolean => !(value > 2 * MEASURES[key].defaultThreshold + 1);
        if (words === '') return USUAL_LINES.filter((key) => keys.includes(key) && isPlausible(key));
        return byName(words)
            .filter(takesLine)
            .sort((a, b) => lineRankOf(a) - lineRankOf(b));
    }

    function lines(typed: string): MeasureLine[] {
        // Accents count here: in German "ü2,5" is over, and "u2,5" under.
        const query = foldCase(typed);
        const number = NUMBER.exec(query)?.[1];
        const value = parseTypedNumber(number ?? '');
        const words = number ? foldCase(query.replace(number, ' ')) : query;
        // A lone "o" or "+" is a line only with its number.
        const marksOf = (side: 'over' | 'under'): string[] =>
            phrasesOf(t(`builder.lines.${side}`)).filter((phrase) => number || phrase.length > 1);
        const afterOver = without(words, marksOf('over'));
        const rest = afterOver ?? without(words, marksOf('under'));
        if (rest === null) return [];

        const direction = afterOver === null ? -1 : 1;
        return measuresForLine(rest, value)
            .map((measureKey): MeasureLine => {
                const measure = MEASURES[measureKey];
                const usual = Math.ceil(measure.defaultThreshold) - 0.5;
                const perMatchValue = number ? lineValue(measure, value, direction) : usual;
                return { measureKey, perMatchComparator: direction === 1 ? 'gte' : 'lte', perMatchValue };
            })
            .filter(({ measureKey, perMatchValue }) => {
                const { least, most } = MEASURES[measureKey];
                return perMatchValue >= least && perMatchValue <= Math.min(most, MAX_THRESHOLD);
            })
            .slice(0, LINES_OFFERED);
    }

    return { measures, lines };
}
