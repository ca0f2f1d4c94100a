export * from './fold';
export { rankAmong, searchAmong, type Search } from './search';
export * from './searchFixtures';
