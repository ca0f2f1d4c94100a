export * from './account';
export * from './errors';
export * from './football';
export * from './port';
