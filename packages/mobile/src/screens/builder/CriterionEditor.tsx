import { findMeasure } from '@football-filter/shared';
import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, IconAction, useIsCramped } from '@/components/common';
import { useSnackbar } from '@/hooks/useSnackbar';
import { draftActions, type DraftCard, type DraftEdit } from '@/state/builder/draft';
import { space, useAppTheme } from '@/styles';
import { CriterionChoice } from './CriterionChoice';
import { CriterionControls } from './CriterionControls';
import { MeasureField } from './MeasureField';

const { cardDuplicated, cardMirrored, cardPutBack, cardRemoved } = draftActions;

export interface CriterionEditorProps {
    card: DraftCard;
    position: number;
    canCopy: boolean;
    canRemove: boolean;
    edit: Dispatch<DraftEdit>;
}

/** The controls of the open card. Memoised, so that a new count leaves them be. */
export const CriterionEditor = memo(function CriterionEditor(props: CriterionEditorProps): ReactElement {
    const { card, position, canCopy, canRemove, edit } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const cramped = useIsCramped();
    const tell = useSnackbar();
    const { subject, measureKey } = card.criterion;
    const measure = findMeasure(measureKey);

    const remove = (): void => {
        edit(cardRemoved());
        const undo = { label: t('builder.undo'), onPress: () => edit(cardPutBack({ card, position })) };
        tell(t('builder.removed', { number: position + 1 }), undo);
    };

    return (
        <>
            <View style={[styles.controls, cramped && styles.snug]}>
                <CriterionChoice field="subject" value={subject} label={t('builder.subject')} edit={edit} />
                <MeasureField measureKey={measureKey} edit={edit} />
                {measure && <CriterionControls card={card} measure={measure} edit={edit} />}
            </View>
            <View style={[styles.actions, { borderColor: colors.outlineVariant }]}>
                <View style={styles.mirror}>
                    <ActionButton
                        mode="text"
                        label={t('builder.mirror')}
                        disabled={!canCopy}
                        onPress={() => edit(cardMirrored())}
                    />
                </View>
                <IconAction
                    icon="content-copy"
                    label={t('builder.duplicate')}
                    disabled={!canCopy}
                    onPress={() => edit(cardDuplicated())}
                />
                {canRemove && <IconAction icon="trash-can-outline" label={t('builder.remove')} onPress={remove} />}
            </View>
        </>
    );
});

const styles = StyleSheet.create({
    controls: { gap: space.m, padding: space.m },
    // Just enough for a comparison and its number to share a line at 320 px.
    snug: { paddingHorizontal: 7 },
    actions: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, paddingVertical: 2, paddingRight: 2 },
    mirror: { flex: 1, alignItems: 'flex-start' },
});
