import type { Credentials } from '@football-filter/shared';
import type { RequestHandler } from 'express';
import type { SessionHandler } from '../middleware/signedIn';
import type { AccountService } from '../services/account.service';
import type { SessionService } from '../services/session.service';

type CredentialsHandler = RequestHandler<object, unknown, Credentials>;

export function signUp(accounts: AccountService): CredentialsHandler {
    return async (request, response) => {
        const token = await accounts.signUp(request.body);
        response.status(201).set('Cache-Control', 'no-store').json({ token });
    };
}

export function signIn(accounts: AccountService): CredentialsHandler {
    return async (request, response) => {
        const token = await accounts.signIn(request.body);
        response.set('Cache-Control', 'no-store').json({ token });
    };
}

export function signOut(sessions: SessionService): SessionHandler {
    return async (_request, response) => {
        await sessions.end(response.locals.session);
        response.status(204).end();
    };
}

export function eraseAccount(accounts: AccountService): SessionHandler {
    return async (_request, response) => {
        await accounts.erase(response.locals.session.accountId);
        response.status(204).end();
    };
}
