import { setTimeout as pause } from 'node:timers/promises';

/** Does the work again and again, pausing before each turn. Returns the function that stops it, once the turn under way has ended. */
export function repeat(interval: number, work: () => Promise<void>): () => Promise<void> {
    const stopping = new AbortController();
    const running = (async () => {
        while (await pause(interval, true, { signal: stopping.signal }).catch(() => false)) await work();
    })();
    return () => {
        stopping.abort();
        return running;
    };
}
