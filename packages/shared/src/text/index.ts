export * from './compareText';
export * from './fold';
export { rankAmong, type Search } from './search';
export * from './searchFixtures';
