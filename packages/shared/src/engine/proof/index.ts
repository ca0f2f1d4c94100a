import { isValidCriterion, joinsTwoTeams, satisfies, type Criterion, type FixtureSide } from '../../filters';
import type { MatchSummary } from '../../football';
import { findMeasure } from '../../measures';
import type { DayContext } from '../context';
import { Evaluation } from '../evaluation';
import { columnsOfOne, type Fixture } from '../fixtureColumns';
import { FAMILIES } from '../histories';
import { partsOf, type Part } from '../parts';
import type { Calculation, CriterionProof, CriterionVerdict, Operand, PartVerdict, Proof, Verdict } from '../types';
import { JOINS } from '../values/twoTeams';
import { matchFindings } from './matchFindings';
import { tableFindings } from './tableFindings';
import { NOTHING_READ, type PartFindings, type Question } from './types';

const ONLY = Int32Array.of(0);

const onlyValue = (values: Float64Array): number | null => (Number.isNaN(values[0]) ? null : values[0]);

interface JudgedCriterion {
    verdict: CriterionVerdict;
    findings: PartFindings[];
}

function findingsOf(question: Question, part: Part, value: number | null): PartFindings {
    const measure = findMeasure(part.criterion.measureKey);
    if (!measure || !isValidCriterion(part.criterion)) return { ...NOTHING_READ, missing: 'invalidCriterion' };
    return measure.kind === 'table'
        ? tableFindings(question, part.subject as FixtureSide, measure, value)
        : matchFindings(question, part, measure, value);
}

/** The values and the verdict come from the evaluation that runs filters. The findings only explain them. */
function judge(question: Question, criterion: Criterion): JudgedCriterion {
    const { evaluation } = question;
    const { subject, comparator, threshold } = criterion;
    const parts = partsOf(criterion);
    const values = evaluation.partValuesOf(criterion, ONLY).map(onlyValue);
    const findings = parts.map((part, position) => findingsOf(question, part, values[position]));

    function verdictOn(part: Part, position: number): PartVerdict {
        const { missing, available, skipped, fillsWindow, unresolvedInStreak, unresolvedMatches } = findings[position];
        const value = values[position];
        const passed = joinsTwoTeams(subject) ? null : value !== null && satisfies(value, comparator, threshold);
        return {
            subject: part.subject,
            value,
            missing,
            passed,
            available,
            skipped,
            fillsWindow,
            unresolved: unresolvedMatches.length,
            unresolvedInStreak,
        };
    }

    const passed = evaluation.matching([criterion], ONLY).length > 0;
    return { verdict: { passed, value: onlyValue(evaluation.valuesOf(criterion, ONLY)), parts: parts.map(verdictOn) }, findings };
}

function joinOf({ subject }: Criterion, { value, parts }: CriterionVerdict): Calculation | null {
    if (!joinsTwoTeams(subject) || value === null) return null;
    const { left, operator, right } = JOINS[subject];
    const operandOf = (side: FixtureSide): Operand => ({ name: `${side}Value`, value: parts[side === 'home' ? 0 : 1].value! });
    return { left: operandOf(left), operator, right: operandOf(right), result: value };
}

function prove(fixture: Fixture, criterion: Criterion, { verdict, findings }: JudgedCriterion): CriterionProof {
    return {
        ...verdict,
        calculation: joinOf(criterion, verdict),
        parts: verdict.parts.map((part, position) => ({
            ...part,
            ...findings[position].evidence(),
            name: FAMILIES[part.subject].nameOf(fixture),
            unresolvedMatches: findings[position].unresolvedMatches,
        })),
    };
}

/** A match of any league, whatever its status. */
export interface FoundMatch extends Fixture {
    summary: MatchSummary;
}

function conclude<Detail extends CriterionVerdict>(
    context: DayContext,
    fixture: FoundMatch,
    criteria: readonly Criterion[],
    now: number,
    detailOf: (judged: JudgedCriterion, position: number) => Detail
): Verdict<Detail> {
    const evaluation = new Evaluation(columnsOfOne(context, fixture));
    const judged = criteria.map((criterion) => judge({ fixture, evaluation, now }, criterion));
    const unresolved = judged.flatMap(({ findings }) => findings).flatMap(({ unresolvedMatches }) => unresolvedMatches);
    return {
        match: fixture.summary,
        passed: evaluation.matching(criteria, ONLY).length > 0,
        criteria: judged.map(detailOf),
        unresolved: new Set(unresolved.map(({ id }) => id)).size,
    };
}

export function verdictOn(context: DayContext, fixture: FoundMatch, criteria: readonly Criterion[], now: number): Verdict {
    return conclude(context, fixture, criteria, now, ({ verdict }) => verdict);
}

export function proofOf(context: DayContext, fixture: FoundMatch, criteria: readonly Criterion[], now: number): Proof {
    return conclude(context, fixture, criteria, now, (judged, position) => prove(fixture, criteria[position], judged));
}
