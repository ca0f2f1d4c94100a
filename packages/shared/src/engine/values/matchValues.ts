import { modeOf } from '../../filters';
import type { StoredLeague } from '../../football';
import type { SideList } from '../../football/sideLists';
import type { MatchMeasure } from '../../measures';
import { forEachRange, type FixtureColumns, type LeagueRange, type Positions } from '../fixtureColumns';
import type { HistoryColumns } from '../histories/types';
import type { Part } from '../parts';
import { scorerFor } from './matchScorer';
import { GAPLESS, gapsIn, NO_DATA, type RangeReader } from './rangeReaders';
import { aggregateOf, walkOf, type Aggregate } from './walk';

// Most histories are one run of matches with no gaps, and then the walk comes down to reading one range. Wherever there is any
// doubt, these loops walk. They keep all that they need in locals, as an interpreter likes.

/** For each of a league's lists: the start of the season's range that was added up last, plus 1, and its total. */
export type SeasonTotals = Map<StoredLeague, Float64Array>;

interface Job {
    ranges: LeagueRange[];
    histories: HistoryColumns;
    positions: Positions;
    values: Float64Array;
    window: number;
    /** A league that lacks these gives a value only with matches from other leagues. */
    figures: number;
    readRange: RangeReader;
    /** `null` where the total is the value. */
    aggregate: Aggregate | null;
    walkAt(position: number, league: StoredLeague, list: SideList): number;
}

/** Thousands of teams share a few small totals, this far either side of zero, so each of those is divided and rounded once. */
const USUAL_TOTALS = 2 ** 8;

function readWindows({ ranges, histories, positions, values, window, figures, readRange, aggregate, walkAt }: Job): void {
    const { from: froms, to: tos, olderAt, list: commonList } = histories;
    const usual = USUAL_TOTALS;
    const knownValues = new Float64Array(aggregate ? 2 * usual : 0);
    const doubtful = GAPLESS;
    const none = NaN;
    let number = -1;
    let end = 0;
    let { league } = ranges[0];
    let list: SideList = league.lists;
    let length = window;

    for (let at = 0, count = positions.length; at < count; at++) {
        const position = positions[at];
        if (position >= end) {
            while (position >= ranges[++number].end);
            league = ranges[number].league;
            end = ranges[number].end;
            list = commonList || league.lists;
            length = (league.figuresHeld & figures) === figures ? window : doubtful;
        }
        const from = froms[position];
        const to = from + length;
        const total = to <= tos[position] ? readRange(league, list, from, to) : olderAt[position] ? doubtful : none;
        if (total >= doubtful) values[position] = walkAt(position, league, list);
        else if (!aggregate || total !== total) values[position] = total;
        else values[position] = knownValues[total + usual] || (knownValues[total + usual] = aggregate(total, window));
    }
}

/** A team's season is the same for all its coming fixtures, and one match longer for each past one, so totals carry over. */
function readSeasons(job: Job, seasonTotals: SeasonTotals, { league, end }: LeagueRange, next: number): number {
    const { histories, positions, values, window, figures, readRange, aggregate, walkAt } = job;
    const { from: froms, to: tos } = histories;
    const listNumbers = histories.listNumbers!;
    const list = league.lists;
    const hasFigures = (league.figuresHeld & figures) === figures;
    const known = seasonTotals.get(league) ?? new Float64Array(2 * list.starts.length);
    seasonTotals.set(league, known);
    const gapless = GAPLESS;

    for (let position = positions[next]; position < end; position = positions[++next]) {
        const from = froms[position];
        const to = hasFigures ? tos[position] : from;
        const slot = 2 * listNumbers[position];
        const knownFrom = known[slot] - 1;
        const carries = knownFrom >= from && knownFrom < to;
        let scores = carries ? known[slot + 1] : 0;
        if (knownFrom !== from && from < to) {
            known[slot] = from + 1;
            known[slot + 1] = scores += readRange(league, list, from, carries ? knownFrom : to);
        }
        const gaps = scores < gapless ? 0 : gapsIn(scores);
        const count = to - from - gaps;
        const total = gaps ? scores - gaps * NO_DATA : scores;
        if (count >= window) values[position] = aggregate ? aggregate(total, count) : total;
        else values[position] = from < to || !hasFigures ? NaN : walkAt(position, league, list);
    }
    return next;
}

function readByWalking({ histories, positions, values, walkAt }: Job, { league, end }: LeagueRange, next: number): number {
    const list = histories.list ?? league.lists;
    for (let position = positions[next]; position < end; position = positions[++next])
        values[position] = walkAt(position, league, list);
    return next;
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
    const { from: froms, to: tos, olderAt, older, twins } = histories;
    const mode = modeOf(criterion);
    const { figures, totalOf, runOf } = scorerFor(fixtures.context, criterion, measure);
    const aggregate = aggregateOf(mode, measure);
    const walk = walkOf(criterion, aggregate, totalOf);

    function walkAt(position: number, league: StoredLeague, list: SideList): number {
        const from = froms[position];
        const to = tos[position];
        const more = olderAt[position];
        return more || to - from >= window ? walk(league, list, from, to, older[more]) : NaN;
    }

    const isStreak = mode === 'streak';
    const usesTwins = twins && twins.firsts.length < positions.length;
    const job: Job = {
        ranges: fixtures.ranges,
        histories,
        positions: usesTwins ? twins.firsts : positions,
        values,
        window,
        figures,
        readRange: (isStreak && runOf) || totalOf,
        aggregate,
        walkAt,
    };
    if (scope !== 'season' && (!isStreak || runOf)) readWindows(job);
    else if (!isStreak && histories.listNumbers)
        forEachRange(fixtures, job.positions, (range, next) => readSeasons(job, seasonTotals, range, next));
    else forEachRange(fixtures, job.positions, (range, next) => readByWalking(job, range, next));
    if (usesTwins) copyFromTwins(twins.firstOf, positions, values);
}

function copyFromTwins(firstOf: Int32Array, positions: Positions, values: Float64Array): void {
    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        values[position] = values[firstOf[position]];
    }
}
