import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/styles';
import { Text } from './Text';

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
