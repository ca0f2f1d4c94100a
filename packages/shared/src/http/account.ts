import { z } from 'zod';
import { DAY } from '../football';
import { matchStateSchema } from './football';

// Every runtime has it, but this package is compiled without their types.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt reads no further, so a longer password is refused instead of being cut short. */
export const MAX_PASSWORD_BYTES = 72;

export const MAX_FAVOURITES = 1000;
export const MAX_EVENTS_PER_CALL = 200;
/** This long after kick-off, a match gives no more notifications. */
export const EVENT_LIFETIME = 3 * DAY;

/** The form and the server both check with this. A password is normalised, since keyboards compose accents differently. */
export const credentialsSchema = z.object({
    email: z
        .string()
        .trim()
        .toLowerCase()
        .max(MAX_EMAIL_LENGTH, { abort: true })
        .pipe(z.email({ pattern: /^[^\s@\p{Cc}]+@[^\s@.\p{Cc}]+(\.[^\s@.\p{Cc}]+)+$/u })),
    password: z
        .string()
        .normalize('NFC')
        .refine((text) => [...text].length >= MIN_PASSWORD_LENGTH, {
            error: `expected at least ${MIN_PASSWORD_LENGTH} characters`,
            params: { problem: 'passwordTooShort' },
        })
        .refine((text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES, {
            error: `expected at most ${MAX_PASSWORD_BYTES} bytes`,
            params: { problem: 'passwordTooLong' },
        }),
});
export type Credentials = z.infer<typeof credentialsSchema>;

interface CredentialProblems {
    email?: 'emailInvalid';
    password?: 'passwordTooShort' | 'passwordTooLong';
}

/** What is wrong with each field, as a code for the form to translate. */
export function findCredentialProblems(credentials: Credentials): CredentialProblems {
    const problems: CredentialProblems = {};
    for (const issue of credentialsSchema.safeParse(credentials).error?.issues ?? []) {
        if (issue.code === 'custom') problems.password = issue.params?.problem;
        else problems.email = 'emailInvalid';
    }
    return problems;
}

export const sessionSchema = z.object({ token: z.string().min(1) });

export const favouriteChoiceSchema = z.object({ notify: z.boolean() });
export type FavouriteChoice = z.infer<typeof favouriteChoiceSchema>;

export const deviceSchema = z.object({ pushToken: z.string().min(1).max(256) });

const MATCH_EVENT_KINDS = ['kickoff', 'fullTime'] as const;
export type MatchEventKind = (typeof MATCH_EVENT_KINDS)[number];

/** `match` is as it stands when the event is collected, so a corrected score is never announced wrong. */
const matchEventSchema = z.object({
    id: z.int(),
    kind: z.enum(MATCH_EVENT_KINDS),
    match: matchStateSchema.extend({ home: z.string(), away: z.string() }),
});
export type MatchEvent = z.infer<typeof matchEventSchema>;

export const matchEventsSchema = z.object({ events: z.array(matchEventSchema) });

export const receiptSchema = z.object({ ids: z.array(z.int()).max(MAX_EVENTS_PER_CALL) });
