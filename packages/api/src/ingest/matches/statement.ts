import type { MatchRecord } from '../records';
import type { RankedSource } from '../sources/source';

/** What one source says of one match, with the league and the teams that its names mean. */
export interface Statement {
    source: RankedSource;
    record: MatchRecord;
    leagueId: string;
    home: string;
    away: string;
}
