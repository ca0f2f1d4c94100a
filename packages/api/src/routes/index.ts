import type { Router } from 'express';
import type { Services } from '../services';
import { healthRoutes } from './health.routes';
import { leagueRoutes } from './league.routes';
import { liveRoutes } from './live.routes';

/** Every call of the API. Each router spells out its full paths. */
export function apiRoutes(services: Services): Router[] {
    return [leagueRoutes(services), liveRoutes(services), healthRoutes(services)];
}
