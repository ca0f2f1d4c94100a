import { findMeasure, isValidCriterion, SUBJECTS } from '@football-filter/shared';
import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbar } from '@/hooks/useSnackbar';
import { draftActions, type DraftCard, type DraftEdit } from '@/state/builder/draft';
import { space, useAppTheme } from '@/styles';
import { ActionButton, IconAction, Panel, Segments } from '../common';
import { CriterionControls } from './CriterionControls';
import { CriterionHeading, type AloneCount } from './CriterionHeading';
import { MeasureField } from './MeasureField';

const { cardDuplicated, cardMirrored, cardPutBack, cardRemoved, cardToggled, measureChosen, subjectChosen } = draftActions;

interface CriterionCardProps extends AloneCount {
    card: DraftCard;
    position: number;
    open: boolean;
    canCopy: boolean;
    canRemove: boolean;
    edit: Dispatch<DraftEdit>;
    /** Where the card starts on the page, told whenever it is laid out while open. */
    onShownAt(id: string, top: number): void;
}

/** Memoised on plain values, so that a keystroke redraws one card and not ten. */
export const CriterionCard = memo(function CriterionCard(props: CriterionCardProps): ReactElement {
    const { card, position, open, canCopy, canRemove, passing, candidates, edit, onShownAt } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const tell = useSnackbar();
    const { id, criterion } = card;
    const measure = findMeasure(criterion.measureKey);
    const number = position + 1;

    const remove = (): void => {
        edit(cardRemoved());
        tell(t('builder.removed', { number }), { label: t('builder.undo'), onPress: () => edit(cardPutBack({ card, position })) });
    };

    return (
        <Panel
            role="group"
            aria-label={t('builder.criterion', { number })}
            onLayout={({ nativeEvent }) => open && onShownAt(id, nativeEvent.layout.y)}
            style={[
                styles.card,
                open && { borderColor: colors.primaryContainer },
                !open && !isValidCriterion(criterion) && { borderColor: colors.error },
            ]}
        >
            <CriterionHeading {...{ criterion, number, open, passing, candidates }} onPress={() => edit(cardToggled(id))} />
            {open && (
                <>
                    <View style={styles.controls}>
                        <Segments
                            quiet
                            label={t('builder.subject')}
                            options={SUBJECTS.map((value) => ({ value, label: t(`builder.subjects.${value}`) }))}
                            value={criterion.subject}
                            onChange={(subject) => edit(subjectChosen(subject))}
                        />
                        <MeasureField measureKey={criterion.measureKey} onChoose={(key) => edit(measureChosen(key))} />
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
            )}
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
    controls: { gap: space.m, padding: space.m },
    actions: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, paddingVertical: 2, paddingRight: 2 },
    mirror: { flex: 1, alignItems: 'flex-start' },
});
