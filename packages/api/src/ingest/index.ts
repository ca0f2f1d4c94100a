export { RefusedCall } from './feedCalls';
export { createIngestService, type IngestService } from './ingest.service';
export type { IngestReport } from './report';
export { readLeagueRecords, readLeagues, readRevisionTotal } from './served/leagues.store';
export { readMatchStates, type FollowedMatch, type MatchChange } from './served/matches.store';
export { hasImports } from './served/regions.store';
export type { SourceFile } from './sources/saveVersion';
export type { SourceSummary } from './sources/summaries';
