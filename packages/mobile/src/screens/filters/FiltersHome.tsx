import { nameForCopy, type Filter } from '@football-filter/shared';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyNotice, LongList, Segments } from '@/components/common';
import { NameDialog } from '@/components/filters/NameDialog';
import { openInBuilder } from '@/components/filters/openInBuilder';
import { useTemplates } from '@/components/filters/useTemplates';
import { ShareDialog } from '@/components/sharing/ShareDialog';
import { selectSavedFilters, selectFilterTab, selectTakenNames, filterTabChosen, FILTER_TABS } from '@/state/filters/filtersSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { CARD_WIDTH, centredColumn, LARGE_TEXT, space, useAppTheme } from '@/styles';
import { FilterCard } from './FilterCard';

const FAB_HEIGHT = 56;

export function FiltersHome(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const dispatch = useAppDispatch();
    const tab = useAppSelector(selectFilterTab);
    const saved = useAppSelector(selectSavedFilters);
    const takenNames = useAppSelector((state) => selectTakenNames(state));
    const templates = useTemplates();
    const [copy, setCopy] = useState<Filter>();
    const [shared, setShared] = useState<Filter>();

    const columns = Math.max(1, Math.floor((width - left - right - space.page) / (CARD_WIDTH * fontScale + space.m)));
    const filters = tab === 'mine' ? saved : templates;
    const offerCopy = useCallback(
        (filter: Filter) => setCopy({ ...filter, name: nameForCopy(filter.name, takenNames) }),
        [takenNames]
    );

    return (
        <View style={[styles.screen, { marginLeft: left, marginRight: right }]}>
            <View style={styles.shelves}>
                <Segments
                    label={t('common.tabs.filters')}
                    options={FILTER_TABS.map((value) => ({ value, label: t(`filters.shelves.${value}`) }))}
                    value={tab}
                    onChange={(chosen) => dispatch(filterTabChosen(chosen))}
                />
            </View>
            {filters.length === 0 ? (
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
                    data={filters}
                    tallRows
                    numColumns={columns}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <FilterCard filter={item} onDuplicate={offerCopy} onShare={setShared} />}
                    contentContainerStyle={styles.list}
                />
            )}
            <FAB
                icon="plus"
                label={fontScale > LARGE_TEXT ? undefined : t('filters.new')}
                accessibilityLabel={t('filters.new')}
                color={colors.onPrimary}
                onPress={() => openInBuilder()}
                style={[styles.fab, { backgroundColor: colors.primary }]}
            />

            {copy && (
                <NameDialog
                    title={t('filters.duplicateTitle')}
                    filter={copy}
                    onSaved={() => setCopy(undefined)}
                    onDismiss={() => setCopy(undefined)}
                />
            )}
            {shared && <ShareDialog filter={shared} onDismiss={() => setShared(undefined)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    shelves: { ...centredColumn, paddingHorizontal: space.page, paddingTop: space.m, paddingBottom: space.m / 2 },
    list: { paddingHorizontal: space.page - space.m / 2, paddingBottom: FAB_HEIGHT + 2 * space.page },
    screenful: { flexGrow: 1 },
    fab: { position: 'absolute', right: space.page, bottom: space.page },
});
