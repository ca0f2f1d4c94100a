export { startSampleWorld } from './runner';
