import { z } from 'zod';

/** Every way the backend refuses a call. The app translates the code; the message is for operators. */
export const REFUSAL_CODES = [
    'invalidRequest',
    'notFound',
    'tooLarge',
    'tooManyRequests',
    'unauthorized',
    'wrongCredentials',
    'emailTaken',
    'unavailable',
    'internal',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export const refusalSchema = z.object({ error: z.object({ code: z.enum(REFUSAL_CODES), message: z.string() }) });
