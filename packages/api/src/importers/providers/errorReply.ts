import { z } from 'zod';
import { quoted, UnreadableFile } from '../errors';
import type { Reader } from '../Reader';

const LONGEST_MESSAGE = 300;

const messages = z.union([z.array(z.unknown()).min(1), z.record(z.string(), z.unknown()).transform(Object.values)]);

/** API-Football lists its errors beside an empty response. football-data.org and API gateways send a lone message. */
const errorSchema = z.union([
    z.object({ errors: messages.refine(({ length }) => length > 0) }).transform(({ errors }) => errors.map(asText).join(' ')),
    z
        .object({ message: z.string(), matches: z.undefined().optional(), response: z.undefined().optional() })
        .transform(({ message }) => message),
]);

function asText(error: unknown): string {
    const parts = typeof error === 'object' && error !== null ? Object.values(error) : [error];
    return parts.filter((part) => typeof part === 'string').join(' ');
}

/** A reply that was saved although the call failed, as when the day's quota is used up. */
export const errorReply: Reader = {
    kind: 'api-football',
    recognises: ({ json }) => errorSchema.safeParse(json).success,
    read({ json }) {
        throw new UnreadableFile(`it holds only the provider's error: ${quoted(errorSchema.parse(json), LONGEST_MESSAGE)}`);
    },
};
