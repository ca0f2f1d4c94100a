import { anyPair } from '../../utils/collections';
import type { SourceKind } from '../records';
import { areTwoMatches, sharedDays } from './calendars';
import { liesWithin, type Club } from './clubs';
import type { Appearance } from './types';

/** Files have the odd wrong date or score, so one clash does not outweigh this many days on which the two agree. */
const DAYS_PER_CLASH = 5;

/** Whether their matches show two clubs to be different, whatever an alias list says. */
export function cannotBeOne(one: Club, other: Club): boolean {
    // Only divisions of a known tier count, since a club may also play in a state or a winter league.
    return playInTwoLeagues(one, other, ({ regular, tier }) => regular && tier !== null) || playOnTheSameDays(one, other);
}

export function haveDifferentIds(one: Club, other: Club): boolean {
    return (
        anyPair(one.spellings, other.spellings, (a, b) => a.vouchedBy !== undefined && a.vouchedBy === b.vouchedBy) &&
        !haveSameProviderId(one, other)
    );
}

function haveSameProviderId(one: Club, other: Club): boolean {
    return anyPair(one.spellings, other.spellings, (a, b) => a.providerId !== undefined && a.providerId === b.providerId);
}

/** Whether two clubs are certainly different, however alike their names. */
export function areKnownApart(one: Club, other: Club): boolean {
    return (
        (one.domestic !== undefined && other.domestic !== undefined) ||
        !(liesWithin(one.region, other.region) || liesWithin(other.region, one.region)) ||
        haveDifferentIds(one, other) ||
        anyPair(one.listings, other.listings, (a, b) => a.list === b.list && a !== b) ||
        cannotBeOne(one, other)
    );
}

/** Whether two clubs seem different. Like names do not overrule this, although the same name or an alias list does. */
export function areToldApart(one: Club, other: Club): boolean {
    return areOnOneRoster(one, other) || areUsedSideBySide(one, other) || playInTwoLeagues(one, other, ({ regular }) => regular);
}

/** `CSKA Sofia` and `CSKA 1948 Sofia`, in one season of a competition. */
function areOnOneRoster(one: Club, other: Club): boolean {
    return anyPair(one.appearances, other.appearances, (a, b) => a.roster === b.roster && isSameSeason(a, b));
}

/** A source may spell a club one way in the league and another in the cup, but then not both ways in the cup. */
function areUsedSideBySide(one: Club, other: Club): boolean {
    if (one.domestic || other.domestic) return false;
    const hasBothAtOnce = (kind: SourceKind): boolean =>
        anyPair(one.appearances, other.appearances, (a, b) => a.kind === kind && b.kind === kind && a.season === b.season);
    return anyPair(
        one.appearances,
        other.appearances,
        (a, b) =>
            a.kind === b.kind &&
            a.leagueId === b.leagueId &&
            !a.regular &&
            !b.regular &&
            a.season !== b.season &&
            hasBothAtOnce(a.kind)
    );
}

export function isSameSeason(one: Appearance, other: Appearance): boolean {
    return one.season === other.season && one.leagueId === other.leagueId;
}

function playOnTheSameDays(one: Club, other: Club): boolean {
    const days = sharedDays(one, other);
    const clashes = days.filter((pairs) => pairs.some(([a, b]) => areTwoMatches(a, b))).length;
    return clashes * DAYS_PER_CLASH > days.length - clashes;
}

function playInTwoLeagues(one: Club, other: Club, counts: (appearance: Appearance) => boolean): boolean {
    const [ones, others] = [one, other].map(({ appearances }) => appearances.filter(counts));
    const plays = (appearances: Appearance[], { leagueId, season }: Appearance): boolean =>
        appearances.some((each) => each.leagueId === leagueId && overlap(each.season, season));
    return anyPair(ones, others, (a, b) => overlap(a.season, b.season) && !plays(ones, b) && !plays(others, a));
}

/** `2026` overlaps `2025/26` and `2026/27`. */
function overlap(one: string, other: string): boolean {
    if (one.length === other.length) return one === other;
    const [calendar, split] = one.length < other.length ? [one, other] : [other, one];
    return [0, 1].includes(parseInt(calendar) - parseInt(split));
}
