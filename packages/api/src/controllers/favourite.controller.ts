import type { FavouriteChoice } from '@football-filter/shared';
import { z } from 'zod';
import type { SessionHandler } from '../middleware/signedIn';
import type { FavouriteService } from '../services/favourite.service';

export const favouriteParamsSchema = z.object({ matchId: z.string().max(200) });
type FavouriteParams = z.infer<typeof favouriteParamsSchema>;

export function putFavourite(favourites: FavouriteService): SessionHandler<FavouriteChoice, FavouriteParams> {
    return async (request, response) => {
        await favourites.put(response.locals.session, request.params.matchId, request.body);
        response.status(204).end();
    };
}

export function removeFavourite(favourites: FavouriteService): SessionHandler<unknown, FavouriteParams> {
    return async (request, response) => {
        await favourites.remove(response.locals.session, request.params.matchId);
        response.status(204).end();
    };
}
