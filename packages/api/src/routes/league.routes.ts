import { Router } from 'express';
import { listLeagues, sendSnapshot } from '../controllers/league.controller';
import { revalidate } from '../middleware/revalidate';
import type { Services } from '../services';

export function leagueRoutes({ leagues }: Pick<Services, 'leagues'>): Router {
    return Router()
        .get('/leagues/:id/snapshot', revalidate, sendSnapshot(leagues))
        .get('/leagues', revalidate, listLeagues(leagues));
}
