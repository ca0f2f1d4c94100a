import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, fillColor, KeyboardStickyView, lineColor, useIsCramped } from '@/components/common';
import { centredColumn, space, useAppTheme } from '@/styles';

/** With room for the count to take a line of its own, as it does on a small phone or with large text. */
export const MOST_FOOTER_HEIGHT = 130;

interface BuilderFooterProps {
    disabled: boolean;
    onSave(): void;
    onRun(): void;
}

const FooterActions = memo(function FooterActions({ disabled, onSave, onRun }: BuilderFooterProps): ReactElement {
    const { t } = useTranslation();
    const cramped = useIsCramped();
    return (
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
    );
});

/** Pinned to the foot of the screen, and to the top of the keyboard, so that the count is seen while typing. */
export function BuilderFooter({ children, ...actions }: PropsWithChildren<BuilderFooterProps>): ReactElement {
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardStickyView
            offset={{ opened: bottom }}
            style={[styles.footer, fillColor(colors.surface), lineColor(colors.outlineVariant), { paddingBottom: bottom }]}
        >
            <View style={styles.content}>
                {children}
                <FooterActions {...actions} />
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
