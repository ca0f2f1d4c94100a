import { z } from 'zod';
import { MATCH_STATUSES, type MatchState } from '../football';

export const leagueListSchema = z.object({
    sample: z.boolean(),
    leagues: z.array(
        z.object({
            id: z.string().min(1),
            name: z.string(),
            countryCode: z.string(),
            season: z.string(),
            version: z.string().min(1),
        })
    ),
});
export type LeagueList = z.infer<typeof leagueListSchema>;
export type ListedLeague = LeagueList['leagues'][number];

export const MAX_LIVE_IDS = 200;

/** On the wire the kick-off is an ISO time; `z.encode` writes it and `parse` reads it. */
const isoTime = z.codec(z.iso.datetime(), z.number(), {
    decode: (text) => Date.parse(text),
    encode: (time) => new Date(time).toISOString(),
});

const scoreSchema = z.tuple([z.int(), z.int()]).nullable();

export const matchStateSchema = z.object({
    id: z.string(),
    status: z.enum(MATCH_STATUSES),
    minute: z.int().nullable(),
    homeGoals: z.int().nullable(),
    awayGoals: z.int().nullable(),
    ending: z.object({ extraTime: scoreSchema, shootOut: scoreSchema }).optional(),
    kickoff: isoTime,
    timeKnown: z.boolean(),
}) satisfies z.ZodType<MatchState>;

export const liveScoresSchema = z.object({ matches: z.array(matchStateSchema) });
