export { createIngestService, type IngestService } from './ingest.service';
export { FEED_SOURCE, type Match, type MatchChange } from './matches/match';
export { RefusedBatch, type IngestReport } from './report';
