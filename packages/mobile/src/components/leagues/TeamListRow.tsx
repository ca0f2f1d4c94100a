import type { League } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { flagOf } from '@/i18n/countries';
import { space, useAppTheme } from '@/styles';
import { Icon, MutedText, Tappable, Text } from '../common';
import { openTeam } from '../matches/openPages';
import { cardRowStyle, type CardPlace } from './cardRow';

export interface FoundTeam {
    id: string;
    name: string;
    league: League;
}

export const TeamListRow = memo(function TeamListRow({ team, ...place }: CardPlace & { team: FoundTeam }): ReactElement {
    const { colors } = useAppTheme();
    const { country } = useFormats();
    const { id, name, league } = team;
    const origin = `${league.name} · ${country(league.countryCode)}`;
    return (
        <Tappable
            role="button"
            aria-label={`${name}, ${origin}`}
            onPress={() => openTeam(id)}
            style={[cardRowStyle(place, colors), styles.row]}
        >
            <View style={styles.words}>
                <Text variant="titleSmall">{name}</Text>
                <MutedText>{`${flagOf(league.countryCode)} ${origin}`}</MutedText>
            </View>
            <Icon source="chevron-right" size={20} color={colors.outline} />
        </Tappable>
    );
});

const styles = StyleSheet.create({
    row: { gap: space.m, paddingHorizontal: space.m, paddingVertical: space.s },
    words: { flex: 1 },
});
