import type { LeagueRecords, RevisedLeague } from '../ingest/served/leagueRecords';

export type * from '../ingest/served/leagueRecords';

/** Where snapshots get their records from: the database, or the sample world's generator. */
export interface LeagueSource {
    /** Whether the clubs and people are invented. */
    sample: boolean;
    /** The leagues that have matches, by id, in the order to list them. Every request asks: give the same map while nothing has changed. */
    leagues(): Promise<ReadonlyMap<string, RevisedLeague>>;
    /** One consistent read of whole seasons: the last that began by `since`, if any did, and all later ones. */
    records(leagueId: string, since: number): Promise<LeagueRecords | undefined>;
}
