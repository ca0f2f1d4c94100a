export { UnreadableFile } from './errors';
export { checkLimit } from './limits';
export { isPassedOver } from './passedOver';
export { checkReadOptions, readBatch } from './readBatch';
export type { ReadOptions } from './BatchBuilder';
