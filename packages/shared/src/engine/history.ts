import { modeOf, type Criterion } from '../filters';
import type { StoredLeague } from '../football';
import { roundedQuotient, TEAM_FIGURES, type MatchMeasure } from '../measures';
import type { Fixture } from './fixtures';

/** One match that a criterion looked at. */
export interface Reading {
    league: StoredLeague;
    side: number;
    value: number | null;
    /** Whether it added to the count or the streak. */
    counted: boolean;
}

/** Gives a criterion's value for a fixture, or `null` with too few matches, and lists what it looked at if asked to. */
export type HistoryReader = (fixture: Fixture, readings?: Reading[]) => number | null;

/** The values that a count or a streak counts. */
function countedRange(criterion: Criterion): [least: number, most: number] {
    const { perMatchComparator = 'eq', perMatchValue = 1 } = modeOf(criterion) === 'count' ? criterion : {};
    return [perMatchComparator === 'lte' ? -Infinity : perMatchValue, perMatchComparator === 'gte' ? Infinity : perMatchValue];
}

/**
 * The one walk through a team's history, behind both verdicts and proofs.
 * It runs for every fixture on every edit, in an interpreter, so it allocates nothing and decides all it can beforehand.
 */
export function historyReader(criterion: Criterion, { needs, formula }: MatchMeasure): HistoryReader {
    const { subject, venue, window } = criterion;
    const mode = modeOf(criterion);
    const adds = mode === 'sum' || mode === 'avg';
    const [least, most] = countedRange(criterion);
    // A figure's position says which column holds it and, by being odd, that it is the opponent's.
    const [a, b = a, c = a, d = a] = needs.map((figure) => TEAM_FIGURES.indexOf(figure));
    const needsFour = needs.length > 2;

    return (fixture, readings) => {
        let total = 0;
        let wanted = window;
        let allowed = 2 * window;
        let unbroken = true;

        for (let spell = fixture[subject][venue]; spell; spell = spell.older) {
            const { league, to } = spell;
            const { histories, kickoffs, figures } = league;
            let at = spell.from;
            while (at < to && kickoffs[histories[at] >> 1] >= fixture.kickoff) at++;

            for (; at < to; at++) {
                const side = histories[at];
                const first = figures[a >> 1][side ^ (a & 1)];
                const second = figures[b >> 1][side ^ (b & 1)];
                const third = needsFour ? figures[c >> 1][side ^ (c & 1)] : 0;
                const fourth = needsFour ? figures[d >> 1][side ^ (d & 1)] : 0;
                const read = (first | second | third | fourth) < 0 ? null : formula(first, second, third, fourth);

                if (read === null) {
                    readings?.push({ league, side, value: null, counted: false });
                } else {
                    const value = +read;
                    const counted: boolean = unbroken && value >= least && value <= most;
                    if (adds) total += value;
                    else if (counted) total++;
                    else if (mode === 'streak') unbroken = false;
                    readings?.push({ league, side, value, counted });
                    if (--wanted === 0) return mode === 'avg' ? roundedQuotient(total, window) : total;
                }
                if (--allowed === 0) return null;
            }
        }
        return null;
    };
}
