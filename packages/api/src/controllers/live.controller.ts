import { liveScoresSchema, MAX_LIVE_IDS } from '@football-filter/shared';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { LiveService } from '../services/live.service';

export const liveQuerySchema = z.object({
    ids: z
        .string('expected match ids, separated by commas')
        .transform((ids) => ids.split(',').filter(Boolean))
        .pipe(z.array(z.string()).max(MAX_LIVE_IDS, `at most ${MAX_LIVE_IDS} ids a call`)),
});

export function showLiveScores(live: LiveService): RequestHandler<object, unknown, unknown, z.infer<typeof liveQuerySchema>> {
    return async (request, response) => {
        const matches = await live.statesOf(request.query.ids);
        response.set('Cache-Control', 'no-store').json(z.encode(liveScoresSchema, { matches }));
    };
}
