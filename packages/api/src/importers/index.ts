export { UnreadableFile } from './errors';
export { isPassedOver } from './passedOver';
export { checkReadOptions, MAX_FILE_BYTES, readBatch } from './readBatch';
export type { ReadOptions } from './Reading';
