import type { ProblemCode } from '@football-filter/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/styles';
import { MutedText } from '../common';
import { ProblemNote } from './ProblemNote';

interface FieldProps {
    label: string;
    problem?: ProblemCode;
    /** For the message of a count that is above it. */
    window?: number;
    style?: StyleProp<ViewStyle>;
}

/** A label, its controls side by side for as long as they fit, and what is wrong with them. */
export function Field({ label, problem, window, style, children }: PropsWithChildren<FieldProps>): ReactElement {
    return (
        <View style={[styles.field, style]}>
            <MutedText variant="labelMedium">{label}</MutedText>
            <View style={styles.controls}>{children}</View>
            {problem && <ProblemNote problem={problem} window={window} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs, maxWidth: '100%' },
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
