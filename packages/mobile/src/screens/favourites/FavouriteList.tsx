import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SectionHeading } from '@/components/common';
import { useLivePolling } from '@/hooks/useLivePolling';
import { useNow } from '@/hooks/useNow';
import { selectFavourites, selectStarredMatches } from '@/state/favourites/favouritesSlice';
import { refreshFavourites } from '@/state/favourites/following';
import { inSections, type FavouriteListItem } from '@/state/favourites/sections';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { centredColumn, space } from '@/styles';
import { FavouriteRow } from './FavouriteRow';
import { NotificationsOffNote } from './NotificationsOffNote';

const keyOf = (item: FavouriteListItem): string => (typeof item === 'string' ? item : `match ${item.match.id}`);
const typeOf = (item: FavouriteListItem): string => typeof item;

// A match moves to another section as it starts and ends, and the view must not follow it there.
const NO_ANCHORING = { disabled: true };

export default function FavouriteList(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const now = useNow();
    const favourites = useAppSelector(selectFavourites);
    const items = useMemo(() => inSections(favourites, now), [favourites, now]);
    const [refreshing, setRefreshing] = useState(false);

    useLivePolling(useAppSelector(selectStarredMatches), refreshFavourites);

    async function refresh(): Promise<void> {
        setRefreshing(true);
        await dispatch(refreshFavourites());
        setRefreshing(false);
    }

    return (
        <GestureHandlerRootView>
            <FlashList
                data={items}
                extraData={now}
                keyExtractor={keyOf}
                getItemType={typeOf}
                renderItem={({ item }) => (
                    <View style={[centredColumn, typeof item === 'string' && styles.heading]}>
                        {typeof item === 'string' ? (
                            <SectionHeading title={t(`favourites.sections.${item}`)} />
                        ) : (
                            <FavouriteRow favourite={item} now={now} />
                        )}
                    </View>
                )}
                ListHeaderComponent={NotificationsOffNote}
                refreshing={refreshing}
                onRefresh={refresh}
                tabIndex={0}
                maintainVisibleContentPosition={NO_ANCHORING}
                contentContainerStyle={styles.list}
            />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    list: { paddingBottom: space.section },
    heading: { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.s },
});
