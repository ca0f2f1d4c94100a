import { readFile } from 'node:fs/promises';
import {
    decodeFilterLink,
    describeProblem,
    filterFileSchema,
    MAX_LINK_LENGTH,
    validateFilter,
    type NamedFilter,
} from '@football-filter/shared';
import type { z } from 'zod';

const LINK = /^\s*[a-z]+:\/\//i;

const LINK_PROBLEMS = {
    invalid: 'Invalid link.',
    newerVersion: 'Update football-filter to open this link.',
    tooLong: `A link has at most ${MAX_LINK_LENGTH} characters.`,
    needsLeagues: 'The link leaves out every league that the database has.',
};

/**
 * Reads a share link or a JSON file, and refuses what it can before the database is opened.
 * A link may name the leagues left out, so the filter itself waits for the ids of them all.
 */
export async function readFilter(source: string): Promise<(allLeagueIds: readonly string[]) => NamedFilter> {
    if (!LINK.test(source)) {
        const filter = runnable(await fromFile(source));
        return () => filter;
    }
    const filterFor = (allLeagueIds: readonly string[]): NamedFilter => runnable(fromLink(source, allLeagueIds));
    if (decodeFilterLink(source).status !== 'needsLeagues') filterFor([]);
    return filterFor;
}

function runnable(filter: NamedFilter): NamedFilter {
    const problems = validateFilter(filter);
    if (problems.length > 0) throw invalidFilter(problems.map(describeProblem));
    return filter;
}

function fromLink(link: string, allLeagueIds: readonly string[]): NamedFilter {
    const decoded = decodeFilterLink(link, allLeagueIds);
    if (decoded.status !== 'ok') throw new Error(LINK_PROBLEMS[decoded.status]);
    return decoded.filter;
}

function parseJson(bytes: Buffer): unknown {
    // JSON has no zero byte, and UTF-16 has one in every Latin letter.
    if (bytes.includes(0)) throw new Error('it is saved as UTF-16 ("Unicode"), or is not text. Save it as UTF-8.');
    return JSON.parse(new TextDecoder().decode(bytes));
}

async function fromFile(file: string): Promise<NamedFilter> {
    const json = await readFile(file)
        .then(parseJson)
        .catch((error: Error) => {
            throw new Error(`Cannot read ${file} as JSON: ${error.message.replace(/\s+/g, ' ')}`);
        });
    const result = filterFileSchema.safeParse(json);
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
