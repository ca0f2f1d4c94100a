import type { Filter } from '@football-filter/shared';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyNotice, LongList, MutedText, Segments } from '@/components/common';
import { useTemplates } from '@/components/filters/useTemplates';
import { FILTER_TABS, filterTabChosen, selectFilterTab, selectSavedFilters } from '@/state/filters/filtersSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { CARD_WIDTH, centredColumn, space } from '@/styles';
import { FilterCard } from './FilterCard';
import { FilterMenu } from './FilterMenu';
import { cardRows, templateRows, type FilterListRow } from './filterRows';
import { NEW_BUTTON_HEIGHT, NewFilterButton } from './NewFilterButton';

export function FiltersHome(): ReactElement {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const dispatch = useAppDispatch();
    const tab = useAppSelector(selectFilterTab);
    const saved = useAppSelector(selectSavedFilters);
    const templates = useTemplates();
    const [menu, setMenu] = useState<{ filter: Filter; opening: number }>();
    const openMenu = useCallback((filter: Filter) => setMenu((last) => ({ filter, opening: (last?.opening ?? 0) + 1 })), []);

    const columns = Math.max(1, Math.floor((width - left - right - space.page) / (CARD_WIDTH * fontScale + space.m)));
    const rows = useMemo(
        () => (tab === 'mine' ? cardRows(saved, columns) : templateRows(templates, columns)),
        [columns, saved, tab, templates]
    );

    const renderRow = ({ item }: { item: FilterListRow }): ReactElement =>
        item.type === 'theme' ? (
            <MutedText role="heading" variant="titleSmall" style={styles.theme}>
                {t(`filters.themes.${item.key}`)}
            </MutedText>
        ) : (
            <View style={styles.cards}>
                {Array.from({ length: columns }, (_, column) => (
                    <View key={column} style={styles.column}>
                        {item.filters[column] && <FilterCard filter={item.filters[column]} onMenu={openMenu} />}
                    </View>
                ))}
            </View>
        );

    return (
        <View style={[styles.screen, { marginLeft: left, marginRight: right }]}>
            <View style={styles.tabs}>
                <Segments
                    label={t('common.tabs.filters')}
                    options={FILTER_TABS.map((value) => ({ value, label: t(`filters.tabs.${value}`) }))}
                    value={tab}
                    onChange={(chosen) => dispatch(filterTabChosen(chosen))}
                />
            </View>
            {rows.length === 0 ? (
                <ScrollView contentContainerStyle={[styles.list, styles.screenful]}>
                    <EmptyNotice
                        icon="filter-outline"
                        title={t('filters.empty.title')}
                        message={t('filters.empty.message')}
                        action={{ label: t('filters.empty.action'), onPress: () => dispatch(filterTabChosen('templates')) }}
                    />
                </ScrollView>
            ) : (
                <LongList
                    // Starts again at the top when a filter is added, since that is where it goes.
                    key={`${tab} ${columns} ${saved[0]?.id}`}
                    data={rows}
                    tallRows
                    keyExtractor={({ key }) => key}
                    getItemType={({ type }) => type}
                    renderItem={renderRow}
                    contentContainerStyle={styles.list}
                />
            )}
            <NewFilterButton />
            {menu && <FilterMenu key={menu.opening} filter={menu.filter} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    tabs: { ...centredColumn, paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: space.m / 2 },
    list: { paddingHorizontal: space.page, paddingBottom: NEW_BUTTON_HEIGHT + 2 * space.page },
    screenful: { flexGrow: 1 },
    theme: { paddingTop: space.m, paddingBottom: 2 },
    cards: { flexDirection: 'row', gap: space.m, paddingVertical: space.m / 2 },
    column: { flex: 1 },
});
