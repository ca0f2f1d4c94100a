export * from './figures';
export * from './packLeague';
export * from './parseSnapshot';
export { DamagedLeagueError } from './sections';
export * from './snapshot';
export * from './storedLeague';
export * from './time';
export * from './types';
export * from './upgradeLeague';
