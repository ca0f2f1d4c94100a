import { decode, encodeURI as encodeForUrl, toUint8Array } from 'js-base64';
import { z } from 'zod';
import { scopeOf } from './criteria';
import { MAX_CRITERIA, MAX_DAYS_AHEAD, MAX_LINK_LENGTH } from './limits';
import { criterionSchema } from './schema';
import type { Criterion, NamedFilter } from './types';

/** Version 2 adds subjects, `asFixture`, `share`, the scope, and a list of the leagues left out. */
const NEWEST_VERSION = 2;

export const APP_LINK_BASE = 'footballfilter://shared';
const PARAMETER = '?f=';
const MAX_PAYLOAD_LENGTH = MAX_LINK_LENGTH - APP_LINK_BASE.length - PARAMETER.length;

/** The end of the app's own address or of a web one, and all that may be the payload. */
const LINK_IN_TEXT = /\/shared\/?\?f=([\w-]*)/i;
/** What e-mail adds when it wraps and quotes a long line. */
const WRAPPING = /[\s>\u00ad\u200b]+/g;
const CLOSING_BRACE = '}'.charCodeAt(0);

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
    'scope',
] as const satisfies (keyof Criterion)[];

const tupleSchema = z
    .array(z.unknown())
    .max(TUPLE_FIELDS.length)
    .transform((values): unknown =>
        Object.fromEntries(values.flatMap((value, position) => (value === null ? [] : [[TUPLE_FIELDS[position], value]])))
    )
    .pipe(criterionSchema);

const idsSchema = z
    .string()
    .transform((ids) => (ids === '' ? [] : ids.split(',')))
    .pipe(z.array(z.string().min(1)));

const versionSchema = z.object({ v: z.int() });

const payloadSchema = z.object({
    v: z.int().min(1),
    n: z.string(),
    d: z.int().min(1).max(MAX_DAYS_AHEAD),
    l: idsSchema,
    /** The leagues left out, in place of `l`. */
    x: idsSchema.optional(),
    c: z.array(tupleSchema).min(1).max(MAX_CRITERIA),
});

export interface LinkOptions {
    /** The address before `?f=`, which ends in `/shared`. */
    base?: string;
    /** Every league that there is. With them, a long choice of leagues can travel as those left out. */
    allLeagueIds?: readonly string[];
}

type EncodedLink = { status: 'ok'; link: string } | { status: 'tooLong' };

/**
 * An `ok` filter is well formed, but its criteria may still break a rule, which the builder then shows.
 * `needsLeagues`: the link names the leagues left out, and no other is known yet.
 */
export type DecodedLink =
    { status: 'ok'; filter: NamedFilter } | { status: 'invalid' | 'newerVersion' | 'tooLong' | 'needsLeagues' };

function toTuple(criterion: Criterion): unknown[] {
    const values = TUPLE_FIELDS.map((field) => (field === 'scope' && criterion.scope === 'all' ? undefined : criterion[field]));
    while (values[values.length - 1] === undefined) values.pop();
    return values;
}

function fitsVersion1(criterion: Criterion): boolean {
    const { subject, venue, aggregation } = criterion;
    return (
        (subject === 'home' || subject === 'away') &&
        venue !== 'asFixture' &&
        aggregation !== 'share' &&
        scopeOf(criterion) === 'all'
    );
}

export function encodeFilterLink(filter: NamedFilter, { base = APP_LINK_BASE, allLeagueIds = [] }: LinkOptions = {}): EncodedLink {
    const { name, criteria, daysAhead, leagueIds } = filter;
    const c = criteria.map(toTuple);
    const chosen = new Set(leagueIds);
    const leftOut = allLeagueIds.filter((id) => !chosen.has(id));
    const forms: object[] = [{ v: criteria.every(fitsVersion1) ? 1 : 2, n: name, d: daysAhead, l: leagueIds.join(), c }];
    if (chosen.size > 0 && leftOut.length < allLeagueIds.length)
        forms.push({ v: 2, n: name, d: daysAhead, l: '', x: leftOut.join(), c });

    const room = Math.min(MAX_PAYLOAD_LENGTH, MAX_LINK_LENGTH - base.length - PARAMETER.length);
    const payload = forms.map((form) => encodeForUrl(JSON.stringify(form))).find(({ length }) => length <= room);
    return payload ? { status: 'ok', link: base + PARAMETER + payload } : { status: 'tooLong' };
}

function readJson(payload: string): unknown {
    try {
        return JSON.parse(decode(payload));
    } catch {
        return undefined;
    }
}

/** Reads the link's `f` parameter, as a router hands it over. */
export function decodeFilterPayload(payload: string, allLeagueIds: readonly string[] = []): DecodedLink {
    if (payload.length > MAX_PAYLOAD_LENGTH) return { status: 'tooLong' };

    const json = readJson(payload);
    const version = versionSchema.safeParse(json);
    if (version.success && version.data.v > NEWEST_VERSION) return { status: 'newerVersion' };

    const { data } = payloadSchema.safeParse(json);
    if (!data) return { status: 'invalid' };
    const leftOut = data.v > 1 && data.x && new Set(data.x);
    const leagueIds = leftOut ? allLeagueIds.filter((id) => !leftOut.has(id)) : data.l;
    if (leftOut && leagueIds.length === 0) return { status: 'needsLeagues' };
    return { status: 'ok', filter: { name: data.n, criteria: data.c, daysAhead: data.d, leagueIds } };
}

/** Joining a message's lines also joins the words after the link to it. The payload ends where its JSON does. */
function withoutTrailingWords(joined: string): string {
    const examined = joined.slice(0, MAX_LINK_LENGTH);
    const bytes = toUint8Array(examined.length % 4 === 1 ? examined.slice(0, -1) : examined);
    for (let end = bytes.indexOf(CLOSING_BRACE); end >= 0; end = bytes.indexOf(CLOSING_BRACE, end + 1)) {
        const payload = joined.slice(0, Math.ceil(((end + 1) * 4) / 3));
        if (readJson(payload) !== undefined) return payload;
    }
    return joined;
}

/** The `f` parameter of a link, also from the middle of a pasted message that wraps it over lines. Empty where there is no link. */
export function payloadOfLink(text: string): string {
    return withoutTrailingWords(LINK_IN_TEXT.exec(text.replace(WRAPPING, ''))?.[1] ?? '');
}

export function decodeFilterLink(text: string, allLeagueIds?: readonly string[]): DecodedLink {
    return decodeFilterPayload(payloadOfLink(text), allLeagueIds);
}
