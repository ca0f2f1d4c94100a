import { countsMatches, modeOf, validateCriterion, type Measure } from '@football-filter/shared';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common';
import { draftActions, type DraftCard, type DraftEdit, type NumberField } from '@/state/builder/draft';
import { perMatchSteps, thresholdSteps, WINDOW_STEPS } from '@/state/builder/steps';
import { ComparisonField } from './ComparisonField';
import { CriterionChoice } from './CriterionChoice';
import { Field, FieldRow } from './Field';
import { ProblemNote } from './ProblemNote';
import { Stepper, type StepperProps } from './Stepper';

const { conditionReset, numberEntered } = draftActions;

interface CriterionControlsProps {
    card: DraftCard;
    measure: Measure;
    edit: Dispatch<DraftEdit>;
}

/** What follows the measure in the sentence, in the sentence's order. Whatever the measure ignores is left out. */
export function CriterionControls({ card: { criterion, typed }, measure, edit }: CriterionControlsProps): ReactElement {
    const { t } = useTranslation();
    const mode = modeOf(criterion);
    const problems = validateCriterion(criterion);

    const entry = (field: NumberField): Pick<StepperProps, 'value' | 'invalid' | 'onChange'> => ({
        value: typed[field] ?? criterion[field] ?? '',
        invalid: field in problems,
        onChange: (text) => edit(numberEntered({ field, text })),
    });
    const entries = { perMatch: entry('perMatchValue'), threshold: entry('threshold'), window: entry('window') };

    return (
        <>
            {measure.kind === 'perMatch' && (
                <CriterionChoice field="aggregation" value={criterion.aggregation} label={t('builder.aggregation')} edit={edit} />
            )}

            {/* Only a link or a stored filter can bring these two, and no control on the card could mend them. */}
            {problems.perMatchValue === 'conditionMissing' || problems.perMatchValue === 'yesNoCondition' ? (
                <>
                    <ProblemNote problem={problems.perMatchValue} />
                    <ActionButton mode="outlined" label={t('builder.resetCondition')} onPress={() => edit(conditionReset())} />
                </>
            ) : (
                mode === 'count' &&
                !measure.yesNo && (
                    <ComparisonField
                        label={t('builder.perMatch')}
                        field="perMatchComparator"
                        value={criterion.perMatchComparator ?? 'gte'}
                        problem={problems.perMatchValue}
                        edit={edit}
                    >
                        <Stepper {...entries.perMatch} label={t('builder.perMatch')} steps={perMatchSteps(measure)} />
                    </ComparisonField>
                )
            )}

            <ComparisonField
                label={t(`builder.thresholds.${mode}`)}
                field="comparator"
                value={criterion.comparator}
                problem={problems.threshold}
                window={criterion.window}
                edit={edit}
            >
                <Stepper
                    {...entries.threshold}
                    label={t(`builder.thresholds.${mode}`)}
                    steps={thresholdSteps(criterion, measure)}
                    whole={countsMatches(criterion)}
                />
            </ComparisonField>

            {mode !== 'table' && (
                <FieldRow problem={problems.window}>
                    <Field label={t('builder.window')}>
                        <Stepper {...entries.window} label={t('builder.window')} steps={WINDOW_STEPS} whole />
                    </Field>
                    <Field label={t('builder.venue')}>
                        <CriterionChoice field="venue" value={criterion.venue} label={t('builder.venue')} edit={edit} />
                    </Field>
                </FieldRow>
            )}
        </>
    );
}
