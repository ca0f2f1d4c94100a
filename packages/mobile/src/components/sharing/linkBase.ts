import { APP_LINK_BASE } from '@football-filter/shared';

/** A phone's links open the app, wherever its backend is. */
export const linkBase = (): string => APP_LINK_BASE;
