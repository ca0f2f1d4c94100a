export * from './snapshot';
export * from './time';
export * from './types';
