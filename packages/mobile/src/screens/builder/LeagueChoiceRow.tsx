import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow, fillColor, MutedText, Text } from '@/components/common';
import { LeagueFreshness } from '@/components/leagues/LeagueFreshness';
import { space, useAppTheme } from '@/styles';

/** A country stands for those of its leagues that are shown; a league, for itself. */
export interface LeagueChoice {
    type: 'country' | 'league';
    key: string;
    name: string;
    ids: string[];
}

const TWO_EMPTY_LINES = '\u00a0\n\u00a0';

interface LeagueChoiceRowProps {
    choice: LeagueChoice;
    checked: boolean | 'mixed';
    onToggle(ids: string[]): void;
}

export const LeagueChoiceRow = memo(function LeagueChoiceRow({ choice, checked, onToggle }: LeagueChoiceRowProps): ReactElement {
    const { colors } = useAppTheme();
    const isCountry = choice.type === 'country';
    // Reading a league's dates costs more than the rest of its row, so they follow the name.
    const isDrawn = useDeferredValue(choice.key, '') === choice.key;
    return (
        <ChoiceRow
            role="checkbox"
            checked={checked}
            onPress={() => onToggle(choice.ids)}
            style={isCountry ? fillColor(colors.surfaceVariant) : styles.league}
        >
            <Text variant="titleSmall">{choice.name}</Text>
            {!isCountry && (isDrawn ? <LeagueFreshness leagueId={choice.key} /> : <MutedText>{TWO_EMPTY_LINES}</MutedText>)}
        </ChoiceRow>
    );
});

const styles = StyleSheet.create({
    league: { paddingVertical: space.s },
});
