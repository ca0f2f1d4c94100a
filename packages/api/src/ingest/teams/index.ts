export { resolveTeams } from './resolveTeams';
export type { Doubt, ResolvedTeam, Spelling, TeamResolution } from './types';
