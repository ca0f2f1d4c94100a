import { modeOf, type Criterion } from '../filters';
import { figureSetOf } from '../football';
import { HISTORY_LISTS, LISTS_PER_TEAM } from '../football/layout';
import { roundedQuotient } from '../measures';
import type { Spell } from './clubs';
import type { Lineup, Positions } from './lineup';
import { newScoreTable, UNCERTAIN } from './scoreTable';
import { NO_DATA, type Scorer } from './scoring';

/** The rule behind results, verdicts and proofs alike: the total of the newest `window` matches with data, or `NaN`. */
function walk(history: Spell | null, window: number, isStreak: boolean, scoreOf: Scorer['scoreOf']): number {
    let total = 0;
    let usable = 0;
    let allowed = 2 * window;
    for (let spell = history; spell; spell = spell.older) {
        for (let at = spell.from; at < spell.to && allowed > 0; at++, allowed--) {
            const score = scoreOf(spell.league, spell.league.histories[at]);
            if (score === NO_DATA) continue;
            // A streak grows only while every match so far has added to it.
            if (!isStreak || total === usable) total += score;
            if (++usable === window) return total;
        }
    }
    return NaN;
}

type TotalAt = (position: number) => number;

function byWalking(criterion: Criterion, { clubs, fixtures }: Lineup, scoreOf: Scorer['scoreOf']): TotalAt {
    const { subject, venue, window } = criterion;
    const isStreak = modeOf(criterion) === 'streak';
    return (position) => {
        const { league, match } = fixtures[position];
        return walk(clubs.historyOf(league, league[subject][match], venue, league.kickoffs[match]), window, isStreak, scoreOf);
    };
}

/**
 * Most teams have a plain history with no gaps, and then the walk comes down to adding up scores that earlier walks found.
 * That is three times as quick in an interpreter. Wherever there is any doubt, it walks.
 */
function byShortcut(criterion: Criterion, lineup: Lineup, scorer: Scorer): TotalAt {
    const { scoreOf, sum } = newScoreTable(scorer);
    const walkAt = byWalking(criterion, lineup, scoreOf);
    if (modeOf(criterion) === 'streak') return walkAt;

    const { window } = criterion;
    const { fixtures } = lineup;
    const teams = lineup.plainTeams[criterion.subject];
    const venueList = HISTORY_LISTS[criterion.venue];
    const needed = figureSetOf(scorer.needs);
    return (position) => {
        const team = teams[position];
        if (team < 0) return walkAt(position);

        const { league } = fixtures[position];
        const list = team * LISTS_PER_TEAM + venueList;
        const from = league.historyStarts[list];
        if (from + window > league.historyStarts[list + 1]) return NaN;

        const total = sum(league, from, from + window);
        if (total < UNCERTAIN) return total;
        return league.hasFigures(needed) ? walkAt(position) : NaN;
    };
}

/** Writes the criterion's value at each position, or `NaN` where there are too few matches. */
export function readHistories(
    criterion: Criterion,
    scorer: Scorer,
    lineup: Lineup,
    positions: Positions,
    values: Float64Array
): void {
    const totalAt = scorer.listing ? byWalking(criterion, lineup, scorer.scoreOf) : byShortcut(criterion, lineup, scorer);
    const isAverage = modeOf(criterion) === 'avg';
    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        const total = totalAt(position);
        values[position] = isAverage ? roundedQuotient(total, criterion.window) : total;
    }
}
