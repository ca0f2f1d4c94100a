import type { ErrorCode } from '@football-filter/shared';

/** Throw one anywhere under a route, and the caller gets `{ error: { code, message } }` with the fitting status. */
export class HttpError extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string
    ) {
        super(message);
    }
}
