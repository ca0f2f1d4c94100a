import type { StoredLeague } from '../../football';
import type { SideList } from '../../football/sideLists';
import type { LeagueRange, Positions } from '../fixtureColumns';
import type { HistoryColumns } from '../histories/types';
import { GAPLESS, gapsIn, NO_DATA, type RangeReader } from './rangeReaders';
import type { ScorelineTables } from './scorelineReaders';
import type { Aggregate } from './walk';

// Most histories are one run of matches with no gaps, and then the walk comes down to reading one range. Wherever there is any
// doubt, these loops walk. They keep all that they need in locals, as an interpreter likes.

/** For each of a league's lists: the start of the season's range that was added up last, plus 1, and its total. */
export type SeasonTotals = Map<StoredLeague, Float64Array>;

export interface Job {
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
    walkAt(position: number, league: StoredLeague): number;
}

/** Thousands of teams share a few small totals, this far either side of zero, so each of those is divided and rounded once. */
const USUAL_TOTALS = 2 ** 8;

export function readWindows({ ranges, histories, positions, values, window, figures, readRange, aggregate, walkAt }: Job): void {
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
        if (total >= doubtful) values[position] = walkAt(position, league);
        else if (!aggregate || total !== total) values[position] = total;
        else values[position] = knownValues[total + usual] || (knownValues[total + usual] = aggregate(total, window));
    }
}

/** The same for the measures that most filters use, with `overScorelines` written in place: the call would be a fifth of the time. */
export function readWindowsOfScores(
    { ranges, histories, positions, values, window, aggregate, walkAt }: Job,
    { ofOne, ofTwo }: ScorelineTables
): void {
    const { from: froms, to: tos, olderAt, list: commonList } = histories;
    const usual = USUAL_TOTALS;
    const knownValues = new Float64Array(aggregate ? 2 * usual : 0);
    const doubtful = GAPLESS;
    const none = NaN;
    let number = -1;
    let end = 0;
    let { scorelines, scorelinePairs } = ranges[0].league.lists;

    for (let at = 0, count = positions.length; at < count; at++) {
        const position = positions[at];
        if (position >= end) {
            while (position >= (end = ranges[++number].end));
            scorelines = (commonList || ranges[number].league.lists).scorelines;
            scorelinePairs = (commonList || ranges[number].league.lists).scorelinePairs;
        }
        const from = froms[position];
        const to = from + window;
        const fits = to <= tos[position];
        let total = !fits
            ? olderAt[position]
                ? doubtful
                : none
            : (from & 1 ? ofOne[scorelines[from]] : 0) + (to & 1 ? ofOne[scorelines[to - 1]] : 0);
        for (let pair = (from + 1) >> 1, stop = fits ? to >> 1 : 0; pair < stop; pair++) total += ofTwo[scorelinePairs[pair]];

        if (total >= doubtful) values[position] = walkAt(position, ranges[number].league);
        else if (!aggregate || total !== total) values[position] = total;
        else values[position] = knownValues[total + usual] || (knownValues[total + usual] = aggregate(total, window));
    }
}

/** A team's season is the same for all its coming fixtures, and one match longer for each past one, so totals carry over. */
export function readSeasons(job: Job, seasonTotals: SeasonTotals, { league, end }: LeagueRange, next: number): number {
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
        else values[position] = from < to || !hasFigures ? NaN : walkAt(position, league);
    }
    return next;
}

export function readByWalking({ positions, values, walkAt }: Job, { league, end }: LeagueRange, next: number): number {
    for (let position = positions[next]; position < end; position = positions[++next]) values[position] = walkAt(position, league);
    return next;
}

export function copyFromTwins(firstOf: Int32Array, positions: Positions, values: Float64Array): void {
    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        values[position] = values[firstOf[position]];
    }
}
