import type { SourceRecords } from '../competitions';
import type { SourceKind, TeamName } from '../records';

/** A season of a competition in which one kind of source uses a name. */
export interface Appearance {
    leagueId: string;
    season: string;
    kind: SourceKind;
    /** The division's tier, where it is known. */
    tier: number | null;
    /** In a league's own rounds. A club plays those in one division at a time. */
    regular: boolean;
}

/** One way in which sources call a team: a provider's id, an ident, or else a name. */
export interface Spelling {
    /** A hash of the region and of that id, ident or name. No two regions have the same. */
    id: string;
    /** The highest source's first. */
    names: string[];
    /** The club's own region; `INT` where a competition between countries does not say it. */
    region: string;
    /** Empty for a men's first team; else such as `w`, `b` or `u19`. */
    squad: string;
    providerId?: string;
    /** Who vouches, by an id or an ident, that this is none of its other teams. */
    vouchedBy?: string;
    appearances: Appearance[];
}

/** Plain JSON. */
export interface ResolvedTeam {
    /** That of its first spelling. A club that the region `INT` has found in its own country has the key and name it has there. */
    key: string;
    name: string;
    spellings: Spelling[];
    /** Why its spellings are taken to be one team. */
    reasons: string[];
}

/** Names of one source that might be teams of a higher one, so that using both could split a club or count a match twice. */
export interface Doubt {
    leagueId: string;
    path: string;
    higherPath: string;
    /** Lists the names. */
    message: string;
}

export interface TeamResolution {
    teams: ResolvedTeam[];
    /** `leagueId` is the record's own. */
    teamOf(source: SourceRecords, leagueId: string, team: TeamName): ResolvedTeam;
    doubts: Doubt[];
}
