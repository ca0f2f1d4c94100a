import { credentialsSchema } from '@football-filter/shared';
import { Router } from 'express';
import { eraseAccount, signIn, signOut, signUp } from '../controllers/account.controller';
import { limitAttempts } from '../middleware/attemptLimit';
import { signedIn } from '../middleware/signedIn';
import { validBody } from '../middleware/validate';
import type { Services } from '../services';

export function accountRoutes(services: Services): Router {
    const { accounts, sessions } = services;
    return Router()
        .post('/auth/signup', limitAttempts({ failuresOnly: false }), validBody(credentialsSchema), signUp(accounts))
        .post('/auth/signin', limitAttempts({ failuresOnly: true }), validBody(credentialsSchema), signIn(accounts))
        .post('/auth/signout', signedIn(services), signOut(sessions))
        .delete('/account', signedIn(services), eraseAccount(accounts));
}
