import { FIGURES } from './figures';
import type { SnapshotLeague } from './snapshot';
import { MATCH_STATUSES } from './types';

// What `packLeague` and `StoredLeague` agree on. When the sections or their meaning change, raise the version
// and extend `upgradeLeague`.

export const LAYOUT_VERSION = 4;

/** Each section's position. One for each of `FIGURES` follows `figures`. */
export const SECTIONS = {
    head: 0,
    kickoffs: 1,
    home: 2,
    away: 3,
    states: 4,
    matchSeasons: 5,
    matchStages: 6,
    matchReferees: 7,
    previousMeetings: 8,
    meetingPairs: 9,
    latestMeetings: 10,
    listSides: 11,
    listScorelines: 12,
    listStarts: 13,
    seasonStarts: 14,
    tableRows: 15,
    matchIds: 16,
    teamIds: 17,
    teamNames: 18,
    refereeIds: 19,
    details: 20,
    people: 21,
    stages: 22,
    teamSpellings: 23,
    figures: 24,
} as const;
export const SECTION_COUNT = SECTIONS.figures + FIGURES.length;

/** Stands for a missing figure, stage or referee. */
export const MISSING = -1;
/** Ends a chain of meetings. */
export const NO_MEETING = 0xffff;

/** One byte a match holds its position in `MATCH_STATUSES`, and these flags above it. */
export const STATUS_BITS = 0b111;
export const TIME_KNOWN = 0b1000;
export const IN_SEASON = 0b10000;
export const HAS_ENDING = 0b100000;

export const FINISHED = MATCH_STATUSES.indexOf('finished');

/** What every start of the app reads of every league. It is an array, since decoding a key costs as much as its value. */
export type LeagueHead = [
    layout: number,
    sample: boolean,
    id: string,
    name: string,
    countryCode: string,
    kind: SnapshotLeague['kind'],
    teamCount: number,
    /** Match ids are padded with spaces to this width. */
    idWidth: number,
    figuresHeld: number,
];

export interface LeagueDetails {
    league: SnapshotLeague;
    seasons: string[];
    standingsStage: number | null;
    /** Each combination of figures that some team had in a finished match, with one bit for each of `TEAM_FIGURES`. */
    figureSets: number[];
}
