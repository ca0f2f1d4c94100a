export * from './footballIndex';
export * from './types';
