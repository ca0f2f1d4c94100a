export * from './leagueGaps';
export * from './newFixtures';
export * from './readiness';
export * from './resultsSlice';
export * from './resultsThunks';
