import { findLeague } from '../../catalogue';
import { contentId } from '../ids';
import type { TeamName } from '../records';
import { spellingKey } from './names';

/** One source's use of a name in one season of a competition. */
export interface Appearance {
    leagueId: string;
    season: string;
    source: string;
    /** In a league's own rounds. A club plays those in one division at a time. */
    regular: boolean;
}

/** A name as sources write it, with all that tells which club it means. */
export interface Spelling {
    id: string;
    countryCode: string;
    /** Its place in the order of import. A team takes the id and the name of its first spelling. */
    position: number;
    name: string;
    /** The source that vouches, by an ident, that this is none of its other teams. */
    identSource: string | null;
    teamId: string;
    appearances: Appearance[];
    /** Ids of spellings that are other clubs: it has met them, or they look alike and played on the same day. */
    apartFrom: string[];
    /** Ids of the spellings that shared dates and scores prove to be the same club. */
    sameAs: string[];
}

/** Countries whose clubs play in a neighbour's leagues are looked up together with that neighbour. */
const HOST_COUNTRIES: Record<string, string> = { CA: 'US', 'GB-WLS': 'GB-ENG', LI: 'CH', MC: 'FR', NZ: 'AU' };

export function hostCountry(countryCode: string): string {
    return HOST_COUNTRIES[countryCode] ?? countryCode;
}

export function seasonKey({ leagueId, season }: { leagueId: string; season: string }): string {
    return `${leagueId} ${season}`;
}

export function newSpelling({ name, ident, countryCode }: TeamName, leagueId: string, source: string): Spelling {
    const country = hostCountry(countryCode ?? findLeague(leagueId)!.countryCode);
    const id = ident ? contentId(country, source, ident) : contentId(country, spellingKey(name));
    const identSource = ident ? source : null;
    return { id, countryCode: country, position: 0, name, identSource, teamId: id, appearances: [], apartFrom: [], sameAs: [] };
}
