import { useDeferredValue } from 'react';

/** In pixels, FlashList's default on a phone. */
const LOOK_AHEAD = 250;

/** A list's `drawDistance`. The rows beyond the screen's edge are about half of all, so they wait for the first paint. */
export function useLookAhead(): number {
    return useDeferredValue(LOOK_AHEAD, 0);
}
