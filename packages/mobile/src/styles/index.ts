export * from './fontFiles';
export * from './fonts';
export * from './layout';
export * from './theme';
