import { modeOf } from '../../filters';
import type { StoredLeague } from '../../football';
import type { MatchMeasure } from '../../measures';
import { forEachRange, type FixtureColumns, type LeagueRange, type Positions } from '../fixtureColumns';
import type { HistoryColumns } from '../histories/types';
import type { Part } from '../parts';
import { GAPLESS, gapsIn, NO_DATA, scorerFor, type RangeTotal } from './matchScorer';
import { aggregateOf, walkOf, type Aggregate } from './walk';

// Most histories are one run of matches, and then the walk comes down to one range total. Wherever there is any doubt, these walk.
// Their loops never leave a round early nor declare anything in a branch: Hermes would copy every variable on every round.

/** For each of a league's lists: the start of the season's range that was added up last, plus 1, and its total. */
export type SeasonTotals = Map<StoredLeague, Float64Array>;

interface Job {
    window: number;
    histories: HistoryColumns;
    positions: Positions;
    values: Float64Array;
    aggregate: Aggregate;
    walkAt(position: number, rangeTotal: RangeTotal): number;
}

type RangeReader = (range: LeagueRange, next: number, rangeTotal: RangeTotal) => number;

/** The totals that `windowReader` remembers the values of lie this far either side of zero. */
const USUAL_TOTALS = 2 ** 9;

function windowReader(job: Job): RangeReader {
    // Thousands of teams share a few small totals, so each of those is divided and rounded once.
    const knownValues = new Float64Array(2 * USUAL_TOTALS).fill(NaN);
    return ({ end }, next, rangeTotal) => {
        const { window, positions, values, aggregate, walkAt } = job;
        const { from: froms, to: tos } = job.histories;
        const known = knownValues;
        const usual = USUAL_TOTALS;
        const doubtful = GAPLESS;
        for (let position = positions[next]; position < end; position = positions[++next]) {
            const from = froms[position];
            const to = from + window;
            const total = to <= tos[position] ? rangeTotal(from, to) : doubtful;
            const value = total < doubtful ? known[total + usual] : walkAt(position, rangeTotal);
            values[position] = value > -doubtful || total >= doubtful ? value : (known[total + usual] = aggregate(total, window));
        }
        return next;
    };
}

/** A team's season is the same for all its coming fixtures, and one match longer for each past one, so totals carry over. */
function seasonReader(job: Job, seasonTotals: SeasonTotals): RangeReader {
    return ({ league, end }, next, rangeTotal) => {
        const { window, positions, values, aggregate, walkAt } = job;
        const { from: froms, to: tos } = job.histories;
        const listNumbers = job.histories.listNumbers!;
        const known = seasonTotals.get(league) ?? new Float64Array(2 * league.lists.starts.length);
        seasonTotals.set(league, known);
        const gapless = GAPLESS;
        let latestTotal = NaN;
        let latestCount = 0;
        let value = NaN;

        for (let position = positions[next]; position < end; position = positions[++next]) {
            const from = froms[position];
            const to = tos[position];
            const slot = 2 * listNumbers[position];
            const knownFrom = known[slot] - 1;
            const carries = knownFrom >= from && knownFrom < to;
            const total =
                carries && knownFrom === from
                    ? known[slot + 1]
                    : carries
                      ? known[slot + 1] + rangeTotal(from, knownFrom)
                      : rangeTotal(from, to);
            if (knownFrom !== from && from < to) {
                known[slot] = from + 1;
                known[slot + 1] = total;
            }

            const gaps = total < gapless ? 0 : gapsIn(total);
            const count = to - from - gaps;
            if (total !== latestTotal || count !== latestCount)
                value = count < window ? NaN : aggregate(total - gaps * NO_DATA, count);
            latestTotal = total;
            latestCount = count;
            values[position] = from < to ? value : walkAt(position, rangeTotal);
        }
        return next;
    };
}

function walkingReader({ positions, values, walkAt }: Job): RangeReader {
    return ({ end }, next, rangeTotal) => {
        for (let position = positions[next]; position < end; position = positions[++next])
            values[position] = walkAt(position, rangeTotal);
        return next;
    };
}

/** For a league that lacks the figures: only matches from other leagues can give a value. */
function withoutFiguresReader({ positions, values, walkAt, histories: { older } }: Job): RangeReader {
    return ({ end }, next, rangeTotal) => {
        for (let position = positions[next]; position < end; position = positions[++next]) {
            values[position] = older.has(position) ? walkAt(position, rangeTotal) : NaN;
        }
        return next;
    };
}

/** Writes the part's value at each position, or `NaN` where there are too few matches. */
export function readMatchValues(
    { criterion, scope }: Part,
    measure: MatchMeasure,
    fixtures: FixtureColumns,
    { histories, seasonTotals }: { histories: HistoryColumns; seasonTotals: SeasonTotals },
    positions: Positions,
    values: Float64Array
): void {
    const { window } = criterion;
    const mode = modeOf(criterion);
    const { figures, totalsIn } = scorerFor(fixtures.context, criterion, measure);
    const aggregate = aggregateOf(mode, measure);
    const walk = walkOf(criterion, aggregate, totalsIn);

    function walkAt(position: number, rangeTotal: RangeTotal): number {
        const from = histories.from[position];
        const to = histories.to[position];
        const older = histories.older.get(position) ?? null;
        return older || to - from >= window ? walk(rangeTotal, from, to, older) : NaN;
    }

    const job = { window, histories, positions, values, aggregate, walkAt };
    const addsUp = mode !== 'streak' && (scope !== 'season' || histories.listNumbers);
    const withFigures = !addsUp ? walkingReader(job) : scope === 'season' ? seasonReader(job, seasonTotals) : windowReader(job);
    const withoutFigures = withoutFiguresReader(job);
    forEachRange(fixtures, positions, (range, next) => {
        const { league } = range;
        const read = (league.figuresHeld & figures) === figures ? withFigures : withoutFigures;
        return read(range, next, totalsIn(league, histories.list ?? league.lists));
    });
}
