import { isMeasureKey, type MeasureKey } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { Field } from './Field';
import { MeasurePicker } from './MeasurePicker';
import { PickerButton } from './PickerButton';
import { ProblemNote } from './ProblemNote';

interface MeasureFieldProps {
    measureKey: string;
    onChoose(measureKey: MeasureKey): void;
}

export function MeasureField({ measureKey, onChoose }: MeasureFieldProps): ReactElement {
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
            {picking && <MeasurePicker chosen={measureKey} onChoose={onChoose} onClose={() => setPicking(false)} />}
        </Field>
    );
}
