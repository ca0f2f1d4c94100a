import { z } from 'zod';
import { FIGURES, MATCH_STATUSES, type FigureName, type MatchState } from '../football';

const isFigureName = (name: string): name is FigureName => FIGURES.some((figure) => figure.name === name);

export const leagueListSchema = z.object({
    sample: z.boolean(),
    leagues: z.array(
        z.object({
            id: z.string().min(1),
            name: z.string(),
            countryCode: z.string(),
            season: z.string(),
            version: z.string().min(1),
            // A list that version 1.1 sent or stored lacks the rest.
            kind: z.enum(['league', 'cup']).optional(),
            /** Lower comes first within a country. */
            rank: z.number().optional(),
            /** What else people call the league or its country. */
            searchNames: z.array(z.string()).optional(),
            /** Kick-offs, in milliseconds since 1970. */
            latestResult: z.number().nullable().optional(),
            nextFixture: z.number().nullable().optional(),
            /** Those that some result of its history has. A later backend may name some that this app does not know. */
            figures: z
                .array(z.string())
                .transform((names) => names.filter(isFigureName))
                .optional(),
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
