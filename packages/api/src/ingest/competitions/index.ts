export { resolveCompetitions } from './resolveCompetitions';
export type { Competition, Competitions, SourceRecords } from './types';
