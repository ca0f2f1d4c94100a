import { router } from 'expo-router';
import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Page } from '@/components/common';
import { selectFavourites } from '@/state/favourites/favouritesSlice';
import { useAppSelector } from '@/state/hooks';
import { FavouriteList } from './loadFavouriteList';

export function FavouritesPage(): ReactElement {
    const { t } = useTranslation();
    const isEmpty = useAppSelector((state) => selectFavourites(state).length === 0);
    if (!isEmpty) {
        return (
            <Suspense>
                <FavouriteList />
            </Suspense>
        );
    }
    return (
        <Page>
            <EmptyNotice
                icon="star-outline"
                title={t('favourites.empty.title')}
                message={t('favourites.empty.message')}
                action={{ label: t('favourites.empty.action'), onPress: () => router.navigate('/') }}
            />
        </Page>
    );
}
