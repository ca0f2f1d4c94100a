import { INTERNATIONAL } from '@football-filter/shared';
import { findLeague } from '../../catalogue';
import { anyPair, groupBy } from '../../utils/collections';
import { partsOf, spellingKey, type NameParts } from './names';
import { seasonKey, type Appearance, type Spelling } from './spelling';

/** One line of an alias list, without case or accents. */
export interface ClubAlias {
    countryCode: string;
    list: string;
    club: string;
    alias: string;
}

/** Spellings that are taken to mean one club. */
export interface Club {
    spellings: Spelling[];
    names: NameParts[];
    appearances: Appearance[];
    listings: ClubAlias[];
}

/** Each spelling as a club of its own, with the entries that alias lists have for it. */
export function singleClubs(spellings: Spelling[], aliases: ClubAlias[]): Club[] {
    const byAlias = groupBy(aliases, ({ alias }) => alias);
    return spellings.map((spelling) => ({
        spellings: [spelling],
        names: [partsOf(spelling)],
        appearances: [...spelling.appearances],
        listings: unambiguous(byAlias.get(spellingKey(spelling.name)) ?? []),
    }));
}

/** A name that one list gives to several clubs means the club that bears it, or else none. */
function unambiguous(listings: ClubAlias[]): ClubAlias[] {
    return [...groupBy(listings, ({ list }) => list).values()].flatMap((entries) =>
        entries.length === 1 ? entries : entries.filter(({ club, alias }) => club === alias)
    );
}

/** What the matches themselves rule out, whatever a list says. */
export function cannotBeOne(one: Club, other: Club): boolean {
    const seenApart = anyPair(one.spellings, other.spellings, (a, b) => a.apartFrom.includes(b.id) || b.apartFrom.includes(a.id));
    return seenApart || playedInDifferentDivisions(one, other);
}

/** What likeness may not overrule. */
export function areToldApart(one: Club, other: Club): boolean {
    const sideBySide = anyPair(one.appearances, other.appearances, (a, b) => a.source === b.source && isSameSeason(a, b));
    return sideBySide || areKnownApart(one, other);
}

export function areKnownApart(one: Club, other: Club): boolean {
    return (
        anyPair(one.spellings, other.spellings, (a, b) => a.identSource !== null && a.identSource === b.identSource) ||
        anyPair(one.listings, other.listings, (a, b) => a.list === b.list && a.club !== b.club) ||
        cannotBeOne(one, other)
    );
}

export function shareSeason(one: Club, other: Club): boolean {
    return anyPair(one.appearances, other.appearances, isSameSeason);
}

export function shareSource(one: Club, other: Club): boolean {
    return anyPair(one.appearances, other.appearances, (a, b) => a.source === b.source);
}

/** Whether the one is seen within two years of the other, as a club that goes on under a new spelling would be. */
export function areContemporaries(one: Club, other: Club): boolean {
    return anyPair(one.appearances, other.appearances, (a, b) => Math.abs(parseInt(a.season) - parseInt(b.season)) <= 2);
}

/** A club that is seen only in continental cups must have come from its country's top division, where it goes by another name. */
export function isEntrantOf(entrant: Club, domestic: Club): boolean {
    return (
        entrant.appearances.every(({ leagueId }) => findLeague(leagueId)?.countryCode === INTERNATIONAL) &&
        domestic.appearances.some(({ leagueId }) => leagueId.endsWith('.1')) &&
        areContemporaries(entrant, domestic)
    );
}

function playedInDifferentDivisions(one: Club, other: Club): boolean {
    const [ones, others] = [one, other].map(({ appearances }) => appearances.filter(({ regular }) => regular));
    const playsBoth = (appearances: Appearance[], division: Appearance): boolean =>
        appearances.some((appearance) => seasonKey(appearance) === seasonKey(division));
    return anyPair(ones, others, (a, b) => a.season === b.season && !playsBoth(ones, b) && !playsBoth(others, a));
}

function isSameSeason(one: Appearance, other: Appearance): boolean {
    return one.leagueId === other.leagueId && one.season === other.season;
}
