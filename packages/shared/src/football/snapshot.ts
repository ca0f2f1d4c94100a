import type { MatchFigure } from './figures';
import type { League, Referee, Standing, Team } from './types';

export const SNAPSHOT_FORMAT = 1;

export interface SnapshotLeague extends League {
    kind: 'league' | 'cup';
    /** The stage that the table is of, where the season has several. */
    stage: string | null;
}

/** One array per field, all of one length, ordered by kick-off and then id. */
export interface MatchColumns extends Record<MatchFigure, (number | null)[]> {
    id: string[];
    /** Minutes since 1970, UTC. */
    kickoff: number[];
    timeKnown: (0 | 1)[];
    /** Whether the match belongs to `league.season`. */
    inSeason: (0 | 1)[];
    /** Positions in `teams`. */
    home: number[];
    away: number[];
    /** A position in `MATCH_STATUSES`. */
    status: number[];
    /** A position in `referees`. */
    referee: (number | null)[];
}

export interface PlayerColumns {
    name: string[];
    /** A position in `teams`. */
    team: number[];
    goals: (number | null)[];
    assists: (number | null)[];
    yellowCards: (number | null)[];
}

/** All that a phone knows of one league. The live minute is left to `/live`, so that it does not change the version. */
export interface Snapshot {
    format: typeof SNAPSHOT_FORMAT;
    /** Whether the clubs and people are invented. */
    sample: boolean;
    league: SnapshotLeague;
    teams: Team[];
    standings: Standing[];
    referees: Referee[];
    matches: MatchColumns;
    players: PlayerColumns;
}
