import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, regular, space, strong, tabular, type AppTheme } from '@/styles';
import { fillColor, textColor } from '../common';
import type { ValueColumn } from './useRowLayout';
import type { RowReading } from './useRowReader';

// These are parts of `FixtureRow`, and no components of their own: a list draws them by the dozen.

/** Of each team's line in a row. */
export const LINE_HEIGHT = 20;

const PLACES = StyleSheet.create({
    home: { marginBottom: 'auto' },
    away: { marginTop: 'auto' },
    between: { marginVertical: 'auto' },
});

/** The values in their columns, each on its team's line. Those that the list is sorted by are filled. */
export function valueColumns({ values }: RowReading, columns: ValueColumn[], theme: AppTheme, sortedBy?: number): ReactElement[] {
    const { colors, tints } = theme;
    return columns.map(({ positions, width }, column) => (
        <View key={column} style={[styles.column, { width }]}>
            {values
                .flatMap(({ position, cells }) => (positions.includes(position) ? cells : []))
                .map(({ position, line, text, faded }) => (
                    <Text
                        key={line}
                        numberOfLines={1}
                        style={[
                            styles.cell,
                            PLACES[line],
                            faded ? [styles.plain, textColor(colors.onSurfaceVariant)] : textColor(tints.neutral.text),
                            position === sortedBy && [fillColor(colors.primaryContainer), textColor(colors.onPrimaryContainer)],
                        ]}
                    >
                        {text}
                    </Text>
                ))}
        </View>
    ));
}

/** The values under the teams, each with its name. */
export function valueLines(reading: RowReading, theme: AppTheme, sortedBy?: number): ReactElement[] {
    const { colors, tints } = theme;
    const ink = textColor(tints[reading.passed ? 'neutral' : 'fail'].text);
    const muted = textColor(colors.onSurfaceVariant);
    return reading.values.map(({ position, label, text, shortfall }) => (
        <View key={position} style={styles.line}>
            <Text style={[styles.label, muted]}>{label}</Text>
            <Text style={[styles.value, ink, position === sortedBy && fillColor(colors.primaryContainer)]}>
                {text}
                {shortfall && <Text style={[styles.plain, muted]}>{`  ${shortfall}`}</Text>}
            </Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    column: { alignItems: 'center' },
    cell: {
        ...strong,
        ...tabular,
        minWidth: 40,
        fontSize: 13,
        lineHeight: LINE_HEIGHT,
        borderRadius: radius.chip,
        textAlign: 'center',
        overflow: 'hidden',
    },
    plain: regular,
    line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
    label: { ...regular, flexShrink: 1, fontSize: 11, lineHeight: 18 },
    value: { ...strong, ...tabular, maxWidth: '100%', fontSize: 12, lineHeight: 18, borderRadius: 4 },
});
