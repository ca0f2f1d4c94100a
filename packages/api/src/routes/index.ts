import type { Router } from 'express';
import type { Services } from '../services';
import { accountRoutes } from './account.routes';
import { favouriteRoutes } from './favourite.routes';
import { feedRoutes } from './feed.routes';
import { healthRoutes } from './health.routes';
import { leagueRoutes } from './league.routes';
import { liveRoutes } from './live.routes';
import { notificationRoutes } from './notification.routes';

/** Every call of the API. Each router spells out its full paths. */
export function apiRoutes(services: Services): Router[] {
    return [
        leagueRoutes(services),
        liveRoutes(services),
        accountRoutes(services),
        favouriteRoutes(services),
        notificationRoutes(services),
        feedRoutes(services),
        healthRoutes(services),
    ];
}
