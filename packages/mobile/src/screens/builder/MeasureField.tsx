import { isMeasureKey } from '@football-filter/shared';
import { memo, useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerButton } from '@/components/common';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { draftActions, type DraftEdit } from '@/state/builder/draft';
import { Field } from './Field';
import { MeasurePicker } from './MeasurePicker';
import { ProblemNote } from './ProblemNote';

interface MeasureFieldProps {
    measureKey: string;
    edit: Dispatch<DraftEdit>;
}

export const MeasureField = memo(function MeasureField({ measureKey, edit }: MeasureFieldProps): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const [picking, setPicking] = useState(false);
    const known = isMeasureKey(measureKey);

    return (
        <Field label={t('builder.measure')}>
            <PickerButton
                label={t('builder.measure')}
                value={known ? wording.measureName(measureKey) : t('builder.measures.title')}
                detail={known ? wording.measureDefinition(measureKey) : undefined}
                invalid={!known}
                onPress={() => setPicking(true)}
            />
            {!known && <ProblemNote problem="unknownMeasure" />}
            {picking && (
                <MeasurePicker
                    chosen={measureKey}
                    onChoose={(key) => edit(draftActions.measureChosen(key))}
                    onClose={() => setPicking(false)}
                />
            )}
        </Field>
    );
});
