import { MAX_CRITERIA, type MeasureKey } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, InlineNote } from '../common';
import { MeasurePicker } from './MeasurePicker';

/** Asks for the measure first, so that the new card already says something of its own. */
export function AddCriterion({ full, onAdd }: { full: boolean; onAdd(measureKey: MeasureKey): void }): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    if (full) return <InlineNote message={t('builder.full', { maxCriteria: MAX_CRITERIA })} />;
    return (
        <>
            <ActionButton mode="tonal" icon="plus" label={t('builder.add')} onPress={() => setPicking(true)} />
            {picking && <MeasurePicker onChoose={onAdd} onClose={() => setPicking(false)} />}
        </>
    );
}
