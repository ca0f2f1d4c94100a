import { isMeasureKey, MEASURE_KEYS, MEASURES, takesMeasure, type ProblemCode, type Subject } from '@football-filter/shared';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerButton } from '@/components/common';
import { MeasurePicker } from '@/components/measures/MeasurePicker';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import type { ChangeCriterion } from './choices';
import { FieldRow } from './Field';

interface MeasureFieldProps {
    measureKey: string;
    subject: Subject;
    /** Whether a line such as "over 2.5" is to be a share of the matches, and not a count. */
    isShare: boolean;
    problem?: ProblemCode;
    change: ChangeCriterion;
}

export const MeasureField = memo(function MeasureField({
    measureKey,
    subject,
    isShare,
    problem,
    change,
}: MeasureFieldProps): ReactElement {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const [picking, setPicking] = useState(false);
    const measures = useMemo(() => MEASURE_KEYS.filter((key) => takesMeasure(subject, MEASURES[key])), [subject]);
    const known = isMeasureKey(measureKey);

    return (
        <FieldRow label={t('builder.measure')} problem={problem && { code: problem }}>
            <PickerButton
                label={t('builder.measure')}
                value={known ? wording.measureName(measureKey) : t('builder.measures.title')}
                detail={known ? wording.measureDefinition(measureKey) : undefined}
                invalid={!!problem}
                onPress={() => setPicking(true)}
            />
            {picking && (
                <MeasurePicker
                    measures={measures}
                    chosen={measureKey}
                    onChoose={(key) => change({ measureKey: key })}
                    onChooseLine={(line) => change({ ...line, aggregation: isShare ? 'share' : 'count' })}
                    onClose={() => setPicking(false)}
                />
            )}
        </FieldRow>
    );
});
