import type { SourceRecords } from '../competitions';
import type { SourceKind, TeamName } from '../records';

/** A season of a competition in which one kind of source uses a name. */
export interface Appearance {
    leagueId: string;
    season: string;
    kind: SourceKind;
    /** Two names on one roster are two teams. A source that has shown the whole season is its own roster; others go by their kind. */
    roster: string;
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
    /** The club's own region. Where a competition between countries does not say it: the confederation, or `INT`. */
    region: string;
    /** Who plays in its competition: empty for men's clubs, else such as `women`, `u19` or `national women`. */
    category: string;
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
    season: string;
    /** Lists the names. */
    message: string;
    /** The higher source, and then the lower one. */
    sides: [DoubtedTeams, DoubtedTeams];
}

interface DoubtedTeams {
    path: string;
    teams: ResolvedTeam[];
}

export interface TeamResolution {
    teams: ResolvedTeam[];
    /** `leagueId` is the record's own. */
    teamOf(source: SourceRecords, leagueId: string, team: TeamName): ResolvedTeam;
    doubts: Doubt[];
}
