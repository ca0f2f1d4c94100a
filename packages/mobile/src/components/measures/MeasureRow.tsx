import type { MeasureKey } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/styles';
import { ChoiceRow, fillColor, MutedText, Text } from '../common';

interface MeasureRowProps {
    measureKey: MeasureKey;
    name: string;
    definition: string;
    /** Says in how many leagues the measure has data, unless that is all of them. */
    coverage?: string;
    chosen: boolean;
    onChoose(measureKey: MeasureKey): void;
}

export const MeasureRow = memo(function MeasureRow(props: MeasureRowProps): ReactElement {
    const { measureKey, name, definition, coverage, chosen, onChoose } = props;
    const { tints } = useAppTheme();
    return (
        <ChoiceRow
            role="radio"
            checked={chosen}
            onPress={() => onChoose(measureKey)}
            style={chosen && fillColor(tints.neutral.fill)}
        >
            <Text variant="titleSmall" style={styles.name}>
                {name}
            </Text>
            <MutedText>{definition}</MutedText>
            {coverage && (
                <Text variant="bodySmall" color={tints.warning.text}>
                    {coverage}
                </Text>
            )}
        </ChoiceRow>
    );
});

const styles = StyleSheet.create({
    name: { fontSize: 15 },
});
