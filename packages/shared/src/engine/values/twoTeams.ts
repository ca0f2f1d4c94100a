import { joinsTwoTeams, type Criterion, type JoinedSubject, type FixtureSide, type TwoTeamSubject } from '../../filters';
import { roundedQuotient } from '../../measures';

// How two teams' values become the one number that is compared. No value is `NaN`.

export interface Join {
    left: FixtureSide;
    operator: keyof typeof OPERATIONS;
    right: FixtureSide;
}

/** Values have at most two decimals, so their sum, in hundredths, is within a hair of a whole number. */
function plus(left: number, right: number): number {
    const hundredths = 100 * (left + right);
    return hundredths >= 0 ? ((hundredths + 0.5) | 0) / 100 : hundredths < 0 ? ((hundredths - 0.5) | 0) / 100 : hundredths;
}

const OPERATIONS = {
    plus,
    minus: (left: number, right: number): number => plus(left, -right),
    meanWith: (left: number, right: number): number => roundedQuotient(Math.round(100 * (left + right)), 200),
};

export const JOINS: Record<JoinedSubject, Join> = {
    combined: { left: 'home', operator: 'plus', right: 'away' },
    mean: { left: 'home', operator: 'meanWith', right: 'away' },
    homeLead: { left: 'home', operator: 'minus', right: 'away' },
    awayLead: { left: 'away', operator: 'minus', right: 'home' },
};

/** Both teams pass if the one that does worse does, and either if the one that does better. No value is the worst. */
function deciderOf(subject: 'both' | 'either', { comparator, threshold }: Criterion): (one: number, other: number) => number {
    const isBetter = {
        gte: (one: number, other: number): boolean => one > other,
        lte: (one: number, other: number): boolean => one < other,
        eq: (one: number, other: number): boolean => Math.abs(one - threshold) < Math.abs(other - threshold),
    }[comparator];
    if (subject === 'both') return (one, other) => (other !== other || isBetter(one, other) ? other : one);
    return (one, other) => (other !== other || isBetter(one, other) ? one : other);
}

export function joinerOf(subject: TwoTeamSubject, criterion: Criterion): (home: number, away: number) => number {
    if (!joinsTwoTeams(subject)) return deciderOf(subject, criterion);
    const { left, operator } = JOINS[subject];
    const operation = OPERATIONS[operator];
    return left === 'home' ? operation : (home, away) => operation(away, home);
}
