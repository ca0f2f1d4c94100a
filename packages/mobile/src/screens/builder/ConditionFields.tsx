import {
    hasMatchCondition,
    joinsTwoTeams,
    modeOf,
    toShownNumber,
    valueUnitOf,
    type Criterion,
    type CriterionProblems,
    type Measure,
} from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useCallback, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common';
import { isPercentage } from '@/i18n/measureUnits';
import { draftActions, type DraftEdit } from '@/state/builder/draft';
import { perMatchSteps, thresholdSteps } from '@/state/builder/steps';
import { AggregationChoice, ComparatorChoice, type ChangeCriterion } from './choices';
import { FieldRow } from './Field';
import { ProblemNote } from './ProblemNote';
import { Stepper } from './Stepper';

interface ConditionFieldsProps {
    criterion: Criterion;
    measure: Measure;
    problems: CriterionProblems;
    change: ChangeCriterion;
    edit: Dispatch<DraftEdit>;
}

/** Says what the number is of, and how the two teams' numbers are joined. */
function thresholdLabel(t: TFunction, criterion: Criterion): string {
    const { subject } = criterion;
    const label = t(`builder.thresholds.${valueUnitOf(criterion) === 'fraction' ? 'share' : modeOf(criterion)}`);
    return joinsTwoTeams(subject) ? t(`builder.joinedThresholds.${subject}`, { label }) : label;
}

/** How the matches are combined, and what that must come to. Whatever the measure ignores is left out. */
export function ConditionFields({ criterion, measure, problems, change, edit }: ConditionFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { measureKey, aggregation, comparator, threshold, perMatchComparator = 'gte', perMatchValue = NaN } = criterion;
    const label = thresholdLabel(t, criterion);
    const conditionProblem = problems.perMatchValue;
    const typeThreshold = useCallback((shown: number) => edit(draftActions.thresholdTyped(shown)), [edit]);
    const typeMatchValue = useCallback((value: number) => change({ perMatchValue: value }), [change]);

    return (
        <>
            {measure.kind === 'perMatch' && <AggregationChoice measureKey={measureKey} value={aggregation} change={change} />}

            {/* Only a link or a stored filter can bring these two, and no control on the card could mend them. */}
            {conditionProblem?.code === 'conditionMissing' || conditionProblem?.code === 'yesNoCondition' ? (
                <>
                    <ProblemNote problem={conditionProblem} />
                    <ActionButton
                        mode="outlined"
                        label={t('builder.resetCondition')}
                        onPress={() => edit(draftActions.conditionReset())}
                    />
                </>
            ) : (
                hasMatchCondition(criterion) &&
                !measure.yesNo && (
                    <FieldRow label={t('builder.perMatch')} problem={conditionProblem}>
                        <ComparatorChoice
                            field="perMatchComparator"
                            label={t('builder.perMatch')}
                            value={perMatchComparator}
                            change={change}
                        />
                        <Stepper
                            {...perMatchSteps(criterion, measure)}
                            label={t('builder.perMatch')}
                            value={perMatchValue}
                            unit={measure.kind === 'perMatch' && measure.percent ? '%' : undefined}
                            invalid={!!conditionProblem}
                            onChange={typeMatchValue}
                        />
                    </FieldRow>
                )
            )}

            <FieldRow label={label} problem={problems.threshold}>
                <ComparatorChoice field="comparator" label={label} value={comparator} change={change} />
                <Stepper
                    {...thresholdSteps(criterion, measure)}
                    label={label}
                    value={toShownNumber(criterion, threshold)}
                    unit={isPercentage(criterion) ? '%' : undefined}
                    invalid={!!problems.threshold}
                    onChange={typeThreshold}
                />
            </FieldRow>
        </>
    );
}
