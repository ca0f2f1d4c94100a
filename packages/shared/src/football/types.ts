export const MATCH_STATUSES = ['scheduled', 'live', 'halftime', 'finished', 'postponed', 'cancelled'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

/** The figures a match may have. Scores are those after 90 minutes. Missing is `null`, never 0. */
export const MATCH_FIGURES = [
    'homeGoals',
    'awayGoals',
    'homeGoalsHT',
    'awayGoalsHT',
    'homeCorners',
    'awayCorners',
    'homeYellowCards',
    'awayYellowCards',
    'homeRedCards',
    'awayRedCards',
] as const;
export type MatchFigure = (typeof MATCH_FIGURES)[number];
export type MatchFigures = Record<MatchFigure, number | null>;

/** A figure is a whole number from 0 to this, so that a signed byte holds it. */
export const MAX_FIGURE = 127;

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

/** What changes about a match while people watch it. */
export interface MatchState extends Kickoff {
    id: string;
    status: MatchStatus;
    minute: number | null;
    homeGoals: number | null;
    awayGoals: number | null;
}

/** All that a row needs to show a match. Plain data, so a favourite can keep its own copy. */
export interface MatchSummary extends MatchState {
    leagueId: string;
    leagueName: string;
    countryCode: string;
    home: string;
    away: string;
}

export function isInPlay(status: MatchStatus): boolean {
    return status === 'live' || status === 'halftime';
}
