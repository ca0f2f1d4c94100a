import { decode, encodeURI as encodeForUrl } from 'js-base64';
import { z } from 'zod';
import { MAX_CRITERIA, MAX_DAYS_AHEAD, MAX_LINK_LENGTH } from './limits';
import { criterionSchema } from './schema';
import type { Criterion, NamedFilter } from './types';

const LINK_VERSION = 1;
const LINK_START = 'footballfilter://shared?f=';
const LINK_IN_TEXT = /footballfilter:\/\/\/?shared\/?\?f=([\w-]*)/i;

/** A criterion travels as its values in this order, which keeps ten of them well within the limit. */
const TUPLE_FIELDS = [
    'subject',
    'venue',
    'window',
    'measureKey',
    'aggregation',
    'comparator',
    'threshold',
    'perMatchComparator',
    'perMatchValue',
] as const satisfies (keyof Criterion)[];

const tupleSchema = z
    .array(z.unknown())
    .max(TUPLE_FIELDS.length)
    .transform((values): unknown => Object.fromEntries(values.map((value, position) => [TUPLE_FIELDS[position], value])))
    .pipe(criterionSchema);

const versionSchema = z.object({ v: z.int() });

const payloadSchema = z.object({
    v: z.literal(LINK_VERSION),
    n: z.string(),
    d: z.int().min(1).max(MAX_DAYS_AHEAD),
    l: z
        .string()
        .transform((ids) => (ids === '' ? [] : ids.split(',')))
        .pipe(z.array(z.string().min(1))),
    c: z.array(tupleSchema).min(1).max(MAX_CRITERIA),
});

export type EncodedLink = { status: 'ok'; link: string } | { status: 'tooLong' };

/** An `ok` filter is well formed, but its criteria may still break a rule, which the builder then shows. */
export type DecodedLink = { status: 'ok'; filter: NamedFilter } | { status: 'invalid' | 'newerVersion' | 'tooLong' };

function toTuple(criterion: Criterion): unknown[] {
    const values = TUPLE_FIELDS.map((field) => criterion[field]);
    while (values[values.length - 1] === undefined) values.pop();
    return values;
}

export function encodeFilterLink({ name, criteria, daysAhead, leagueIds }: NamedFilter): EncodedLink {
    const payload = { v: LINK_VERSION, n: name, d: daysAhead, l: leagueIds.join(','), c: criteria.map(toTuple) };
    const link = LINK_START + encodeForUrl(JSON.stringify(payload));
    return link.length > MAX_LINK_LENGTH ? { status: 'tooLong' } : { status: 'ok', link };
}

function readJson(payload: string): unknown {
    try {
        return JSON.parse(decode(payload));
    } catch {
        return undefined;
    }
}

/** Reads the link's `f` parameter, as a router hands it over. */
export function decodeFilterPayload(payload: string): DecodedLink {
    if (LINK_START.length + payload.length > MAX_LINK_LENGTH) return { status: 'tooLong' };

    const json = readJson(payload);
    const version = versionSchema.safeParse(json);
    if (version.success && version.data.v > LINK_VERSION) return { status: 'newerVersion' };

    const { data } = payloadSchema.safeParse(json);
    if (!data) return { status: 'invalid' };
    return { status: 'ok', filter: { name: data.n, criteria: data.c, daysAhead: data.d, leagueIds: data.l } };
}

/** The `f` parameter of a link, also from the middle of a pasted message. Empty where there is no link. */
export function payloadOfLink(text: string): string {
    return LINK_IN_TEXT.exec(text)?.[1] ?? '';
}

export function decodeFilterLink(text: string): DecodedLink {
    return decodeFilterPayload(payloadOfLink(text));
}
