import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, IconAction, lineColor } from '@/components/common';
import { draftActions, type DraftEdit } from '@/state/builder/draft';
import { useAppTheme } from '@/styles';

interface CardActionsProps {
    canMirror: boolean;
    edit: Dispatch<DraftEdit>;
    /** The only card cannot be removed. */
    onRemove?(): void;
}

export const CardActions = memo(function CardActions({ canMirror, edit, onRemove }: CardActionsProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const mirror = (): void => edit(draftActions.cardMirrored());
    const duplicate = (): void => edit(draftActions.cardDuplicated());
    return (
        <View style={[styles.actions, lineColor(colors.outlineVariant)]}>
            <ActionButton
                mode="text"
                label={t(canMirror ? 'builder.mirror' : 'builder.duplicate')}
                onPress={canMirror ? mirror : duplicate}
                style={styles.main}
            />
            {canMirror && <IconAction icon="content-copy" label={t('builder.duplicate')} onPress={duplicate} />}
            {onRemove && <IconAction icon="trash-can-outline" label={t('builder.remove')} onPress={onRemove} />}
        </View>
    );
});

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        alignItems: 'center',
        borderTopWidth: 1,
        paddingVertical: 2,
        paddingRight: 2,
    },
    main: { flexShrink: 1, marginRight: 'auto' },
});
