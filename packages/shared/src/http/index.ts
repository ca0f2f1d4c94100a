export * from './errors';
export * from './football';
