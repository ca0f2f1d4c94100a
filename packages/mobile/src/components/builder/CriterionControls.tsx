import { AGGREGATIONS, countsMatches, modeOf, validateCriterion, VENUES, type Measure } from '@football-filter/shared';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { draftActions, type DraftCard, type DraftEdit, type NumberField } from '@/state/builder/draft';
import { perMatchSteps, thresholdSteps, WINDOW_STEPS } from '@/state/builder/steps';
import { ActionButton, Segments } from '../common';
import { ComparisonField } from './ComparisonField';
import { Field, FieldRow } from './Field';
import { ProblemNote } from './ProblemNote';
import { Stepper, type StepperProps } from './Stepper';

const { aggregationChosen, conditionReset, numberEntered, optionChosen } = draftActions;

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
    const { window } = criterion;

    const entry = (field: NumberField): Pick<StepperProps, 'value' | 'invalid' | 'onChange'> => ({
        value: typed[field] ?? criterion[field] ?? '',
        invalid: field in problems,
        onChange: (text) => edit(numberEntered({ field, text })),
    });
    const entries = { perMatch: entry('perMatchValue'), threshold: entry('threshold'), window: entry('window') };

    return (
        <>
            {measure.kind === 'perMatch' && (
                <Segments
                    quiet
                    label={t('builder.aggregation')}
                    options={AGGREGATIONS.map((value) => ({ value, label: t(`builder.aggregations.${value}`) }))}
                    value={criterion.aggregation}
                    onChange={(aggregation) => edit(aggregationChosen(aggregation))}
                />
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
                        comparator={criterion.perMatchComparator ?? 'gte'}
                        problem={problems.perMatchValue}
                        window={window}
                        onCompare={(perMatchComparator) => edit(optionChosen({ perMatchComparator }))}
                    >
                        <Stepper {...entries.perMatch} label={t('builder.perMatch')} steps={perMatchSteps(measure)} />
                    </ComparisonField>
                )
            )}

            <ComparisonField
                label={t(`builder.thresholds.${mode}`)}
                comparator={criterion.comparator}
                problem={problems.threshold}
                window={window}
                onCompare={(comparator) => edit(optionChosen({ comparator }))}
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
                        <Segments
                            quiet
                            label={t('builder.venue')}
                            options={VENUES.map((value) => ({ value, label: t(`builder.venues.${value}`) }))}
                            value={criterion.venue}
                            onChange={(venue) => edit(optionChosen({ venue }))}
                        />
                    </Field>
                </FieldRow>
            )}
        </>
    );
}
