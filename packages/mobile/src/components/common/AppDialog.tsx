import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MODEST_SCALE, space, useAppTheme } from '@/styles';
import { KeyboardAvoidingView } from './keyboard';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface AppDialogProps {
    title: string;
    actions: ReactNode;
    onDismiss(): void;
}

/** Open for as long as it is rendered. */
export function AppDialog({ title, actions, onDismiss, children }: PropsWithChildren<AppDialogProps>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Overlay transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
            <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
                <View
                    style={[
                        styles.dialog,
                        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
                        { marginTop: top + space.page, marginBottom: bottom + space.page },
                    ]}
                >
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <Text role="heading" variant="titleLarge" {...MODEST_SCALE}>
                            {title}
                        </Text>
                        {children}
                        <View style={styles.actions}>{actions}</View>
                    </ScrollView>
                </View>
                <Pressable role="button" aria-label={t('common.close')} onPress={onDismiss} style={StyleSheet.absoluteFill} />
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.page },
    dialog: { zIndex: 1, flexShrink: 1, width: '100%', maxWidth: 440, borderRadius: 20, borderWidth: 1 },
    content: { padding: space.section, gap: space.page },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.s },
});
