import fc from 'fast-check';
import { decode, encodeURI as encodeForUrl } from 'js-base64';
import {
    decodeFilterLink,
    encodeFilterLink,
    namedFilterSchema,
    newCriterion,
    payloadOfLink,
    type LinkOptions,
    type NamedFilter,
} from '..';
import { validCriterion } from './arbitraries';

const anyFilter = fc.record({
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 60 }),
    criteria: fc.array(validCriterion(20), { minLength: 1, maxLength: 10 }),
    daysAhead: fc.integer({ min: 1, max: 14 }),
    leagueIds: fc.subarray(['eng.1', 'es.2', 'de.cup', 'tr.1']),
});

function linkOf(filter: NamedFilter, options?: LinkOptions): string {
    const encoded = encodeFilterLink(filter, options);
    if (encoded.status !== 'ok') throw new Error(encoded.status);
    return encoded.link;
}

const linkHolding = (payload: unknown) => `footballfilter://shared?f=${encodeForUrl(JSON.stringify(payload))}`;
const plain = { name: 'Home form', criteria: [newCriterion()], daysAhead: 3, leagueIds: [] };

test('any filter comes back from its link, whatever the script of its name', () => {
    fc.assert(
        fc.property(anyFilter, (filter) => {
            expect(linkOf(filter)).toMatch(/^footballfilter:\/\/shared\?f=[\w-]+$/);
            expect(decodeFilterLink(linkOf(filter))).toEqual({ status: 'ok', filter });
        }),
        { seed: 7, numRuns: 300 }
    );
});

test('a damaged link is refused or gives a well-formed filter, and never throws', () => {
    fc.assert(
        fc.property(anyFilter, fc.nat(), fc.nat(20), fc.string(), (filter, place, removed, inserted) => {
            const link = linkOf(filter);
            const at = place % link.length;
            const decoded = decodeFilterLink(link.slice(0, at) + inserted + link.slice(at + removed));
            expect(decoded.status !== 'ok' || namedFilterSchema.safeParse(decoded.filter).success).toBe(true);
            expect(decodeFilterLink(link.slice(0, at))).toEqual({ status: 'invalid' });
        }),
        { seed: 7, numRuns: 500 }
    );
});

test('a link is found within a message', () => {
    expect(decodeFilterLink(`Try this: ${linkOf(plain)}. It works!`)).toEqual({ status: 'ok', filter: plain });
});

test('the version is checked before anything else', () => {
    expect(decodeFilterLink(linkHolding({ v: 3, unheardOf: true }))).toEqual({ status: 'newerVersion' });
    for (const payload of [null, [], { v: 0 }, { v: 1 }, { v: 1, n: '', d: 3, l: '', c: [] }]) {
        expect(decodeFilterLink(linkHolding(payload))).toEqual({ status: 'invalid' });
    }
});

test('a link over 2,000 characters is neither made nor read', () => {
    const leagueIds = Array.from({ length: 250 }, (_, number) => `xx.${number}`);
    expect(encodeFilterLink({ ...plain, leagueIds })).toEqual({ status: 'tooLong' });
    expect(decodeFilterLink(linkHolding({ n: 'a'.repeat(2000) }))).toEqual({ status: 'tooLong' });
});

const versionOf = (link: string): number => JSON.parse(decode(payloadOfLink(link))).v;

test('a link is version 1 unless it needs more, and reads as version 1.1 of the app wrote it', () => {
    const written = linkHolding({ v: 1, n: 'Home form', d: 3, l: '', c: [['home', 'home', 5, 'win', 'count', 'gte', 3, 'eq', 1]] });
    expect(linkOf({ ...plain, criteria: [{ ...newCriterion(), scope: 'all' }] })).toBe(written);
    expect(decodeFilterLink(written)).toEqual({ status: 'ok', filter: plain });
    for (const change of [{ subject: 'both' }, { scope: 'season' }, { aggregation: 'share' }] as const) {
        expect(versionOf(linkOf({ ...plain, criteria: [{ ...newCriterion(), ...change }] }))).toBe(2);
    }
});

test('all leagues but one travel as the one left out, and never become all leagues', () => {
    const allLeagueIds = Array.from({ length: 250 }, (_, number) => `xx.${number}`);
    const filter = { ...plain, leagueIds: allLeagueIds.slice(1) };
    const link = linkOf(filter, { allLeagueIds });
    expect(versionOf(link)).toBe(2);
    expect(decodeFilterLink(link, allLeagueIds)).toEqual({ status: 'ok', filter });
    expect([decodeFilterLink(link), decodeFilterLink(link, ['xx.0'])]).toEqual(Array(2).fill({ status: 'needsLeagues' }));
    expect(versionOf(linkOf({ ...plain, leagueIds: ['xx.1'] }, { allLeagueIds }))).toBe(1);
});

test('a link opens however e-mail wraps and quotes it, with words after it, from the app or the web', () => {
    const anyBase = fc.constantFrom(undefined, 'https://football.example/shared');
    const anyBreak = fc.constantFrom('\n', '\r\n', '\n> ', ' ');
    fc.assert(
        fc.property(anyFilter, anyBase, anyBreak, fc.integer({ min: 10, max: 80 }), (filter, base, lineBreak, width) => {
            const lines = `Look: ${linkOf(filter, { base })}`.match(new RegExp(`.{1,${width}}`, 'g'))!;
            expect(decodeFilterLink([...lines, 'Best wishes'].join(lineBreak))).toEqual({ status: 'ok', filter });
        }),
        { seed: 7, numRuns: 100 }
    );
});
