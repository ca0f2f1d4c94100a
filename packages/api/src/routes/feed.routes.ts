import { Router } from 'express';
import { admitOperator, takeMatches } from '../controllers/feed.controller';
import { validBody } from '../middleware/validate';
import type { Services } from '../services';
import { feedSchema, MAX_FEED_BYTES } from '../services/feed/feedSchema';

export function feedRoutes({ feed }: Services): Router {
    return Router().post('/feed/matches', admitOperator(feed), validBody(feedSchema, MAX_FEED_BYTES), takeMatches(feed));
}
