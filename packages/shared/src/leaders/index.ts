export * from './boards';
export * from './ranking';
export * from './shownStage';
