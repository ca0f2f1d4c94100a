import { rangeOf } from '../filters';
import { FIGURES, type FigureName } from '../football';
import { MEASURES, type MatchMeasure } from '../measures';
import { averageOf } from './averages';
import { forEachRange, type Fixture, type FixtureColumns, type LeagueRange, type Positions } from './fixtureColumns';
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

/** Adds up how matches ended. */
export class OutcomeCounter {
    /** By the score's pair of figures. Each score is worked out once, at the end. */
    private readonly byScore = new Int32Array(2 ** 16);
    /** A match for each key of `byScore` that is in use. */
    private readonly examples: (Fixture & { key: number })[] = [];
    private readonly sums: Partial<Record<Outcome, number>> = { corners: 0, cards: 0 };

    add(fixtures: FixtureColumns, positions: Positions): void {
        forEachRange(fixtures, positions, (range, next) => this.addRange(fixtures, range, positions, next));
    }

    tally(): OutcomeTally {
        const { byScore, examples, sums } = this;
        const matches = examples.reduce((count, { key }) => count + byScore[key], 0);
        const averages = OUTCOMES.map((outcome) => {
            const [measure, counted] = DEFINITIONS[outcome];
            const fromScores = (): number => {
                const { scoreOf } = matchReadersOf(measure, counted);
                return examples.reduce((sum, { key, league, match }) => sum + byScore[key] * scoreOf(league, 2 * match), 0);
            };
            return [
                outcome,
                averageOf(sums[outcome] ?? fromScores(), matches, counted ? shareAggregate : averageAggregate(measure)),
            ];
        });
        return { matches, ...Object.fromEntries(averages) };
    }

    private addRange({ matches }: FixtureColumns, { league, end }: LeagueRange, positions: Positions, next: number): number {
        const { byScore, examples, sums } = this;
        const { figurePairs } = league;
        const goals = figurePairs[GOALS] || league.pairsOf(GOALS);
        const corners = figurePairs[CORNERS] || league.pairsOf(CORNERS);
        const yellows = figurePairs[YELLOW_CARDS] || league.pairsOf(YELLOW_CARDS);
        const reds = figurePairs[RED_CARDS] || league.pairsOf(RED_CARDS);
        const lacksOne = LACKS_ONE;
        const noData = NO_DATA;
        let cornerTotal = 0;
        let cardTotal = 0;

        for (let position = positions[next]; position < end; position = positions[++next]) {
            const match = matches[position];
            const cornerPair = corners[match];
            const yellowPair = yellows[match];
            const redPair = reds[match];
            const cardPair = yellowPair + redPair;
            cornerTotal += cornerPair & lacksOne ? noData : (cornerPair & 0xff) + (cornerPair >> 8);
            cardTotal += (yellowPair | redPair) & lacksOne ? noData : (cardPair & 0xff) + (cardPair >> 8);
            const key = goals[match];
            if (byScore[key]++ === 0) examples.push({ key, league, match });
        }
        sums.corners! += cornerTotal;
        sums.cards! += cardTotal;
        return next;
    }
}
