import type { MeasureKey } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/styles';
import { ChoiceRow, fillColor, MutedText, Text } from '../common';

interface MeasureRowProps {
    measureKey: MeasureKey;
    name: string;
    definition: string;
    /** In how many of the downloaded `leagues` the measure has data. */
    covered: number;
    leagues: number;
    chosen: boolean;
    onChoose(measureKey: MeasureKey): void;
}

export const MeasureRow = memo(function MeasureRow(props: MeasureRowProps): ReactElement {
    const { measureKey, name, definition, covered, leagues, chosen, onChoose } = props;
    const { t } = useTranslation();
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
            {covered < leagues && (
                <Text variant="labelSmall" color={tints[covered === 0 ? 'warning' : 'neutral'].text}>
                    {covered === 0 ? t('builder.measures.noCoverage') : t('builder.measures.coverage', { covered, count: leagues })}
                </Text>
            )}
        </ChoiceRow>
    );
});

const styles = StyleSheet.create({
    name: { fontSize: 15 },
});
