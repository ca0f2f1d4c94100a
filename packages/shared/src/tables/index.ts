export * from './StageTally';
export * from './TableHistory';
