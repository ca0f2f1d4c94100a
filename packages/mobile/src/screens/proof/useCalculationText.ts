import { findMeasure, modeOf, type Criterion, type CriterionProof, type TableProof } from '@football-filter/shared';
import { useTranslation } from 'react-i18next';
import { isCountOfMatches, useValueWording } from '@/components/runs/useValueWording';
import { useFormats } from '@/hooks/useFormats';
import { COMPARATOR_SIGNS, useCriterionWording } from '@/i18n/describeCriterion';

type Operation = [left: number, operator: string, right: number];

/** How a table measure is worked out from the rows shown. The others are read straight off the team's row. */
function tableOperation(measureKey: string, { row, comparedTo, teamCount }: TableProof): Operation | undefined {
    const other = comparedTo?.row ?? row;
    const operations: Partial<Record<string, Operation>> = {
        tablePositionFromBottom: [teamCount + 1, '−', row.position],
        tablePointsPerMatch: [row.points, '÷', row.played],
        tableGoalDifferencePerMatch: [row.goalDiff, '÷', row.played],
        tablePointsBehindLeader: [other.points, '−', row.points],
        tablePointsAboveLast: [row.points, '−', other.points],
        tablePlacesAboveOpponent: [other.position, '−', row.position],
        tablePointsGapToOpponent: [Math.max(row.points, other.points), '−', Math.min(row.points, other.points)],
    };
    return operations[measureKey];
}

/** The arithmetic behind a value, in a line that can be checked against the rows below it. */
export function useCalculationText(criterion: Criterion, evidence: CriterionProof): string | null {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const { number } = useFormats();
    const values = useValueWording();
    const { value, rows, table } = evidence;
    if (value === null) return null;

    const { measureKey, window, perMatchComparator = 'eq', perMatchValue = 1 } = criterion;
    const mode = modeOf(criterion);
    const result = values.value(criterion, evidence);
    const measure = wording.measureName(measureKey);

    if (table) {
        const operation = tableOperation(measureKey, table);
        if (!operation) return null;
        const [left, operator, right] = operation;
        const operand = right < 0 ? `(${number(right)})` : number(right);
        return `${number(left)} ${operator} ${operand} = ${result}`;
    }
    if (mode === 'streak') return t('proof.working.streak', { measure, count: value });
    if (isCountOfMatches(criterion)) {
        const condition = ` ${COMPARATOR_SIGNS[perMatchComparator]}\u00a0${number(perMatchValue)}`;
        const counted = findMeasure(measureKey)?.yesNo ? measure : measure + condition;
        return t('proof.working.count', { measure: counted, value, count: window });
    }

    const terms = rows.flatMap((row) => row.value ?? []);
    const sum = terms
        .map((term, at) => (at === 0 ? number(term) : `${term < 0 ? '−' : '+'}\u00a0${number(Math.abs(term))}`))
        .join(' ');
    const total = number(terms.reduce((soFar, term) => soFar + term, 0));
    const steps = mode === 'sum' ? [sum, result] : [`(${sum}) ÷\u00a0${window}`, `${total}\u00a0÷\u00a0${window}`, result];
    return t('proof.working.equation', { measure, equation: window === 1 ? result : steps.join(' =\u00a0') });
}
