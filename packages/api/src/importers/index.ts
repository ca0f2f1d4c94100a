export { UnreadableFile } from './errors';
export { MAX_FEED_BYTES, readFeedBody } from './feed/readFeedBody';
export { checkLimit } from './limits';
export { isPassedOver } from './passedOver';
export { checkReadOptions, readBatch } from './readBatch';
export type { ReadOptions } from './BatchBuilder';
