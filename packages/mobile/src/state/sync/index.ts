export * from './selectors';
export { refreshLeagues, resyncLeague } from './syncService';
export { sampleWorldLeft, type LeagueDownload } from './syncSlice';
