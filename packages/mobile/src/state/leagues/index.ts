export { selectIsPinned, togglePin } from './pinsSlice';
export * from './selectors';
