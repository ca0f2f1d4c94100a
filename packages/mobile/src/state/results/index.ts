export * from './readiness';
export * from './resultsSlice';
export * from './resultsThunks';
