import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. Never its headers, query or body, which is where the secrets are. */
export function logRequests(logger: Logger): RequestHandler {
    return ({ method, path }, response, next) => {
        const start = performance.now();
        response.on('finish', () =>
            logger.debug({ method, path, status: response.statusCode, ms: Math.round(performance.now() - start) }, 'Request')
        );
        next();
    };
}
