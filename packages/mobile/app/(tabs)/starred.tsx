export { FavouritesPage as default } from '@/screens/favourites/FavouritesPage';
