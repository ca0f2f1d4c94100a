import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, space } from '@/styles';

/** A scrolling screen that stays clear of the keyboard and the home bar. */
export function Page({ children }: PropsWithChildren): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={2 * space.section}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.section }]}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { ...centredColumn, flexGrow: 1, padding: space.page, gap: space.m },
});
