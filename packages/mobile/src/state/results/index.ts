export * from './resultsSlice';
export * from './resultsThunks';
