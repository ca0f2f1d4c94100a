export { createSampleWorld, type SampleWorld } from './world';
