import { MINUTE } from '@football-filter/shared';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../services/httpError';

export const MAX_ATTEMPTS = 20;

/** Counts for each address. With `failuresOnly`, the many people behind one address do not lock each other out. */
export function limitAttempts({ failuresOnly }: { failuresOnly: boolean }): RequestHandler {
    return rateLimit({
        windowMs: 15 * MINUTE,
        limit: MAX_ATTEMPTS,
        skipSuccessfulRequests: failuresOnly,
        standardHeaders: true,
        legacyHeaders: false,
        // Anyone can send these headers. They count only as far as TRUST_PROXY says, and are no cause for a warning.
        validate: { xForwardedForHeader: false, forwardedHeader: false },
        handler: (_request, _response, next) => next(new HttpError('tooManyRequests', 'Too many attempts. Try again later.')),
    });
}
