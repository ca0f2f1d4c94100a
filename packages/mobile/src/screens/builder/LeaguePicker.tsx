import type { ListedLeague } from '@football-filter/shared';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
    ActionButton,
    Chip,
    ChipRow,
    ChoiceRow,
    EmptyNotice,
    FoundList,
    lineColor,
    MutedText,
    PickerSheet,
    SearchField,
    Text,
} from '@/components/common';
import { useCountryGroups } from '@/hooks/useCountryGroups';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { flagOf } from '@/i18n/countries';
import type { CountryGroup } from '@/i18n/groupByCountry';
import { useAppSelector } from '@/state/hooks';
import { selectPinnedLeagues } from '@/state/leagues';
import { MODEST_SCALE, space, useAppTheme } from '@/styles';
import { LeagueChoiceRow, type LeagueChoice } from './LeagueChoiceRow';

interface LeaguePickerProps {
    /** Empty means all leagues. */
    leagueIds: string[];
    onChange(leagueIds: string[]): void;
    onToggle(leagueIds: string[]): void;
    onClose(): void;
}

function rowsOf(countries: CountryGroup<ListedLeague>[], only: ReadonlySet<string> | null): LeagueChoice[] {
    return countries.flatMap(({ countryCode, name, leagues }): LeagueChoice[] => {
        const shown = only ? leagues.filter(({ id }) => only.has(id)) : leagues;
        if (shown.length === 0) return [];
        return [
            { type: 'country', key: countryCode, name: `${flagOf(countryCode)}  ${name}`, ids: shown.map(({ id }) => id) },
            ...shown.map(({ id, name }): LeagueChoice => ({ type: 'league', key: id, name, ids: [id] })),
        ];
    });
}

export function LeaguePicker({ leagueIds, onChange, onToggle, onClose }: LeaguePickerProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [search, setSearch] = useState('');
    // Those that were chosen when it was switched on, so that a row stays to be ticked again.
    const [only, setOnly] = useState<ReadonlySet<string> | null>(null);
    const countries = useCountryGroups(search);
    // The first search folds every league's names. One made after the first paint spares the first key press that.
    useCountryGroups(useDeferredValue('?', ''));
    const pinnedIds = useAppSelector(selectPinnedLeagues).map(({ id }) => id);
    const choice = useLeagueChoiceLabel(leagueIds);
    const chosen = useMemo(() => new Set(leagueIds), [leagueIds]);
    const rows = useMemo(() => rowsOf(countries, only), [countries, only]);

    const replace = (ids: string[]): void => {
        setOnly(null);
        onChange(ids);
    };
    const renderRow = ({ item }: { item: LeagueChoice }): ReactElement => {
        const ticked = item.ids.filter((id) => chosen.has(id)).length;
        return (
            <LeagueChoiceRow choice={item} checked={ticked === item.ids.length || (ticked > 0 && 'mixed')} onToggle={onToggle} />
        );
    };

    const controls = (
        <>
            <SearchField label={t('builder.leagues.search')} value={search} onChange={setSearch} />
            <ChipRow role="group" label={t('builder.leagues.label')}>
                {pinnedIds.length > 0 && (
                    <Chip
                        role="button"
                        icon="pin-outline"
                        label={t('leagues.mine')}
                        selected={pinnedIds.length === chosen.size && pinnedIds.every((id) => chosen.has(id))}
                        onPress={() => replace(pinnedIds)}
                    />
                )}
                <Chip
                    role="button"
                    icon="check-all"
                    label={t(search ? 'builder.leagues.tickFound' : 'builder.leagues.tickAll')}
                    onPress={() =>
                        replace([...new Set([...leagueIds, ...countries.flatMap(({ leagues }) => leagues.map(({ id }) => id))])])
                    }
                />
                {(chosen.size > 0 || only) && (
                    <Chip
                        role="checkbox"
                        label={t('builder.leagues.onlyChosen')}
                        detail={String(chosen.size)}
                        selected={!!only}
                        onPress={() => setOnly(only ? null : chosen)}
                    />
                )}
            </ChipRow>
        </>
    );
    const allLeagues = (
        <ChoiceRow role="checkbox" checked={chosen.size === 0} onPress={() => replace([])}>
            <Text variant="titleSmall">{t('filters.allLeagues')}</Text>
            <MutedText>{t('builder.leagues.allDetail')}</MutedText>
        </ChoiceRow>
    );
    const nothingListed =
        search || only ? (
            <EmptyNotice icon="magnify" title={t('builder.leagues.none')} message={t('builder.searchAgain')} />
        ) : (
            <EmptyNotice icon="cloud-download-outline" title={t('builder.count.noLeagues')} />
        );

    return (
        <PickerSheet title={t('builder.leagues.title')} onClose={onClose} controls={controls}>
            <FoundList
                search={`${!!only} ${search}`}
                data={rows}
                renderItem={renderRow}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                ListHeaderComponent={search || only ? null : allLeagues}
                ListEmptyComponent={nothingListed}
            />
            <View style={[styles.footer, lineColor(colors.outlineVariant)]}>
                <Text aria-live="polite" variant="titleSmall" {...MODEST_SCALE} numberOfLines={2} style={styles.choice}>
                    {choice}
                </Text>
                <ActionButton pinned label={t('common.done')} onPress={onClose} />
            </View>
        </PickerSheet>
    );
}

const styles = StyleSheet.create({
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
