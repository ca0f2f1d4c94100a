import type { Problem } from '@football-filter/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '@/components/common';
import { space } from '@/styles';
import { ProblemNote } from './ProblemNote';

/** Controls side by side for as long as they fit, with their label over them and what is wrong under them. */
export function FieldRow({ label, problem, children }: PropsWithChildren<{ label?: string; problem?: Problem }>): ReactElement {
    return (
        <View style={styles.row}>
            {label && (
                <MutedText variant="labelMedium" style={styles.line}>
                    {label}
                </MutedText>
            )}
            {children}
            {problem && (
                <View style={styles.line}>
                    <ProblemNote problem={problem} />
                </View>
            )}
        </View>
    );
}

/** One labelled control among others in a row. */
export function Field({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
    return (
        <View style={styles.field}>
            <MutedText variant="labelMedium">{label}</MutedText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: 6 },
    line: { width: '100%' },
    field: { flexGrow: 1, gap: 6, maxWidth: '100%' },
});
