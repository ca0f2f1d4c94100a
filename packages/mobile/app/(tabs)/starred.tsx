export { FavouriteList as default } from '@/screens/favourites/FavouriteList';
