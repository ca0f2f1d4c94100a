import { anyPair } from '../../utils/collections';
import { areTwoMatches, sharedDays } from './calendars';
import { liesWithin, type Club } from './clubs';
import type { Appearance } from './types';

/** Files have the odd wrong date or score, so one clash does not outweigh this many days on which the two agree. */
const DAYS_PER_CLASH = 5;

/** What the matches themselves rule out, whatever an alias list says. */
export function cannotBeOne(one: Club, other: Club): boolean {
    return playInDifferentDivisions(one, other) || playOnTheSameDays(one, other);
}

export function haveDifferentIds(one: Club, other: Club): boolean {
    return (
        anyPair(one.spellings, other.spellings, (a, b) => a.vouchedBy !== undefined && a.vouchedBy === b.vouchedBy) &&
        !haveSameProviderId(one, other)
    );
}

export function haveSameProviderId(one: Club, other: Club): boolean {
    return anyPair(one.spellings, other.spellings, (a, b) => a.providerId !== undefined && a.providerId === b.providerId);
}

/** What no name may overrule. */
export function areKnownApart(one: Club, other: Club): boolean {
    return (
        (one.domestic !== undefined && other.domestic !== undefined) ||
        !(liesWithin(one.region, other.region) || liesWithin(other.region, one.region)) ||
        haveDifferentIds(one, other) ||
        anyPair(one.listings, other.listings, (a, b) => a.list === b.list && a !== b) ||
        cannotBeOne(one, other)
    );
}

/** `CSKA Sofia` and `CSKA 1948 Sofia`: two names in one season of a competition are never joined by likeness. */
export function areOnOneRoster(one: Club, other: Club): boolean {
    return anyPair(one.appearances, other.appearances, (a, b) => a.roster === b.roster && isSameSeason(a, b));
}

export function isSameSeason(one: Appearance, other: Appearance): boolean {
    return one.season === other.season && one.leagueId === other.leagueId;
}

function playOnTheSameDays(one: Club, other: Club): boolean {
    const days = sharedDays(one, other);
    const clashes = days.filter((pairs) => pairs.some(([a, b]) => areTwoMatches(a, b))).length;
    return clashes * DAYS_PER_CLASH > days.length - clashes;
}

/** Only divisions of a known tier count, since a club may also play in a state or a winter league. */
function playInDifferentDivisions(one: Club, other: Club): boolean {
    const [ones, others] = [one, other].map(({ appearances }) =>
        appearances.filter(({ regular, tier }) => regular && tier !== null)
    );
    const plays = (appearances: Appearance[], division: Appearance): boolean =>
        appearances.some((each) => isSameSeason(each, division));
    return anyPair(ones, others, (a, b) => a.season === b.season && !plays(ones, b) && !plays(others, a));
}
