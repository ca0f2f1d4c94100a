export { default as FavouriteList } from './FavouriteList';
