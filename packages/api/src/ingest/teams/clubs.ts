import { INTERNATIONAL } from '@football-filter/shared';
import { confederationOfCountry } from '../../catalogue';
import { addTo, anyPair, distinct } from '../../utils/collections';
import { dayOf } from '../matches/match';
import type { Listing } from './aliases';
import { resemble } from './likeness';
import { readNameParts, spellingKey, type NameParts } from './names';
import type { ReportedMatch } from './spellings';
import type { Appearance, ResolvedTeam, Spelling } from './types';

/** One team's side of a reported match. */
export interface TeamMatch {
    match: ReportedMatch;
    /** The opponent as it was before any join. */
    opponent: Club;
    atHome: boolean;
}

/** Spellings that are so far taken to mean one team. */
export interface Club {
    spellings: Spelling[];
    keys: string[];
    names: NameParts[];
    /** The narrowest region that its spellings have: a country, else a confederation, else `INT`. */
    region: string;
    appearances: Appearance[];
    listings: Listing[];
    /** Postponed and cancelled matches are left out, since their days say nothing. */
    matchesByDay: Map<number, TeamMatch[]>;
    reasons: string[];
    /** The team that it is in its own country. Only clubs of the region `INT` have one. */
    domestic?: ResolvedTeam;
}

export type ClubPair = [Club, Club];

/** The clubs of a region. Each spelling starts as a club of its own, and rules join them. */
export class Clubs {
    private readonly bySpelling = new Map<Spelling, Club>();

    constructor(private readonly listingsOf: (spelling: Spelling) => Listing[]) {}

    add(spellings: Spelling[], domestic?: ResolvedTeam): void {
        const club: Club = {
            spellings: [...spellings],
            keys: distinct(spellings.flatMap(({ names }) => names.map(spellingKey))),
            names: spellings.flatMap(({ names, region, category }) => names.map((name) => readNameParts(name, region, category))),
            region: spellings[0].region,
            appearances: spellings.flatMap(({ appearances }) => appearances),
            listings: spellings.flatMap(this.listingsOf),
            matchesByDay: new Map(),
            reasons: [],
            domestic,
        };
        spellings.forEach((spelling) => this.bySpelling.set(spelling, club));
    }

    addMatch(match: ReportedMatch): void {
        if (!isDated(match)) return;
        const [day, home, away] = [dayOf(match.record), this.of(match.home), this.of(match.away)];
        addTo(home.matchesByDay, day, { match, opponent: away, atHome: true });
        addTo(away.matchesByDay, day, { match, opponent: home, atHome: false });
    }

    of(spelling: Spelling): Club {
        return this.bySpelling.get(spelling)!;
    }

    /** The club that this one has since been joined to, or itself. */
    current(club: Club): Club {
        return this.of(club.spellings[0]);
    }

    all(): Club[] {
        return distinct(this.bySpelling.values());
    }

    /** Joins two clubs unless they are one already or `areApart` forbids it, and says whether it did. */
    join(pair: ClubPair, reason: string, areApart: (one: Club, other: Club) => boolean): boolean {
        const [kept, joined] = pair.map((club) => this.current(club));
        if (kept === joined || (kept.domestic && joined.domestic) || areApart(kept, joined)) return false;

        kept.reasons.push(...joined.reasons, `"${nameOf(kept)}" is "${nameOf(joined)}": ${reason}`);
        kept.spellings.push(...joined.spellings);
        kept.keys.push(...joined.keys);
        kept.names.push(...joined.names);
        kept.appearances.push(...joined.appearances);
        kept.listings.push(...joined.listings);
        kept.domestic ??= joined.domestic;
        if (liesWithin(joined.region, kept.region)) kept.region = joined.region;
        joined.matchesByDay.forEach((matches, day) => matches.forEach((match) => addTo(kept.matchesByDay, day, match)));
        joined.spellings.forEach((spelling) => this.bySpelling.set(spelling, kept));
        return true;
    }
}

export function areAlike(one: Club, other: Club): boolean {
    return anyPair(one.names, other.names, resemble);
}

export function nameOf(club: Club): string {
    return club.spellings[0].names[0];
}

export function isDated({ record }: ReportedMatch): boolean {
    return record.status !== 'postponed' && record.status !== 'cancelled';
}

/** A country lies within itself, its confederation and `INT`. */
export function liesWithin(region: string, wider: string): boolean {
    return region === wider || wider === INTERNATIONAL || confederationOfCountry(region) === wider;
}

/** Whether a region is a country's, and not a confederation or `INT`. */
export function isCountry(region: string): boolean {
    return region.length === 2 || region.startsWith('GB-');
}
