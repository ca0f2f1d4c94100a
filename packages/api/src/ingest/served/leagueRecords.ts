import type { Kickoff, MatchFigures, MatchStatus, TableFigures } from '@football-filter/shared';
import type { CatalogueLeague } from '../../catalogue';

export interface LeagueMatch extends Kickoff, MatchFigures {
    id: string;
    season: string;
    /** One of the parts of a season that follow each other. `null` for the regular season. */
    stage: string | null;
    /** One of the parts that are played side by side, where a source names it. */
    group: string | null;
    playOff: boolean;
    /** Team ids. */
    home: string;
    away: string;
    status: MatchStatus;
    /** One spelling for each referee of a country. */
    referee: string | null;
}

export interface LeagueTeam {
    id: string;
    name: string;
    /** What else its sources and aliases call it. */
    spellings: string[];
}

export interface LeaguePlayer {
    season: string;
    name: string;
    teamId: string;
    goals: number | null;
    assists: number | null;
    yellowCards: number | null;
}

export interface Deduction {
    season: string;
    teamId: string;
    /** Added to the team's points, so it is negative but for an award. */
    points: number;
}

export interface PublishedRow extends TableFigures {
    teamId: string;
    won: number;
    drawn: number;
    lost: number;
    goalsFor: number;
}

export interface PublishedTable {
    season: string;
    stage: string | null;
    group: string | null;
    rows: PublishedRow[];
}

/** What is known of one league. Each list may come in any order. */
export interface LeagueRecords {
    revision: number;
    /** At least those that the other lists name. */
    teams: LeagueTeam[];
    matches: LeagueMatch[];
    players: LeaguePlayer[];
    deductions: Deduction[];
    publishedTables: PublishedTable[];
}

export interface RevisedLeague {
    league: CatalogueLeague;
    /** Goes up whenever the league or its records change, but not for the minute, score or half-time of a match in play. */
    revision: number;
}
