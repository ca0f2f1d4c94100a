import { rangeOf } from '../filters';
import { emptySideList, ODD_SCORELINE, scorelineOf } from '../football/sideLists';
import { MEASURES, type MatchMeasure } from '../measures';
import { averageOf } from './averages';
import { forEachRange, type FixtureColumns, type LeagueRange, type Positions } from './fixtureColumns';
import { OUTCOMES, type Outcome, type OutcomeTally } from './types';
import { NO_DATA, scorerOf, type MatchScorer } from './values/matchScorer';
import { aggregateOf } from './values/walk';

const ONE = rangeOf('eq', 1);

/** Each outcome is a measure read from the home side: the share of matches with a value in the range, or else its average. */
const DEFINITIONS: Record<Outcome, [measure: MatchMeasure, counted?: [number, number]]> = {
    homeWin: [MEASURES.win, ONE],
    draw: [MEASURES.draw, ONE],
    awayWin: [MEASURES.loss, ONE],
    overTwoAndAHalf: [MEASURES.totalGoals, rangeOf('gte', 2.5)],
    bothScored: [MEASURES.bothScored, ONE],
    goals: [MEASURES.totalGoals],
    corners: [MEASURES.totalCorners],
    cards: [MEASURES.totalCards],
};

/** The outcomes up to here need only the score. */
const OF_SCORE = OUTCOMES.indexOf('goals') + 1;

export const outcomeScorers = (): MatchScorer[] => OUTCOMES.map((outcome) => scorerOf(...DEFINITIONS[outcome]));

/** Adds up how matches ended. */
export class OutcomeCounter {
    private matches = 0;
    /** In step with `OUTCOMES`. */
    private readonly totals = OUTCOMES.map(() => 0);
    /** Counting each scoreline, and scoring it once at the end, is six times as quick as six outcomes a match. */
    private readonly scorelineCounts = new Int32Array(2 ** 8);
    private readonly scorelineScores: number[][] = [];

    constructor(private readonly scorers: MatchScorer[]) {}

    add(fixtures: FixtureColumns, positions: Positions): void {
        const list = emptySideList(positions.length);
        this.matches += positions.length;
        forEachRange(fixtures, positions, (range, first) => {
            const { league } = range;
            const end = this.countScorelines(fixtures, range, positions, first, list.sides);
            for (let outcome = OF_SCORE; outcome < OUTCOMES.length; outcome++) {
                const { figures, totalsIn } = this.scorers[outcome];
                this.totals[outcome] +=
                    (league.figuresHeld & figures) === figures ? totalsIn(league, list)(first, end) : (end - first) * NO_DATA;
            }
            return end;
        });
    }

    tally(): OutcomeTally {
        const { matches, scorelineCounts } = this;
        const totals = [...this.totals];
        this.scorelineScores.forEach((scores, scoreline) =>
            scores.forEach((score, outcome) => (totals[outcome] += score * scorelineCounts[scoreline]))
        );
        const averages = OUTCOMES.map((outcome, position) => {
            const [measure, counted] = DEFINITIONS[outcome];
            return [outcome, averageOf(totals[position], matches, aggregateOf(counted ? 'share' : 'avg', measure))];
        });
        return { matches, ...Object.fromEntries(averages) };
    }

    /** Also writes each match's home side into `sides`. */
    private countScorelines(
        { matches }: FixtureColumns,
        { league, end }: LeagueRange,
        positions: Positions,
        next: number,
        sides: Uint16Array
    ): number {
        const { scorelineCounts, scorelineScores, totals } = this;
        const goals = league.sidesOf(0);
        const learn = (scoreline: number, side: number): void => {
            const scores = this.scorers.slice(0, OF_SCORE).map(({ scoreOf }) => scoreOf(league, side));
            if (scoreline !== ODD_SCORELINE) scorelineScores[scoreline] = scores;
            else scores.forEach((score, outcome) => (totals[outcome] += score));
        };
        for (let position = positions[next]; position < end; position = positions[++next]) {
            const side = (sides[next] = 2 * matches[position]);
            const scoreline = scorelineOf(goals, side);
            if (scorelineCounts[scoreline]++ === 0 || scoreline === ODD_SCORELINE) learn(scoreline, side);
        }
        return next;
    }
}
