import { MAX_DAYS_BACK, modeOf, type FilterQuery } from '../filters';
import { DAY } from '../football';
import type { DayContext } from './context';
import { Evaluation } from './evaluation';
import { listFixtures, periodOf, type Period } from './fixtureColumns';
import { FoundMatches } from './foundMatches';
import { OutcomeCounter } from './outcomeTally';
import { partsOf } from './parts';
import { positionsBetween } from './positions';
import type { LookBackSteps } from './types';
import { isChosenBy } from './upcomingFixtures';

/** How much a step does, where reading one team's matches for one match is 1. That takes a few milliseconds on Hermes. */
const WORK_PER_STEP = 8000;
/** What listing and tallying a match takes, and what computing its day's table does. */
const BASIC_WORK = 2;
const TABLE_WORK = 80;

function matchesPerStep({ criteria }: FilterQuery): number {
    const readsTable = criteria.some((criterion) => modeOf(criterion) === 'table');
    return WORK_PER_STEP / (BASIC_WORK + criteria.flatMap(partsOf).length + (readsTable ? TABLE_WORK : 0));
}

/** A step takes whole leagues, so that each league's past tables are computed once. */
function inSteps(periods: Period[], size: number): Period[][] {
    const steps: Period[][] = [];
    let room = 0;
    for (const period of periods) {
        const count = period.to - period.from;
        if (count > room) steps.push([]);
        room = (count > room ? size : room) - count;
        steps[steps.length - 1].push(period);
    }
    return steps;
}

/** Judges each finished match of the last days on what had kicked off before it. */
export function* lookBack(context: DayContext, query: FilterQuery, days: number, now: number): LookBackSteps {
    const since = now - Math.min(days, MAX_DAYS_BACK) * DAY;
    const periods = context.leagues.filter(isChosenBy(query)).map((league) => periodOf(league, since, now));
    const steps = inSteps(
        periods.filter(({ from, to }) => to > from),
        matchesPerStep(query)
    );
    const counter = new OutcomeCounter();
    const found = new FoundMatches();

    for (let step = 0; step < steps.length; step++) {
        yield step / steps.length;
        const fixtures = listFixtures(context, steps[step], (status) => status === 'finished', true);
        const candidates = positionsBetween(0, fixtures.matches.length);
        const matching = new Evaluation(fixtures).matching(query.criteria, candidates);
        counter.add(fixtures, matching);
        found.add(fixtures, matching);
    }
    return {
        since,
        found: counter.tallyOf('found'),
        all: counter.tallyOf('all'),
        latest: (count) => found.latest(count),
    };
}
