import { hash } from 'node:crypto';
import { INTERNATIONAL } from '@football-filter/shared';
import { GD, idPrefixOf } from './entry';
import { findLeague, leaguesOf } from './leagues';
import { leaguesNamed } from './names';
import { hasOtherProviderId, leagueOfProviderId, tierOfProviderId } from './providerIds';
import { readTitle, type Title } from './titles';
import type { CatalogueLeague, LeagueMention } from './types';

const LONGEST_SLUG = 20;
const LONGEST_PART = 10;
const HASH_LENGTH = 5;

/**
 * The catalogue's league that a source means, by the provider's id, else a known name, else the tier. Any other competition is
 * described from its country and name, and gets an id that depends on nothing else.
 */
export function leagueFor(mention: LeagueMention): CatalogueLeague {
    const title = readTitle(mention.women ? markedAsWomens(mention) : mention.name, mention.countryCode);
    return leagueOfProviderId(mention.providerId) ?? listedLeague(mention, title) ?? newLeague(mention, title);
}

function markedAsWomens({ name, countryCode }: LeagueMention): string {
    return readTitle(name, countryCode).category === 'women' ? name : `${name} Women`;
}

function listedLeague(mention: LeagueMention, title: Title): CatalogueLeague | undefined {
    if (title.category !== 'men') return undefined;
    const { countryCode, providerId, tier } = mention;
    const candidates = leaguesOf(countryCode).filter(({ id }) => !hasOtherProviderId(id, providerId));
    const ofTier = candidates.filter((league) => tier === undefined || league.tier === tier);

    const named = [mention.name, title.name, title.words.join(' ')].flatMap((name) => leaguesNamed(`${countryCode} ${name}`));
    const byTier = tier === undefined || title.group !== '' ? undefined : findLeague(`${idPrefixOf(countryCode)}.${tier}`);
    return [...named, byTier].find((league) => league && ofTier.includes(league));
}

function newLeague(mention: LeagueMention, title: Title): CatalogueLeague {
    const { countryCode } = mention;
    const topDivision = countryCode === INTERNATIONAL ? undefined : leaguesOf(countryCode).at(0);
    const tier = mention.tier ?? tierOfProviderId(mention.providerId) ?? null;
    const kind = mention.kind ?? (tier === null && (title.isCup || countryCode === INTERNATIONAL) ? 'cup' : 'league');
    return {
        id: newId(mention, title),
        name: title.name,
        countryCode,
        timeZone: topDivision?.timeZone ?? timeZoneOf(countryCode),
        kind,
        category: title.category,
        tier: kind === 'cup' ? null : tier,
        seasonKind: mention.seasonKind ?? topDivision?.seasonKind ?? (/^(UEFA|CAF|AFC) /.test(title.name) ? 'split' : 'calendar'),
        tieBreak: topDivision?.tieBreak ?? GD,
        knownAs: [],
    };
}

/** `it.serie-d-a`, `de.bundesliga-w`. A name that is too long, or not in Latin letters, gives its first word, its group and a hash. */
function newId({ countryCode }: LeagueMention, { words, group, category }: Title): string {
    const slug = [...words, ...(category === 'women' ? ['w'] : [])].join('-');
    const id = `${idPrefixOf(countryCode)}.${slug}`;
    if (/^[a-z0-9-]+$/.test(slug) && slug.length <= LONGEST_SLUG && !findLeague(id)) return id;

    const parts = [words[0] ?? '', group].map((part) => part.replace(/[^a-z0-9]/g, '').slice(0, LONGEST_PART));
    return `${idPrefixOf(countryCode)}.${[...parts.filter(Boolean), hash('sha256', slug, 'hex').slice(0, HASH_LENGTH)].join('-')}`;
}

function timeZoneOf(countryCode: string): string {
    // Node 20 has the getter, and later versions the method.
    const locale: Intl.Locale & { timeZones?: string[]; getTimeZones?(): string[] | undefined } = new Intl.Locale('und', {
        region: /^[A-Z]{2}$/.test(countryCode) ? countryCode : undefined,
    });
    return (locale.getTimeZones?.() ?? locale.timeZones)?.[0] ?? 'UTC';
}
