import { MAX_DAYS_BACK, type FilterQuery } from '../filters';
import { DAY } from '../football';
import type { DayContext } from './context';
import { Evaluation } from './evaluation';
import { listFixtures, periodOf, type Period } from './fixtureColumns';
import { FoundMatches } from './foundMatches';
import { OutcomeCounter } from './outcomeTally';
import { positionsBetween } from './positions';
import type { LookBackSteps } from './types';
import { isChosenBy } from './upcomingFixtures';

/** About how many matches a step judges. It takes whole leagues, so that each league's past tables are computed once. */
const MATCHES_PER_STEP = 800;

function inSteps(periods: Period[]): Period[][] {
    const steps: Period[][] = [];
    let room = 0;
    for (const period of periods) {
        if (room <= 0) steps.push([]);
        room = (room <= 0 ? MATCHES_PER_STEP : room) - (period.to - period.from);
        steps[steps.length - 1].push(period);
    }
    return steps;
}

/** Judges each finished match of the last days on what had kicked off before it. */
export function* lookBack(context: DayContext, query: FilterQuery, days: number, now: number): LookBackSteps {
    const since = now - Math.min(days, MAX_DAYS_BACK) * DAY;
    const periods = context.leagues.filter(isChosenBy(query)).map((league) => periodOf(league, since, now));
    const steps = inSteps(periods.filter(({ from, to }) => to > from));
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
        get matches() {
            return found.latest(Infinity);
        },
    };
}
