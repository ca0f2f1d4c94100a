import { MAX_CRITERIA } from '@football-filter/shared';
import { memo, useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, InlineNote } from '@/components/common';
import { MeasurePicker } from '@/components/measures/MeasurePicker';
import { draftActions, type DraftEdit } from '@/state/builder/draft';

/** Asks for the measure first, so that the new card already says something of its own. */
export const AddCriterion = memo(function AddCriterion({ full, edit }: { full: boolean; edit: Dispatch<DraftEdit> }): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    if (full) return <InlineNote message={t('builder.full', { maxCriteria: MAX_CRITERIA })} />;
    return (
        <>
            <ActionButton mode="tonal" icon="plus" label={t('builder.add')} onPress={() => setPicking(true)} />
            {picking && (
                <MeasurePicker
                    onChoose={(key) => edit(draftActions.cardAdded({ measureKey: key }))}
                    onChooseLine={(line) => edit(draftActions.cardAdded({ ...line, aggregation: 'count' }))}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
});
