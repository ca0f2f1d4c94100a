import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, KeyboardStickyView, useIsCramped } from '@/components/common';
import { centredColumn, space, useAppTheme } from '@/styles';

/** With room for the count to take a line of its own, as it does on a small phone or with large text. */
export const MOST_FOOTER_HEIGHT = 130;

interface BuilderFooterProps {
    disabled: boolean;
    onSave(): void;
    onRun(): void;
}

/** Pinned to the foot of the screen, and to the top of the keyboard, so that the count is seen while typing. */
export function BuilderFooter({ disabled, onSave, onRun, children }: PropsWithChildren<BuilderFooterProps>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const cramped = useIsCramped();
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView
            offset={{ opened: bottom }}
            style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottom }]}
        >
            <View style={styles.content}>
                {children}
                <View style={styles.actions}>
                    <ActionButton
                        pinned
                        mode="outlined"
                        label={t('builder.save')}
                        disabled={disabled}
                        onPress={onSave}
                        style={styles.action}
                    />
                    <ActionButton
                        pinned
                        icon={cramped ? undefined : 'play'}
                        label={t('filters.run')}
                        disabled={disabled}
                        onPress={onRun}
                        style={styles.action}
                    />
                </View>
            </View>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    footer: { borderTopWidth: 1 },
    content: {
        ...centredColumn,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.s,
        paddingHorizontal: space.page,
        paddingVertical: space.m,
    },
    actions: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.s, maxWidth: '100%' },
    action: { flexGrow: 1 },
});
