import type { ProblemCode } from '@football-filter/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '@/components/common';
import { space } from '@/styles';
import { ProblemNote } from './ProblemNote';

interface FieldRowProps {
    problem?: ProblemCode;
    /** For the message of a count that is above it. */
    window?: number;
}

/** Controls side by side for as long as they fit, and under them what is wrong. */
export function FieldRow({ problem, window, children }: PropsWithChildren<FieldRowProps>): ReactElement {
    return (
        <View style={styles.field}>
            <View style={styles.row}>{children}</View>
            {problem && <ProblemNote problem={problem} window={window} />}
        </View>
    );
}

export function Field({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
    return (
        <View style={styles.field}>
            <MutedText variant="labelMedium">{label}</MutedText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexGrow: 1, gap: space.xs, maxWidth: '100%' },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
