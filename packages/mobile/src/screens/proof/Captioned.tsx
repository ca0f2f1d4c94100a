import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { space } from '@/styles';

/** A table under its title and a line on how to read it. */
export function Captioned({ title, detail, children }: PropsWithChildren<{ title: string; detail: string }>): ReactElement {
    return (
        <View>
            <Text variant="titleSmall">{title}</Text>
            <MutedText style={styles.detail}>{detail}</MutedText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    detail: { paddingBottom: space.s },
});
