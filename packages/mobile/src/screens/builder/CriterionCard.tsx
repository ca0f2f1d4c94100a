import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lineColor, Panel } from '@/components/common';
import { draftActions, needsFixing } from '@/state/builder/draft';
import { useAppTheme } from '@/styles';
import { CriterionEditor, type CriterionEditorProps } from './CriterionEditor';
import { CriterionHeading, type AloneCount } from './CriterionHeading';

interface CriterionCardProps extends CriterionEditorProps, AloneCount {
    open: boolean;
    /** Where the card starts on the page, told whenever it is laid out while open. */
    onShownAt(id: string, top: number): void;
}

/** Memoised on plain values, so that a keystroke redraws one card and not ten. */
export const CriterionCard = memo(function CriterionCard(props: CriterionCardProps): ReactElement {
    const { open, passing, candidates, onShownAt, ...editor } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { id, criterion, lastValid } = editor.card;
    const valid = !needsFixing(criterion);
    const number = editor.position + 1;

    return (
        <Panel
            role="group"
            aria-label={t('builder.criterion', { number })}
            onLayout={({ nativeEvent }) => open && onShownAt(id, nativeEvent.layout.y)}
            style={[styles.card, open && lineColor(colors.primaryContainer), !open && !valid && lineColor(colors.error)]}
        >
            <CriterionHeading
                criterion={open ? lastValid : criterion}
                {...{ valid, number, open, passing, candidates }}
                onPress={() => editor.edit(draftActions.cardToggled(id))}
            />
            {open && <CriterionEditor {...editor} />}
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
});
