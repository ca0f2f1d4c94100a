import { modeOf, type Criterion } from '../filters';
import { HISTORY_LISTS } from '../football/layout';
import { roundedQuotient } from '../measures';
import type { FixtureColumns, Positions, LeagueRange } from './fixtureColumns';
import { GAPLESS, type MatchValueReader } from './matchValueReader';
import { cachedRangeTotal, listingRangeTotal, type RangeTotal } from './rangeTotal';
import { byWalking, type TotalAt } from './walk';

interface Job {
    criterion: Criterion;
    needed: number;
    sources: Int32Array;
    rangeTotal: RangeTotal;
    walkAt: TotalAt;
    positions: Positions;
    totals: Float64Array;
}

/**
 * Reads the positions from `next` on that lie in one league, and returns where it stopped. Most teams have a plain history
 * with no gaps, and then the walk comes down to one range total. Wherever there is any doubt, this walks.
 *
 * The loop never leaves a round early nor declares anything in a branch: Hermes would copy every variable on every round.
 */
function readRange(job: Job, { league, end }: LeagueRange, next: number): number {
    const { criterion, needed, sources, rangeTotal, walkAt, positions, totals } = job;
    const { historyStarts } = league;
    const venueList = HISTORY_LISTS[criterion.venue as 'all'];
    const window = (league.figuresHeld & needed) === needed ? criterion.window : Infinity;
    const doubtful = GAPLESS;

    for (let position = positions[next]; position < end; position = positions[++next]) {
        const source = sources[position];
        const list = source < 0 ? 0 : source + venueList;
        const from = historyStarts[list];
        const to = from + window;
        const total = source >= 0 && to <= historyStarts[list + 1] ? rangeTotal(league, from, to) : doubtful;
        totals[position] = total < doubtful ? total : walkAt(position);
    }
    return next;
}

/** Thousands of teams share a few small totals, so each of those is divided and rounded once. */
function average(totals: Float64Array, positions: Positions, window: number): void {
    const known = new Float64Array(2 ** 8);
    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        const total = totals[position];
        if (total > 0) totals[position] = known[total] || (known[total] = roundedQuotient(total, window));
        else if (total < 0) totals[position] = roundedQuotient(total, window);
    }
}

/** Writes the criterion's value at each position, or `NaN` where there are too few matches. */
export function readHistories(
    criterion: Criterion,
    reader: MatchValueReader,
    fixtureColumns: FixtureColumns,
    positions: Positions,
    values: Float64Array
): void {
    const mode = modeOf(criterion);
    const rangeTotal = reader.listing ? listingRangeTotal(reader) : cachedRangeTotal(reader);
    // A proof lists the matches with no data, also in a league that never has any.
    const needed = reader.listing ? 0 : reader.figures;
    const walkAt = byWalking(criterion, fixtureColumns, rangeTotal, needed);

    if (reader.listing || mode === 'streak') {
        for (let at = 0, { length } = positions; at < length; at++) values[positions[at]] = walkAt(positions[at]);
    } else {
        const job = {
            criterion,
            needed,
            sources: fixtureColumns[criterion.subject as 'home'],
            rangeTotal,
            walkAt,
            positions,
            totals: values,
        };
        for (let next = 0, number = 0; next < positions.length; number++) {
            const range = fixtureColumns.ranges[number];
            if (positions[next] < range.end) next = readRange(job, range, next);
        }
    }
    if (mode === 'avg') average(values, positions, criterion.window);
}
