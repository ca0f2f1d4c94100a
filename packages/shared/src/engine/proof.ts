import { modeOf, satisfies, type Criterion, type Subject } from '../filters';
import { findMeasure } from '../measures';
import type { Clubs } from './clubs';
import { evaluateOne } from './evaluator';
import type { Fixture } from './fixtures';
import type { ExaminedMatch } from './matchValueReader';
import { proveTable } from './table';
import type { CriterionProof, CriterionVerdict, PartProof, PartVerdict, Proof, ProofRow, Verdict } from './types';
import { countUnresolved } from './unresolved';

function judge(clubs: Clubs, fixture: Fixture, criterion: Criterion, now: number, examined: ExaminedMatch[] = []): PartVerdict {
    const mode = modeOf(criterion);
    const value = evaluateOne(criterion, clubs, fixture, examined);
    const skipped = examined.filter((examinedMatch) => examinedMatch.value === null).length;
    return {
        passed: value !== null && satisfies(value, criterion.comparator, criterion.threshold),
        subject: criterion.subject as 'home',
        missing: value === null ? 'tooFewMatches' : null,
        unresolvedInStreak: 0,
        value,
        available: mode === 'table' ? Number(value !== null) : examined.length - skipped,
        skipped,
        fillsWindow: mode === 'streak' && value === criterion.window,
        unresolved: mode === 'table' ? 0 : countUnresolved(clubs, fixture, criterion, examined[0], now),
    };
}

function isMet({ value, score }: ExaminedMatch, criterion: Criterion): boolean {
    const mode = modeOf(criterion);
    if (value === null) return false;
    if (mode === 'count' || mode === 'streak') return score === 1;
    return satisfies(mode === 'sum' ? value * criterion.window : value, criterion.comparator, criterion.threshold);
}

function rowsOf(examined: ExaminedMatch[], criterion: Criterion): ProofRow[] {
    const streakEnd = modeOf(criterion) === 'streak' ? examined.findIndex(({ value }) => value === 0) : -1;
    return examined.map((examinedMatch, position) => {
        const { id, kickoff, timeKnown, leagueId, leagueName, home, away, homeGoals, awayGoals } = examinedMatch.league.summary(
            examinedMatch.side >> 1
        );
        const atHome = examinedMatch.side % 2 === 0;
        return {
            match: examinedMatch.league.summary(examinedMatch.side >> 1),
            figures: [],
            matchId: id,
            kickoff,
            timeKnown,
            opponent: atHome ? away : home,
            leagueId,
            competition: leagueName,
            venue: atHome ? 'home' : 'away',
            goalsFor: atHome ? homeGoals : awayGoals,
            goalsAgainst: atHome ? awayGoals : homeGoals,
            value: examinedMatch.value,
            met: isMet(examinedMatch, criterion) && (streakEnd < 0 || position < streakEnd),
            endedStreak: position === streakEnd,
        };
    });
}

function prove(clubs: Clubs, fixture: Fixture, criterion: Criterion, now: number): PartProof {
    const examined: ExaminedMatch[] = [];
    const verdict = judge(clubs, fixture, criterion, now, examined);
    const measure = findMeasure(criterion.measureKey);
    return {
        ...verdict,
        name: fixture.summary[criterion.subject as 'home'],
        calculation: null,
        unresolvedMatches: [],
        rows: rowsOf(examined, criterion),
        table: measure?.kind === 'table' ? proveTable(clubs, fixture, criterion.subject as 'home', measure) : null,
    };
}

function conclude<Detail extends CriterionVerdict>(
    fixture: Fixture,
    criteria: readonly Criterion[],
    detail: (criterion: Criterion) => Detail
): Verdict<Detail> {
    const details = criteria.map(detail);
    return {
        match: fixture.summary,
        passed: details.every(({ passed }) => passed),
        criteria: details,
        unresolved: Math.max(0, ...details.map(({ parts }) => parts[0].unresolved)),
    };
}

export function verdictOn(clubs: Clubs, fixture: Fixture, criteria: readonly Criterion[], now: number): Verdict {
    return conclude(fixture, criteria, (criterion) => whole(judge(clubs, fixture, criterion, now)));
}

export function proofOf(clubs: Clubs, fixture: Fixture, criteria: readonly Criterion[], now: number): Proof {
    return conclude(fixture, criteria, (criterion): CriterionProof => ({
        ...whole(prove(clubs, fixture, criterion, now)),
        calculation: null,
    }));
}

const whole = <Part extends PartVerdict>(part: Part): CriterionVerdict<Part> => ({
    ...part,
    passed: part.passed === true,
    parts: [part],
});
