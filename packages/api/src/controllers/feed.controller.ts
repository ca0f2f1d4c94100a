import type { RequestHandler } from 'express';
import { bearerToken } from '../middleware/bearerToken';
import type { FeedService } from '../services/feed.service';

export function requireFeedToken(feed: FeedService): RequestHandler {
    return (request, _response, next) => {
        feed.checkToken(bearerToken(request));
        next();
    };
}

export function takeMatches(feed: FeedService): RequestHandler<Record<string, string>, unknown, Buffer | undefined> {
    return async (request, response) => {
        response.json(await feed.take(request.body ?? new Uint8Array()));
    };
}
