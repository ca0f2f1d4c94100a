import { nameForCopy, type Filter } from '@football-filter/shared';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { selectSavedFilters, selectShelf, selectTakenNames, shelfChosen, SHELVES } from '@/state/filters/filtersSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { CARD_WIDTH, centredColumn, space, useAppTheme } from '@/styles';
import { openInBuilder } from '../builder/openInBuilder';
import { EmptyNotice, Segments } from '../common';
import { ShareDialog } from '../sharing/ShareDialog';
import { FilterCard } from './FilterCard';
import { NameDialog } from './NameDialog';
import { useTemplates } from './useTemplates';

const FAB_HEIGHT = 56;

export function FiltersHome(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const dispatch = useAppDispatch();
    const shelf = useAppSelector(selectShelf);
    const saved = useAppSelector(selectSavedFilters);
    const takenNames = useAppSelector((state) => selectTakenNames(state));
    const templates = useTemplates();
    const [copy, setCopy] = useState<Filter>();
    const [shared, setShared] = useState<Filter>();

    const columns = Math.max(1, Math.floor((width - space.page) / (CARD_WIDTH * fontScale + space.m)));
    const offerCopy = useCallback(
        (filter: Filter) => setCopy({ ...filter, name: nameForCopy(filter.name, takenNames) }),
        [takenNames]
    );

    return (
        <View style={styles.screen}>
            <View style={styles.shelves}>
                <Segments
                    label={t('common.tabs.filters')}
                    options={SHELVES.map((value) => ({ value, label: t(`filters.shelves.${value}`) }))}
                    value={shelf}
                    onChange={(chosen) => dispatch(shelfChosen(chosen))}
                />
            </View>
            <FlashList
                // Starts again at the top when a filter is added, since that is where it goes.
                key={`${shelf} ${columns} ${saved[0]?.id}`}
                data={shelf === 'mine' ? saved : templates}
                numColumns={columns}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <FilterCard filter={item} onDuplicate={offerCopy} onShare={setShared} />}
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                    <EmptyNotice
                        icon="filter-outline"
                        title={t('filters.empty.title')}
                        message={t('filters.empty.message')}
                        action={{ label: t('filters.empty.action'), onPress: () => dispatch(shelfChosen('templates')) }}
                    />
                }
            />
            <FAB
                icon="plus"
                label={t('filters.new')}
                color={colors.onPrimary}
                onPress={() => openInBuilder()}
                style={[styles.fab, { backgroundColor: colors.primary }]}
            />

            {copy && (
                <NameDialog
                    title={t('filters.duplicateTitle')}
                    filter={copy}
                    onRename={(name) => setCopy({ ...copy, name })}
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
    fab: { position: 'absolute', right: space.page, bottom: space.page },
});
