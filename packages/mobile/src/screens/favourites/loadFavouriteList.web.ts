import { lazy } from 'react';

/** Its swipe brings a megabyte of gesture and animation code, which no other screen needs. */
export const FavouriteList = lazy(() => import('./FavouriteList'));
