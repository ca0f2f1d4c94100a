export * from './measures';
export * from './rounding';
export * from './types';
