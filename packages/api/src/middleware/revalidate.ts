import type { RequestHandler } from 'express';

/** Caches may keep the answer, but must check its ETag before each use. */
export const revalidate: RequestHandler<object> = (request, response, next) => {
    // `fetch` sends `no-cache` along with every If-None-Match, and Express would then never answer 304.
    request.headers['cache-control'] = undefined;
    response.setHeader('Cache-Control', 'public, no-cache');
    next();
};
