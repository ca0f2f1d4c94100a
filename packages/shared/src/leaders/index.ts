export * from './boards';
export { seasonAverage, type SeasonAverage } from './season';
