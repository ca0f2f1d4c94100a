import { changeCriterion, newCriterion, type Criterion } from '../../filters';
import { DAY } from '../../football';
import { buildIndex, type MatchSketch } from '../../testing';

export const NOW = Date.parse('2027-01-06T12:00Z');
export const HOME_WINS = newCriterion();

export const query = (...criteria: Criterion[]) => ({ criteria, daysAhead: 3, leagueIds: [] });
export const fixture = (home: string, more?: Partial<MatchSketch>): MatchSketch => ({
    id: home,
    home,
    away: 'Guests',
    kickoff: NOW + DAY,
    ...more,
});

/** A home match a week, newest first: won, drawn, lost, or of unknown score. */
export function form(home: string, results: string): MatchSketch[] {
    const scores = { W: [2, 0], D: [1, 1], L: [0, 1], '?': [null, null] } as const;
    return [...results].map((result, weeks) => ({
        home,
        away: `Rival ${weeks + 1}`,
        kickoff: NOW - (weeks + 1) * 7 * DAY,
        score: scores[result as keyof typeof scores],
    }));
}

export const withForms = (forms: Record<string, string>) =>
    buildIndex({ matches: Object.entries(forms).flatMap(([team, results]) => [...form(team, results), fixture(team)]) });

export const criterionWith = (change: Partial<Criterion>): Criterion => changeCriterion(HOME_WINS, change);
