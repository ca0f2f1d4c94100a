import { readFile } from 'node:fs/promises';
import {
    decodeFilterLink,
    describeProblem,
    MAX_LINK_LENGTH,
    namedFilterSchema,
    validateFilter,
    type NamedFilter,
} from '@football-filter/shared';
import type { z } from 'zod';

const LINK = /^\s*[a-z]+:\/\//i;

const LINK_PROBLEMS = {
    invalid: 'Invalid link.',
    newerVersion: 'Update football-filter to open this link.',
    tooLong: `A link has at most ${MAX_LINK_LENGTH} characters.`,
};

/** A filter that can be run, from a share link or the path of a JSON file. */
export async function readFilter(source: string): Promise<NamedFilter> {
    const filter = LINK.test(source) ? fromLink(source) : await fromFile(source);
    const problems = validateFilter(filter);
    if (problems.length > 0) throw invalidFilter(problems.map(describeProblem));
    return filter;
}

function fromLink(link: string): NamedFilter {
    const decoded = decodeFilterLink(link);
    if (decoded.status !== 'ok') throw new Error(LINK_PROBLEMS[decoded.status]);
    return decoded.filter;
}

async function fromFile(file: string): Promise<NamedFilter> {
    const json = await readFile(file)
        .then((bytes) => JSON.parse(new TextDecoder().decode(bytes)))
        .catch((error: Error) => {
            throw new Error(`Cannot read ${file} as JSON: ${error.message.replace(/\s+/g, ' ')}`);
        });
    const result = namedFilterSchema.safeParse(json);
    if (!result.success) throw invalidFilter(result.error.issues.map(describeIssue));
    return result.data;
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
    const [field = 'the file', position, ...rest] = path;
    const place = field === 'criteria' && typeof position === 'number' ? [`criterion ${position + 1}`, ...rest] : [field];
    return `${place.join(', ')}: ${message}`;
}

function invalidFilter(problems: string[]): Error {
    return new Error(['The filter is not valid.', ...problems].join('\n  '));
}
