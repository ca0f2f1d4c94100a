import type { ListedLeague } from '@football-filter/shared';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CountryGroup } from '@/i18n/groupByCountry';
import { centredColumn, space } from '@/styles';
import { FoundList, Text, ToneChip } from '../common';
import { LeagueListRow } from './LeagueListRow';

type Country = CountryGroup<ListedLeague>;

/** A country's heading, or one of its leagues. */
interface Line {
    country: Country;
    league?: ListedLeague;
}

interface LeagueDirectoryProps extends Pick<FlashListProps<Line>, 'ListHeaderComponent' | 'ListEmptyComponent' | 'onRefresh'> {
    countries: Country[];
    /** What the countries were found by. */
    search?: string;
    onOpen?(leagueId: string): void;
}

const keyOf = ({ country, league }: Line): string => (league ? `league ${league.id}` : country.countryCode);
const typeOf = ({ league }: Line): string => (league ? 'league' : 'country');

function CountryHeading({ country }: { country: Country }): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.heading}>
            <Text role="heading" variant="titleSmall" style={styles.name}>
                {country.name}
            </Text>
            {country.own && <ToneChip icon="map-marker" label={t('leagues.ownCountry')} />}
        </View>
    );
}

/** Leagues by country. Each row follows its own download, so the list itself is still while they arrive. */
export function LeagueDirectory({ countries, search = '', onOpen, ...list }: LeagueDirectoryProps): ReactElement {
    const lines = useMemo(
        () => countries.flatMap((country): Line[] => [{ country }, ...country.leagues.map((league) => ({ country, league }))]),
        [countries]
    );
    const renderLine = useCallback(
        ({ item: { country, league } }: { item: Line }) => (
            <View style={styles.line}>
                {league ? (
                    <LeagueListRow
                        league={league}
                        country={country.name}
                        first={league === country.leagues[0]}
                        last={league === country.leagues[country.leagues.length - 1]}
                        onOpen={onOpen}
                    />
                ) : (
                    <CountryHeading country={country} />
                )}
            </View>
        ),
        [onOpen]
    );
    return (
        <FoundList
            search={search}
            {...list}
            data={lines}
            renderItem={renderLine}
            keyExtractor={keyOf}
            getItemType={typeOf}
            refreshing={false}
            tabIndex={0}
            contentContainerStyle={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingBottom: space.section },
    line: { ...centredColumn, paddingHorizontal: space.page },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.s,
        paddingTop: space.page,
        paddingBottom: space.s,
    },
    name: { flexShrink: 1 },
});
