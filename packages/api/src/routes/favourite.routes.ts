import { favouriteChoiceSchema } from '@football-filter/shared';
import { Router } from 'express';
import { favouriteParamsSchema, putFavourite, removeFavourite } from '../controllers/favourite.controller';
import { signedIn } from '../middleware/signedIn';
import { validBody, validParams } from '../middleware/validate';
import type { Services } from '../services';

export function favouriteRoutes(services: Services): Router {
    const { favourites } = services;
    const validMatchId = validParams(favouriteParamsSchema);
    return Router()
        .put('/favourites/:matchId', signedIn(services), validMatchId, validBody(favouriteChoiceSchema), putFavourite(favourites))
        .delete('/favourites/:matchId', signedIn(services), validMatchId, removeFavourite(favourites));
}
