import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, space } from '@/styles';

interface PageProps {
    ref?: Ref<KeyboardAwareScrollViewRef>;
    /** The height of a footer that rides on the keyboard. */
    footerHeight?: number;
}

/** A scrolling screen that stays clear of the keyboard and the home bar. */
export function Page({ ref, footerHeight = 0, children }: PropsWithChildren<PageProps>): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            ref={ref}
            tabIndex={0}
            bottomOffset={footerHeight + 2 * space.section}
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
