import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '@/styles';

export function SectionHeading({ title }: { title: string }): ReactElement {
    return (
        <Text role="heading" variant="titleMedium" style={styles.heading}>
            {title}
        </Text>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: space.m },
});
