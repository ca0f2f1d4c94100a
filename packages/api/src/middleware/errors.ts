import type { ErrorCode } from '@football-filter/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { DatabaseUnavailableError } from '../db/database';
import { HttpError } from '../services/httpError';

const HTTP_STATUS: Record<ErrorCode, number> = {
    invalidRequest: 400,
    unauthorized: 401,
    wrongCredentials: 401,
    notFound: 404,
    emailTaken: 409,
    tooLarge: 413,
    tooManyRequests: 429,
    internal: 500,
    unavailable: 503,
};

/** SQLSTATEs for text that PostgreSQL cannot hold, such as a NUL character. */
const UNSTORABLE_TEXT = ['22021', '22P05'];

export const rejectUnknownPath: RequestHandler = (request) => {
    throw new HttpError('notFound', `There is no ${request.method} call at this path.`);
};

export function sendErrors(logger: Logger): ErrorRequestHandler {
    // Express knows an error handler by its four parameters.
    return (error, request, response, _next) => {
        const { code, message } = asHttpError(error);
        if (HTTP_STATUS[code] >= 500) logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
        if (response.headersSent) response.destroy();
        else response.status(HTTP_STATUS[code]).set('Cache-Control', 'no-store').json({ error: { code, message } });
    };
}

function asHttpError(error: Error & { status?: number; type?: string; limit?: number; code?: string }): HttpError {
    if (error instanceof HttpError) return error;
    if (error instanceof DatabaseUnavailableError) return new HttpError('unavailable', 'The database does not answer.');
    if (error.type === 'entity.too.large') return new HttpError('tooLarge', `The body is over the limit of ${error.limit} bytes.`);
    // The parser's own message quotes the body, which can hold a password.
    if (error.type === 'entity.parse.failed') return new HttpError('invalidRequest', 'The body is not valid JSON.');
    if (error.status && error.status < 500) return new HttpError('invalidRequest', error.message);
    if (UNSTORABLE_TEXT.includes(error.code ?? '')) return new HttpError('invalidRequest', 'Text may not hold a NUL character.');
    return new HttpError('internal', 'Something went wrong on the server.');
}
