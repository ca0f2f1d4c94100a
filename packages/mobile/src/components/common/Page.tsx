import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, space } from '@/styles';
import { KeyboardAwareScrollView } from './keyboard';

function usePageProps(): ScrollViewProps {
    const { bottom } = useSafeAreaInsets();
    return { tabIndex: 0, contentContainerStyle: [styles.content, { paddingBottom: bottom + space.section }] };
}

/** A scrolling screen that stays clear of the home bar. */
export function Page(props: PropsWithChildren<{ ref?: Ref<ScrollViewInstance> }>): ReactElement {
    return <ScrollView {...usePageProps()} {...props} />;
}

interface FormPageProps {
    ref?: Ref<KeyboardAwareScrollViewRef>;
    /** The height of a footer that rides on the keyboard. */
    footerHeight?: number;
}

/** A page that also keeps its fields clear of the keyboard, which makes it slower to open. */
export function FormPage({ footerHeight = 0, ...props }: PropsWithChildren<FormPageProps>): ReactElement {
    return (
        <KeyboardAwareScrollView
            {...usePageProps()}
            {...props}
            bottomOffset={footerHeight + 2 * space.section}
            keyboardShouldPersistTaps="handled"
        />
    );
}

const styles = StyleSheet.create({
    content: { ...centredColumn, flexGrow: 1, padding: space.page, gap: space.m },
});
