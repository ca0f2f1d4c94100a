export * from './criteria';
export * from './limits';
export * from './link';
export * from './names';
export { parseTypedNumber } from './numbers';
export * from './schema';
export * from './templates';
export * from './types';
export * from './validation';
