import type { CatalogueLeague } from '../../catalogue';
import type { Batch } from '../records';

/** What one file, or the feed, says of one region. Lists of these always stand highest source first. */
export interface SourceRecords extends Pick<
    Batch,
    'kind' | 'competitions' | 'matches' | 'standings' | 'players' | 'deductions' | 'aliases'
> {
    path: string;
}

export interface Competition {
    league: CatalogueLeague;
    /** Every id that records call it by, the league's own first. */
    leagueIds: string[];
    /** Why each further id is taken to mean it. */
    reasons: string[];
}

/** By each id that records use. */
export type Competitions = ReadonlyMap<string, Competition>;
