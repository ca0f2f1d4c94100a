import type { MatchFigures } from './figures';

export const MATCH_STATUSES = ['scheduled', 'live', 'halftime', 'finished', 'postponed', 'cancelled'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export interface League {
    /** Short and stable: `eng.1`, `de.cup`. */
    id: string;
    name: string;
    /** ISO 3166: `ES`, or `GB-ENG` for a home nation. `INT` for a competition between countries' clubs. */
    countryCode: string;
    /** `2025` or `2025/26`. */
    season: string;
}

export const INTERNATIONAL = 'INT';

export interface Team {
    /** The same in every league and season. */
    id: string;
    name: string;
    leagueId: string;
    /** What else it is called, for search. */
    spellings: string[];
}

export interface TableFigures {
    position: number;
    played: number;
    points: number;
    goalDiff: number;
}

export interface Standing extends TableFigures {
    leagueId: string;
    teamId: string;
    /** Where several tables stand side by side, each from position 1: the name of the team's own. */
    group: string | null;
}

export interface Referee {
    id: string;
    name: string;
    /** This season's matches that have card figures. */
    matches: number;
    avgYellow: number;
    avgRed: number;
}

export interface Kickoff {
    /** Milliseconds since 1970, UTC. Where the time is unknown: the league's local noon, kept within the same UTC date. */
    kickoff: number;
    timeKnown: boolean;
}

/** The home side's number, then the away side's. */
export type Score = [home: number, away: number];

/** How a match that went past 90 minutes ended. At least one of the two is known. */
export interface MatchEnding {
    /** The whole score after extra time. */
    extraTime: Score | null;
    shootOut: Score | null;
}

type EndingFigures = Pick<MatchFigures, 'homeGoalsAET' | 'awayGoalsAET' | 'homeShootOut' | 'awayShootOut'>;

const scoreOf = (home: number | null, away: number | null): Score | null => (home === null || away === null ? null : [home, away]);

export function endingOf(figures: EndingFigures): MatchEnding | undefined {
    const extraTime = scoreOf(figures.homeGoalsAET, figures.awayGoalsAET);
    const shootOut = scoreOf(figures.homeShootOut, figures.awayShootOut);
    return extraTime || shootOut ? { extraTime, shootOut } : undefined;
}

/** What changes about a match while people watch it. */
export interface MatchState extends Kickoff {
    id: string;
    status: MatchStatus;
    minute: number | null;
    /** The score of the 90 minutes. A finished match lacks it where only its ending is known. */
    homeGoals: number | null;
    awayGoals: number | null;
    /** Only where the match went past 90 minutes. */
    ending?: MatchEnding;
}

/** All that a row needs to show a match. Plain data, so a favourite can keep its own copy. */
export interface MatchSummary extends MatchState {
    leagueId: string;
    leagueName: string;
    countryCode: string;
    home: string;
    away: string;
    /** The teams' ids. A favourite that version 1.1 stored lacks them. */
    homeId?: string;
    awayId?: string;
}

export function isInPlay(status: MatchStatus): boolean {
    return status === 'live' || status === 'halftime';
}
