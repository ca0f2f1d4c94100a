export { startSampleWorld, type SampleWorld } from './runner';
