import { Router } from 'express';
import { admitOperator, takeMatches } from '../controllers/feed.controller';
import { feedSchema, MAX_FEED_BYTES } from '../importers/feed/feedSchema';
import { validBody } from '../middleware/validate';
import type { Services } from '../services';

export function feedRoutes({ feed }: Services): Router {
    return Router().post('/feed/matches', admitOperator(feed), validBody(feedSchema, MAX_FEED_BYTES), takeMatches(feed));
}
