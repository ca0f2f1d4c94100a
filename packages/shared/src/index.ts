export * from './football';
export * from './http';
