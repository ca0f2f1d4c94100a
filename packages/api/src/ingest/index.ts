export { createIngestService, RefusedCall, type IngestService } from './ingest.service';
export type { IngestReport } from './report';
export { readLeagueRecords, readLeagues, readRevisionTotal } from './served/leagues.store';
export { readMatchStates, type FollowedMatch, type MatchChange } from './served/matches.store';
export { hasImports } from './served/regions.store';
export type { SourceSummary } from './sources/summaries';
export type { SourceFile } from './storeFiles';
