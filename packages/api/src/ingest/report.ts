import type { LineRemark } from './records';

export interface ChangeCounts {
    added: number;
    changed: number;
    unchanged: number;
}

export interface IngestReport {
    leagueIds: string[];
    matches: ChangeCounts;
    players: number;
    deductions: number;
    clubs: number;
    newTeams: string[];
    /** In order of line. */
    remarks: LineRemark[];
}

export interface IngestResult extends IngestReport {
    /** The id of each match record, in the batch's order; `null` where it could not be stored. */
    matchIds: (string | null)[];
}

/** The batch could be stored only by guessing, so none of it was. */
export class RefusedBatch extends Error {}
