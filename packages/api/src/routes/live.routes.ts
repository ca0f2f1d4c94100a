import compression from 'compression';
import { Router } from 'express';
import { liveQuerySchema, showLiveScores } from '../controllers/live.controller';
import { validQuery } from '../middleware/validate';
import type { Services } from '../services';

export function liveRoutes({ live }: Services): Router {
    return Router().use('/live', compression()).get('/live', validQuery(liveQuerySchema), showLiveScores(live));
}
