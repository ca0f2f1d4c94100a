import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, useIsCramped } from '@/components/common';
import { centredColumn, space, useAppTheme } from '@/styles';

interface BuilderFooterProps {
    disabled: boolean;
    onSave(): void;
    onRun(): void;
    onHeight(height: number): void;
}

/** Pinned to the foot of the screen, and to the top of the keyboard, so that the count is seen while typing. */
export function BuilderFooter({
    disabled,
    onSave,
    onRun,
    onHeight,
    children,
}: PropsWithChildren<BuilderFooterProps>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const cramped = useIsCramped();
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView
            offset={{ opened: bottom }}
            style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottom }]}
        >
            <View style={styles.content} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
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
