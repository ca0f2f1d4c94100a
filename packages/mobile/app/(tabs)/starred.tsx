import type { ReactElement } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { FavouritesPage } from '@/screens/favourites/FavouritesPage';

export default function FavouritesRoute(): ReactElement {
    return (
        <TabScreen name="favourites">
            <FavouritesPage />
        </TabScreen>
    );
}
