import type { ListedLeague } from '@football-filter/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, ChoiceRow, EmptyNotice, FoundList, MutedText, PickerSheet, SearchField, Text } from '@/components/common';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { space, useAppTheme } from '@/styles';

/** A country stands for those of its leagues that the search finds; a league, for itself. */
interface Row {
    type: 'country' | 'league';
    key: string;
    name: string;
    leagues: ListedLeague[];
}

interface LeaguePickerProps {
    /** Empty means all leagues. */
    leagueIds: string[];
    onChange(leagueIds: string[]): void;
    onClose(): void;
}

export function LeaguePicker({ leagueIds, onChange, onClose }: LeaguePickerProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const [search, setSearch] = useState('');
    const countries = useCountryGroups(search);
    const choice = useLeagueChoiceLabel(leagueIds);

    const rows = useMemo(
        () =>
            countries.flatMap(({ countryCode, name, leagues }): Row[] => [
                { type: 'country', key: countryCode, name, leagues },
                ...leagues.map((league): Row => ({ type: 'league', key: league.id, name: league.name, leagues: [league] })),
            ]),
        [countries]
    );

    const chosen = new Set(leagueIds);
    const renderRow = ({ item: { type, name, leagues } }: { item: Row }): ReactElement => {
        const ids = leagues.map(({ id }) => id);
        const unchosen = ids.filter((id) => !chosen.has(id));
        const whole = unchosen.length === 0;
        return (
            <ChoiceRow
                role="checkbox"
                checked={whole || (unchosen.length < ids.length && 'mixed')}
                onPress={() => onChange(whole ? leagueIds.filter((id) => !ids.includes(id)) : [...leagueIds, ...unchosen])}
                style={type === 'country' ? { backgroundColor: tints.neutral.fill } : styles.league}
            >
                <Text variant={type === 'country' ? 'titleSmall' : 'bodyMedium'}>{name}</Text>
            </ChoiceRow>
        );
    };

    const tickAll = (): void => onChange(countries.flatMap(({ leagues }) => leagues.map(({ id }) => id)));
    const allLeagues = (
        <>
            <ChoiceRow role="checkbox" checked={leagueIds.length === 0} onPress={() => onChange([])}>
                <Text variant="titleSmall">{t('filters.allLeagues')}</Text>
                <MutedText>{t('builder.leagues.allDetail')}</MutedText>
            </ChoiceRow>
            <ActionButton
                mode="text"
                icon="check-all"
                label={t('builder.leagues.tickAll')}
                onPress={tickAll}
                style={styles.tickAll}
            />
        </>
    );
    const nothingListed = search ? (
        <EmptyNotice icon="magnify" title={t('builder.leagues.none')} message={t('builder.searchAgain')} />
    ) : (
        <EmptyNotice icon="cloud-download-outline" title={t('builder.count.noLeagues')} />
    );

    return (
        <PickerSheet
            title={t('builder.leagues.title')}
            onClose={onClose}
            controls={<SearchField label={t('builder.leagues.search')} value={search} onChange={setSearch} />}
        >
            <FoundList
                search={search}
                data={rows}
                renderItem={renderRow}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                ListHeaderComponent={search ? null : allLeagues}
                ListEmptyComponent={nothingListed}
            />
            <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
                <Text aria-live="polite" variant="titleSmall" style={styles.choice}>
                    {choice}
                </Text>
                <ActionButton label={t('common.done')} onPress={onClose} />
            </View>
        </PickerSheet>
    );
}

const styles = StyleSheet.create({
    tickAll: { alignSelf: 'flex-start', marginHorizontal: space.xs },
    league: { paddingLeft: 2 * space.page },
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        borderTopWidth: 1,
        paddingHorizontal: space.page,
        paddingVertical: space.m,
    },
    choice: { flex: 1 },
});
