import { modeOf } from '../../filters';
import type { StoredLeague } from '../../football';
import type { MatchMeasure } from '../../measures';
import { forEachRange, type FixtureColumns, type Positions } from '../fixtureColumns';
import type { HistoryColumns } from '../histories/types';
import type { Part } from '../parts';
import { scorerFor } from './matchScorer';
import { overSlidingWindows } from './rangeReaders';
import { runOverScorelines } from './scorelineReaders';
import {
    copyFromTwins,
    readByWalking,
    readSeasons,
    readWindows,
    readWindowsOfScores,
    type Job,
    type SeasonTotals,
} from './valueLoops';
import { aggregateOf, walkOf } from './walk';

/** A window with fewer figures than this, over all its matches, is as quickly read whole. */
const FIGURES_WORTH_SLIDING = 30;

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
    const { figures, totalOf, scorelines } = scorerFor(fixtures.context, criterion, measure);
    const aggregate = aggregateOf(mode, measure);
    const walk = walkOf(criterion, aggregate, totalOf);

    function walkAt(position: number, league: StoredLeague): number {
        const from = froms[position];
        const to = tos[position];
        const more = olderAt[position];
        return more || to - from >= window ? walk(league, histories.list ?? league.lists, from, to, older[more]) : NaN;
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
        readRange: isStreak && scorelines ? runOverScorelines(scorelines) : totalOf,
        aggregate,
        walkAt,
    };
    const hasShortCut = scope === 'season' ? !isStreak && histories.listNumbers : !isStreak || scorelines;
    const windowsOverlap = fixtures.isPast && !histories.list && positions.length > 1;
    if (!hasShortCut) {
        forEachRange(fixtures, job.positions, (range, next) => readByWalking(job, range, next));
    } else if (scope === 'season') {
        forEachRange(fixtures, job.positions, (range, next) => readSeasons(job, seasonTotals, range, next));
    } else if (scorelines && !isStreak) {
        readWindowsOfScores(job, scorelines);
    } else if (windowsOverlap && !isStreak && window * measure.needs.length >= FIGURES_WORTH_SLIDING) {
        readWindows({ ...job, readRange: overSlidingWindows(totalOf) });
    } else {
        readWindows(job);
    }
    if (usesTwins) copyFromTwins(twins.firstOf, positions, values);
}
