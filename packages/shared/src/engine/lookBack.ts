import { MAX_DAYS_BACK, type FilterQuery } from '../filters';
import { DAY, type MatchSummary } from '../football';
import type { DayContext } from './context';
import { Evaluation } from './evaluation';
import {
    allPositions,
    forEachRange,
    listFixtures,
    periodOf,
    type FixtureColumns,
    type Period,
    type Positions,
} from './fixtureColumns';
import { OutcomeCounter, outcomeScorers } from './outcomeTally';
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

function addNewestFirst(found: MatchSummary[], fixtures: FixtureColumns, positions: Positions): void {
    const { matches } = fixtures;
    forEachRange(fixtures, positions, ({ league, end }, first) => {
        let next = first;
        while (positions[next] < end) next++;
        const summaryOf = league.summarizer(matches[positions[first]], matches[positions[next - 1]] + 1);
        for (let at = next - 1; at >= first; at--) found.push(summaryOf(matches[positions[at]]));
        return next;
    });
}

/** Judges each finished match of the last days on what had kicked off before it. */
export function* lookBack(context: DayContext, query: FilterQuery, days: number, now: number): LookBackSteps {
    const since = now - Math.min(days, MAX_DAYS_BACK) * DAY;
    const periods = context.leagues.filter(isChosenBy(query)).map((league) => periodOf(league, since, now));
    const steps = inSteps(periods.filter(({ from, to }) => to > from));
    const scorers = outcomeScorers();
    const [all, found] = [new OutcomeCounter(scorers), new OutcomeCounter(scorers)];
    const matches: MatchSummary[] = [];

    for (let step = 0; step < steps.length; step++) {
        yield step / steps.length;
        const fixtures = listFixtures(context, steps[step], (status) => status === 'finished', true);
        const candidates = allPositions(fixtures);
        const matching = new Evaluation(fixtures).matching(query.criteria, candidates);
        all.add(fixtures, candidates);
        found.add(fixtures, matching);
        addNewestFirst(matches, fixtures, matching);
    }
    return { since, matches, found: found.tally(), all: all.tally() };
}
