import { findMeasure, modeOf, scopeOf, validateDraftCriterion } from '@football-filter/shared';
import { memo, useCallback, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/components/common';
import { useSnackbar } from '@/hooks/useSnackbar';
import { draftActions, type DraftCard, type DraftEdit } from '@/state/builder/draft';
import { space } from '@/styles';
import { CardActions } from './CardActions';
import type { ChangeCriterion } from './choices';
import { ConditionFields } from './ConditionFields';
import { MatchesFields } from './MatchesFields';
import { MeasureField } from './MeasureField';
import { SubjectChoice } from './SubjectChoice';

const { cardPutBack, cardRemoved, criterionChanged } = draftActions;

export interface CriterionEditorProps {
    card: DraftCard;
    position: number;
    canRemove: boolean;
    edit: Dispatch<DraftEdit>;
}

/** The controls of the open card, in the order of its sentence. Memoised, so that a new count leaves them be. */
export const CriterionEditor = memo(function CriterionEditor({
    card,
    position,
    canRemove,
    edit,
}: CriterionEditorProps): ReactElement {
    const { t } = useTranslation();
    const cramped = useIsCramped();
    const tell = useSnackbar();
    const { criterion } = card;
    const { subject, measureKey } = criterion;
    const measure = findMeasure(measureKey);
    const problems = validateDraftCriterion(criterion);
    const change = useCallback<ChangeCriterion>((fields) => edit(criterionChanged(fields)), [edit]);
    const fields = { criterion, problems, change, edit };

    const remove = (): void => {
        edit(cardRemoved());
        const undo = { label: t('builder.undo'), onPress: () => edit(cardPutBack({ card, position })) };
        tell(t('builder.removed', { number: position + 1 }), undo);
    };

    return (
        <>
            <View style={[styles.controls, cramped && styles.snug]}>
                <SubjectChoice value={subject} change={change} />
                <MeasureField
                    measureKey={measureKey}
                    subject={subject}
                    isShare={modeOf(criterion) === 'share' || scopeOf(criterion) === 'season'}
                    problem={problems.measureKey?.code}
                    change={change}
                />
                {measure && <ConditionFields {...fields} measure={measure} />}
                {measure && measure.kind !== 'table' && <MatchesFields {...fields} />}
            </View>
            <CardActions
                canMirror={subject === 'home' || subject === 'away'}
                edit={edit}
                onRemove={canRemove ? remove : undefined}
            />
        </>
    );
});

const styles = StyleSheet.create({
    controls: { gap: space.m, padding: space.m },
    // Just enough for a comparison and its number to share a line at 320 px.
    snug: { paddingHorizontal: 7 },
});
