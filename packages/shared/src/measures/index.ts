export * from './measures';
export * from './rounding';
export { applyTableFormula } from './table';
export * from './types';
