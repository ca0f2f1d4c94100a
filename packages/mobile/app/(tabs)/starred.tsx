export { FavouriteList as default } from '@/components/favourites/FavouriteList';
