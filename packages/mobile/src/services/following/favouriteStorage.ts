import { matchStateSchema, type MatchSummary } from '@football-filter/shared';
import { z } from 'zod';
import { readStoredRecords, removeStored, writeStored } from '../storage';

const KEY_PREFIX = 'favourite:';

export interface Favourite {
    /** Its own copy, so that a favourite outlives the snapshot it was starred in. */
    match: MatchSummary;
    starredAt: number;
    notify: boolean;
}

/** What released versions have stored on people's phones. A change here must still read it. */
const favouriteSchema = z.object({
    match: matchStateSchema.extend({
        leagueId: z.string(),
        leagueName: z.string(),
        countryCode: z.string(),
        home: z.string(),
        away: z.string(),
        kickoff: z.number(),
        homeId: z.string().optional(),
        awayId: z.string().optional(),
    }),
    starredAt: z.number(),
    notify: z.boolean(),
}) satisfies z.ZodType<Favourite>;

export const favouriteStorage = {
    readAll: (): Promise<Favourite[]> => readStoredRecords(KEY_PREFIX, favouriteSchema),
    write: (favourite: Favourite): Promise<void> => writeStored(KEY_PREFIX + favourite.match.id, favourite),
    remove: (matchId: string): Promise<void> => removeStored(KEY_PREFIX + matchId),
};
