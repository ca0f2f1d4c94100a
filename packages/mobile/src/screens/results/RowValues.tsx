import { SUBJECTS } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { MutedText, Text, ToneChip } from '@/components/common';
import { CLOCK_WIDTH } from '@/components/matches/MatchClock';
import { LARGE_TEXT, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import type { RowReader, RowVerdict } from './useRowReader';

/** What a row lists under its teams: each team's values by name, and any warning. */
export function RowValues({ passed, values, warnings, sides }: RowVerdict & Pick<RowReader, 'sides'>): ReactElement {
    const { text: amber } = useAppTheme().tints.warning;
    const { fontScale } = useWindowDimensions();
    const sideWidth = fontScale > LARGE_TEXT ? '100%' : CLOCK_WIDTH * fontScale;

    return (
        <View style={styles.values}>
            {SUBJECTS.map((side) => {
                const own = values.filter(({ team }) => team === side);
                return (
                    own.length > 0 && (
                        <View key={side} style={styles.line}>
                            <MutedText style={[styles.side, { width: sideWidth }]}>{sides[side]}</MutedText>
                            <View style={[styles.line, styles.rest]}>
                                {own.map(({ quantity, value, shortfall }, place) => (
                                    <ToneChip
                                        key={place}
                                        tone={passed ? 'neutral' : 'fail'}
                                        before={quantity}
                                        label={value}
                                        after={shortfall}
                                    />
                                ))}
                            </View>
                        </View>
                    )
                );
            })}
            {warnings.map((warning) => (
                <View key={warning} style={styles.line}>
                    <Icon source="timer-sand" size={14} color={amber} />
                    <Text variant="bodySmall" style={[styles.rest, { color: amber }]}>
                        {warning}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // They also take the room under the star.
    values: { gap: space.s, marginRight: space.s - TOUCH_TARGET, paddingBottom: 2 },
    line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    side: { paddingTop: 3 },
    rest: { flex: 1 },
});
