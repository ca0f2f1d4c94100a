import {
    findMeasure,
    hasMatchCondition,
    modeOf,
    valueUnitOf,
    type Calculation,
    type Criterion,
    type CriterionProof,
    type Operand,
} from '@football-filter/shared';
import { isCountOfMatches } from '@/components/runs/useValueWording';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';
import { matchValueText, type PartProps, type ProofWords } from './proofWords';

/** A longer sum is no longer checked by eye, so only its total is given. */
const MOST_TERMS = 20;

const FORMS: Record<Calculation['operator'], (left: string, right: string) => string> = {
    plus: (left, right) => `${left} + ${right}`,
    minus: (left, right) => `${left} − ${right}`,
    over: (left, right) => `${left} ÷ ${right}`,
    percentOf: (left, right) => `${left} ÷ ${right}`,
    meanWith: (left, right) => `(${left} + ${right}) ÷\u00a02`,
};

/** "17 (the leader's points) − 13 (points) = 4". */
function equation({ left, operator, right }: Calculation, operand: (operand: Operand) => string, result: string): string {
    const second = right.value < 0 ? `[${operand(right)}]` : operand(right);
    return `${FORMS[operator](operand(left), second)} =\u00a0${result}`;
}

/** "5.40 (Avon) + 5.80 (Brent) = 11.20": how the two teams' values join. */
export function joiningText(criterion: Criterion, { calculation, parts }: CriterionProof, { values }: ProofWords): string | null {
    if (!calculation) return null;
    const operand = ({ name, value }: Operand): string =>
        `${values.number(criterion, value)}\u00a0(${parts[name === 'homeValue' ? 0 : 1].name})`;
    return equation(calculation, operand, values.number(criterion, calculation.result));
}

/** "Total goals ≥ 3: 4 of 5 matches". */
function countText({ criterion, part, words: { t, formats, wording } }: PartProps): string {
    const { measureKey, perMatchComparator = 'eq', perMatchValue = 1 } = criterion;
    const name = wording.measureName(measureKey);
    const hasCondition = hasMatchCondition(criterion) && !findMeasure(measureKey)?.yesNo;
    const measure = hasCondition ? `${name} ${COMPARATOR_SIGNS[perMatchComparator]}\u00a0${formats.number(perMatchValue)}` : name;
    return t('proof.working.count', { measure, value: part.calculation?.left.value ?? part.value, count: part.available });
}

/** The arithmetic behind a value, in a line that can be checked against the rows below it. */
export function calculationText(props: PartProps): string | null {
    const { criterion, part, words } = props;
    const { t, formats, wording, values } = words;
    const { value, calculation, rows } = part;
    if (value === null) return null;

    const mode = modeOf(criterion);
    const measure = wording.measureName(criterion.measureKey);
    const result = values.part(criterion, part);
    if (mode === 'streak') return t('proof.working.streak', { measure, count: value });
    if (isCountOfMatches(criterion)) return countText(props);
    if (mode === 'share' || valueUnitOf(criterion) === 'fraction') return `${countText(props)} =\u00a0${result}`;

    const named = ({ name, value: amount }: Operand): string => `${formats.number(amount)}\u00a0(${t(`proof.operands.${name}`)})`;
    const terms = rows.flatMap((row) => row.value ?? []);
    if (mode === 'table' || terms.length === 1 || terms.length > MOST_TERMS) {
        return t('proof.working.equation', { measure, equation: calculation ? equation(calculation, named, result) : result });
    }

    const amount = (term: number): string => matchValueText(criterion, words, term);
    const sum = terms
        .map((term, at) => (at === 0 ? amount(term) : `${term < 0 ? '−' : '+'}\u00a0${amount(Math.abs(term))}`))
        .join(' ');
    const steps = calculation
        ? [`(${sum}) ÷\u00a0${terms.length}`, `${amount(calculation.left.value)}\u00a0÷\u00a0${terms.length}`, result]
        : [sum, result];
    return t('proof.working.equation', { measure, equation: steps.join(' =\u00a0') });
}
