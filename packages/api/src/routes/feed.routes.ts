import express, { Router } from 'express';
import { requireFeedToken, takeMatches } from '../controllers/feed.controller';
import { MAX_FEED_BYTES } from '../importers';
import type { Services } from '../services';

// Any content type, since `curl --data-binary @-` calls a piped reply a form.
const readBody = express.raw({ type: () => true, limit: MAX_FEED_BYTES });

export function feedRoutes({ feed }: Services): Router {
    return Router().post('/feed/matches', requireFeedToken(feed), readBody, takeMatches(feed));
}
