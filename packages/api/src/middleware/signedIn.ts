import type { RequestHandler } from 'express';
import type { Services } from '../services';
import { HttpError } from '../services/httpError';
import type { Session } from '../services/session.service';
import { bearerToken } from './bearerToken';

/** A handler that stands after `signedIn`, and so finds the session in `response.locals`. */
export type SessionHandler<Body = unknown, Params = object> = RequestHandler<Params, unknown, Body, object, { session: Session }>;

export function signedIn({ sessions, pruning }: Services): SessionHandler {
    return async (request, response, next) => {
        const token = bearerToken(request);
        const session = token && (await sessions.resume(token));
        if (!session) throw new HttpError('unauthorized', 'Sign in, and send the token as Authorization: Bearer <token>.');

        // Old rows come only from signed-in use, so that use also clears them away.
        await pruning.deleteOldRows();
        response.set('Cache-Control', 'no-store').locals.session = session;
        next();
    };
}
