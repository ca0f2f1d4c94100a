export * from './boards';
export * from './ranking';
export { seasonAverage } from './season';
