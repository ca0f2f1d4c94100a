import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow, fillColor, Text } from '@/components/common';
import { LeagueFreshness } from '@/components/leagues/LeagueFreshness';
import { space, useAppTheme } from '@/styles';

/** A country stands for those of its leagues that are shown; a league, for itself. */
export interface LeagueChoice {
    type: 'country' | 'league';
    key: string;
    name: string;
    ids: string[];
}

interface LeagueChoiceRowProps {
    choice: LeagueChoice;
    checked: boolean | 'mixed';
    onToggle(ids: string[]): void;
}

export const LeagueChoiceRow = memo(function LeagueChoiceRow({ choice, checked, onToggle }: LeagueChoiceRowProps): ReactElement {
    const { colors } = useAppTheme();
    const isCountry = choice.type === 'country';
    return (
        <ChoiceRow
            role="checkbox"
            checked={checked}
            onPress={() => onToggle(choice.ids)}
            style={isCountry ? fillColor(colors.surfaceVariant) : styles.league}
        >
            <Text variant="titleSmall">{choice.name}</Text>
            {!isCountry && <LeagueFreshness leagueId={choice.key} />}
        </ChoiceRow>
    );
});

const styles = StyleSheet.create({
    league: { paddingVertical: space.s },
});
