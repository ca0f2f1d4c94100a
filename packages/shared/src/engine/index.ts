export { awaitsResult, isOverdue } from './fixtures';
export * from './footballIndex';
export * from './types';
