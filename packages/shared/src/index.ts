export * from './engine';
export * from './filters';
export * from './football';
export * from './http';
export * from './leaders';
export * from './measures';
export * from './tables';
export * from './text';
