import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, MODEST_SCALE, space, useAppTheme } from '@/styles';
import { IconAction } from './IconAction';
import { KeyboardAvoidingView } from './keyboard';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** The sheet comes in as a screen does, which on the web is at once. */
const ENTRANCE = Platform.OS === 'web' ? 'none' : 'slide';

interface PickerSheetProps {
    title: string;
    /** Stays above the list: a search field, say. */
    controls: ReactNode;
    onClose(): void;
}

/** A full-screen sheet round a long list of choices. Open for as long as it is rendered. */
export function PickerSheet({ title, controls, onClose, children }: PropsWithChildren<PickerSheetProps>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const sides = { paddingLeft: left, paddingRight: right };
    // A field of the screen underneath may still have it open.
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <Overlay animationType={ENTRANCE} aria-label={title} onRequestClose={onClose}>
            <View style={[sides, { backgroundColor: colors.header, paddingTop: top }]}>
                <View style={styles.bar}>
                    <IconAction icon="close" label={t('common.close')} color={colors.onHeader} onPress={onClose} />
                    <Text role="heading" variant="titleLarge" {...MODEST_SCALE} color={colors.onHeader} style={styles.title}>
                        {title}
                    </Text>
                </View>
            </View>
            <View style={[styles.body, sides, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
                <KeyboardAvoidingView automaticOffset behavior="padding" style={[styles.body, centredColumn]}>
                    <View style={styles.controls}>{controls}</View>
                    {children}
                </KeyboardAvoidingView>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 56, padding: space.xs },
    title: { flex: 1, fontSize: 19, lineHeight: 24 },
    body: { flex: 1 },
    controls: { gap: space.xs, paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: space.s },
});
