import { FIGURES } from './figures';
import type { SnapshotLeague } from './snapshot';
import { MATCH_STATUSES } from './types';

// What `packLeague` and `unpackLeague` agree on. When the sections or their meaning change, raise the version
// and extend `upgradeLeague`.

export const LAYOUT_VERSION = 4;
export const SECTION_COUNT = 18 + FIGURES.length;

/** Stands for a missing figure, stage or referee. */
export const MISSING = -1;

/** One byte a match holds its position in `MATCH_STATUSES`, and these two flags above it. */
export const STATUS_BITS = 0b111;
export const TIME_KNOWN = 0b1000;
export const IN_SEASON = 0b10000;

export const FINISHED = MATCH_STATUSES.indexOf('finished');

/** Each team has three lists of its finished matches, in this order. */
export const HISTORY_LISTS = { home: 0, away: 1, all: 2 } as const;
export const LISTS_PER_TEAM = 3;

export interface LeagueHead {
    layout: number;
    sample: boolean;
    league: SnapshotLeague;
    /** Match ids are padded with spaces to this width. */
    idWidth: number;
    seasons: string[];
    standingsStage: number | null;
    /** The teams of each table that `standings` holds, from first to last. */
    rankings: number[][];
    /** Each combination of figures that some team had in a finished match, with one bit for each of `TEAM_FIGURES`. */
    figureSets: number[];
}

/** Stored for each team. One that is not in the table has position 0. */
export const TABLE_FIGURES = ['position', 'played', 'points', 'goalDiff'] as const;
