import { rangeOf } from '../filters';
import { FIGURES, type FigureName } from '../football';
import { MEASURES, type MatchMeasure } from '../measures';
import { averageOf } from './averages';
import type { Fixture, FixtureColumns, LeagueRange, Positions } from './fixtureColumns';
import { OUTCOMES, type Outcome, type OutcomeTally } from './types';
import { matchReadersOf, type Counted } from './values/matchScorer';
import { NO_DATA } from './values/rangeReaders';
import { averageAggregate, shareAggregate } from './values/walk';

const ONE = rangeOf('eq', 1);

/** Each outcome is a measure read from the home side: the share of matches with a value in the range, or else its average. */
const DEFINITIONS: Record<Outcome, [measure: MatchMeasure, counted?: Counted]> = {
    homeWin: [MEASURES.win, ONE],
    draw: [MEASURES.draw, ONE],
    awayWin: [MEASURES.loss, ONE],
    overTwoAndAHalf: [MEASURES.totalGoals, rangeOf('gte', 2.5)],
    bothScored: [MEASURES.bothScored, ONE],
    goals: [MEASURES.totalGoals],
    corners: [MEASURES.totalCorners],
    cards: [MEASURES.totalCards],
};

const [GOALS, CORNERS, YELLOW_CARDS, RED_CARDS] = (['Goals', 'Corners', 'YellowCards', 'RedCards'] satisfies FigureName[]).map(
    (name) => FIGURES.findIndex((figure) => figure.name === name)
);

/** Both sides' values of a figure, as one number, have one of these bits where a side's is missing. */
const LACKS_ONE = 0x8080;

/** Running totals, of the matches that were found and of all. */
interface Counts {
    /** By twice the score's pair of figures, plus 1 for a match that was found. Each score is worked out once, at the end. */
    byScore: Int32Array;
    /** A match for each key of `byScore` that is in use. */
    examples: Map<number, Fixture>;
    sums: Record<'found' | 'all', Partial<Record<Outcome, number>>>;
}

/** Reads each match of the range once. `next` is the place in `found` of the first that may be in it, and the new one is returned. */
function countRange(
    { byScore, examples, sums }: Counts,
    { matches }: FixtureColumns,
    { league, start, end }: LeagueRange,
    found: Positions,
    next: number
): number {
    const goals = league.pairsOf(GOALS);
    const corners = league.pairsOf(CORNERS);
    const yellows = league.pairsOf(YELLOW_CARDS);
    const reds = league.pairsOf(RED_CARDS);
    const lacksOne = LACKS_ONE;
    const noData = NO_DATA;
    let allCorners = 0;
    let allCards = 0;
    let foundCorners = 0;
    let foundCards = 0;

    for (let position = start, nextFound = found[next]; position < end; position++) {
        const match = matches[position];
        const cornerPair = corners[match];
        const yellowPair = yellows[match];
        const redPair = reds[match];
        const cardPair = yellowPair + redPair;
        const cornerTotal = cornerPair & lacksOne ? noData : (cornerPair & 0xff) + (cornerPair >> 8);
        const cardTotal = (yellowPair | redPair) & lacksOne ? noData : (cardPair & 0xff) + (cardPair >> 8);
        let key = 2 * goals[match];
        allCorners += cornerTotal;
        allCards += cardTotal;
        if (position === nextFound) {
            key++;
            foundCorners += cornerTotal;
            foundCards += cardTotal;
            nextFound = found[++next];
        }
        if (byScore[key]++ === 0) examples.set(key, { league, match });
    }
    sums.all.corners! += allCorners;
    sums.all.cards! += allCards;
    sums.found.corners! += foundCorners;
    sums.found.cards! += foundCards;
    return next;
}

/** Adds up how matches ended. */
export class OutcomeCounter {
    private readonly counts: Counts = {
        byScore: new Int32Array(2 ** 17),
        examples: new Map(),
        sums: { found: { corners: 0, cards: 0 }, all: { corners: 0, cards: 0 } },
    };

    /** Takes all the fixtures, of which those at the positions were found. */
    add(fixtures: FixtureColumns, found: Positions): void {
        fixtures.ranges.reduce((next, range) => countRange(this.counts, fixtures, range, found, next), 0);
    }

    tallyOf(which: 'found' | 'all'): OutcomeTally {
        const { byScore, examples, sums } = this.counts;
        const keys = [...examples.keys()].filter((key) => which === 'all' || key % 2 === 1);
        const matches = keys.reduce((count, key) => count + byScore[key], 0);
        const averages = OUTCOMES.map((outcome) => {
            const [measure, counted] = DEFINITIONS[outcome];
            const fromScores = (): number => {
                const { scoreOf } = matchReadersOf(measure, counted);
                const scoreAt = ({ league, match }: Fixture): number => scoreOf(league, 2 * match);
                return keys.reduce((sum, key) => sum + byScore[key] * scoreAt(examples.get(key)!), 0);
            };
            return [
                outcome,
                averageOf(sums[which][outcome] ?? fromScores(), matches, counted ? shareAggregate : averageAggregate(measure)),
            ];
        });
        return { matches, ...Object.fromEntries(averages) };
    }
}
