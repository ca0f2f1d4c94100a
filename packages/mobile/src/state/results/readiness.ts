import type { AppThunk } from '../store';
import { selectSyncProgress } from '../sync';

/** In milliseconds: long enough for the screen that shows the new leagues to be drawn first. */
const AFTER_PAINT = 300;

/** Prepares the index while the user is still reading, so that pressing Run costs only the filter. */
export const keepIndexReady =
    (): AppThunk<() => void> =>
    (_dispatch, getState, { clock, football }) => {
        let timer: ReturnType<typeof setTimeout>;

        /** While more leagues are on their way, the index would soon be replaced. */
        function prepareUnlessDownloading(): void {
            if (selectSyncProgress(getState()).waiting === 0) football.announced().prepare(clock());
        }

        function prepareSoon(): void {
            clearTimeout(timer);
            timer = setTimeout(prepareUnlessDownloading, AFTER_PAINT);
        }

        const unsubscribe = football.subscribe(prepareSoon);
        prepareSoon();
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    };
