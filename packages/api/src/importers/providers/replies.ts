import { z } from 'zod';
import type { ProviderId, TeamName } from '../../ingest/records';
import type { BatchBuilder, Note } from '../BatchBuilder';
import { quoted, UnreadableFile, UnreadableLine } from '../errors';
import { orMissing } from '../fields/figures';
import { readName, readTeamName } from '../fields/names';
import { checkLimit } from '../limits';

/** A list whose entries are each checked by themselves, so that a bad one costs no other. */
export const entries = z.custom<unknown[]>(Array.isArray);

const goals = z.int().min(0).max(99).nullish();

/** A score as both providers write it. */
export const scorePair = z
    .object({ home: goals, away: goals })
    .nullish()
    .transform((score) =>
        typeof score?.home === 'number' && typeof score.away === 'number' ? [score.home, score.away] : undefined
    );

/** A time with its offset. Programs that pass a reply on may write a space for the `T`, or the offset without its colon. */
export const instant = z
    .string()
    .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/)
    .transform(Date.parse)
    .pipe(z.number());

/** Reads each entry of a reply as a line of its own, numbered from 1. */
export function eachEntry<Entry>(
    list: unknown[],
    schema: z.ZodType<Entry>,
    builder: BatchBuilder,
    read: (entry: Entry, line: number, note: Note) => void
): void {
    checkLimit('records', list.length);
    list.forEach((written, index) =>
        builder.line(index + 1, (note) => {
            const { data, error } = schema.safeParse(written);
            if (error) throw new UnreadableLine(`"${error.issues[0].path.join('.') || 'entry'}" is missing or cannot be read`);
            read(data, index + 1, note);
        })
    );
}

/** A provider's own data holds a few garbled names. Each costs its entry, where in another file it would mean a wrong encoding. */
export function providerName(text: string, role: string, read = readName): string {
    try {
        return read(text.replaceAll('&apos;', "'").replaceAll('&amp;', '&').trim(), role);
    } catch (error) {
        throw error instanceof UnreadableFile ? new UnreadableLine(`the ${role} ${quoted(text)} is garbled`) : error;
    }
}

export function providerTeam(providerId: ProviderId, name: string): TeamName {
    return { name: providerName(name, 'team', readTeamName), providerId };
}

export function providerReferee(name: string | null | undefined, note: Note): string | null {
    return name ? orMissing(() => providerName(name, 'referee'), note) : null;
}
