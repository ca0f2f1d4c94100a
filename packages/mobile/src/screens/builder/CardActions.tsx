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
    return (
        <View style={[styles.actions, lineColor(colors.outlineVariant)]}>
            {canMirror && (
                <ActionButton
                    mode="text"
                    label={t('builder.mirror')}
                    onPress={() => edit(draftActions.cardMirrored())}
                    style={styles.mirror}
                />
            )}
            <IconAction icon="content-copy" label={t('builder.duplicate')} onPress={() => edit(draftActions.cardDuplicated())} />
            {onRemove && <IconAction icon="trash-can-outline" label={t('builder.remove')} onPress={onRemove} />}
        </View>
    );
});

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        borderTopWidth: 1,
        paddingVertical: 2,
        paddingRight: 2,
    },
    mirror: { flexShrink: 1, marginRight: 'auto' },
});
