export { UnreadableFile } from './errors';
export { isPassedOver } from './passedOver';
export { MAX_FILE_BYTES, readBatch } from './readBatch';
export type { ReadOptions } from './Reading';
