import { z } from 'zod';

/** Every way the backend refuses a call. The app translates the code; the message is for operators. */
const ERROR_CODES = [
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
export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorBodySchema = z.object({ error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }) });
