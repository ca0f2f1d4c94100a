import { isValidCriterion, MAX_DAYS_BACK, modeOf, type Criterion, type FilterQuery } from '../filters';
import { DAY } from '../football';
import type { DayContext } from './context';
import { Evaluation } from './evaluation';
import { periodOf, type Period } from './fixtureColumns';
import { FoundMatches } from './foundMatches';
import { OutcomeCounter } from './outcomeTally';
import { partsOf } from './parts';
import { inGroups, PastMatches } from './pastMatches';
import { positionsBetween } from './positions';
import type { LookBackSteps } from './types';
import { isChosenBy } from './upcomingFixtures';

/** How much a step does, where reading one team's matches for one match is 1. That takes a few milliseconds on Hermes. */
const WORK_PER_STEP = 8000;
/** What tallying a match takes, and what computing its day's table does. */
const TALLY_WORK = 1;
const TABLE_WORK = 80;

const readsTable = (criterion: Criterion): boolean => modeOf(criterion) === 'table';

function matchesPerStep(criteria: readonly Criterion[]): number {
    return WORK_PER_STEP / (TALLY_WORK + criteria.flatMap(partsOf).length + (criteria.some(readsTable) ? TABLE_WORK : 0));
}

/** One UTC day's look-backs. The latest one's matches are kept, so that another filter over them has only its own work to do. */
export class LookBacks {
    private latest?: PastMatches;

    constructor(readonly context: DayContext) {}

    /** Judges each finished match of the last days on what had kicked off before it. */
    *run(query: FilterQuery, days: number, now: number): LookBackSteps {
        const { criteria } = query;
        const since = now - Math.min(days, MAX_DAYS_BACK) * DAY;
        const periods = this.context.leagues.filter(isChosenBy(query)).map((league) => periodOf(league, since, now));
        const past = this.matchesOf(periods.filter(({ from, to }) => to > from));
        const historyParts = criteria.filter((criterion) => isValidCriterion(criterion) && !readsTable(criterion)).flatMap(partsOf);
        const stepSize = matchesPerStep(criteria);
        const counter = new OutcomeCounter();
        const found = new FoundMatches();

        for (let number = 0; number < past.batchCount; number++) {
            const progress = number / past.batchCount;
            yield progress;
            const { fixtures, histories } = past.batch(number);
            for (const part of historyParts) {
                yield progress;
                histories.of(part);
            }
            // A step takes whole leagues, so that each league's past tables are computed once.
            for (const ranges of inGroups(fixtures.ranges, ({ start, end }) => end - start, stepSize)) {
                const [{ start }, { end }] = [ranges[0], ranges[ranges.length - 1]];
                yield (number + start / fixtures.matches.length) / past.batchCount;
                const matching = new Evaluation(fixtures, histories).matching(criteria, positionsBetween(start, end));
                counter.add(fixtures, matching);
                found.add(ranges, fixtures.matches, matching);
            }
        }
        return { since, found: counter.tally(), all: past.tally(), latest: (count) => found.latest(count) };
    }

    private matchesOf(periods: Period[]): PastMatches {
        if (!this.latest?.isOf(periods)) this.latest = new PastMatches(this.context, periods);
        return this.latest;
    }
}
