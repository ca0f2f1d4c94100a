import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets callers share runs of `task`, one run at a time. Each caller gets a run that starts after its call,
 * so the answer is never older than the question, however many ask at once.
 */
export function coalesce<Result>(task: () => Promise<Result>): () => Promise<Result> {
    let settled: Promise<unknown> = Promise.resolve();
    let waiting: Promise<Result> | undefined;

    async function runNext(): Promise<Result> {
        await settled;
        await nextTurn();
        waiting = undefined;
        const run = task();
        settled = run.catch(() => undefined);
        return run;
    }

    return () => (waiting ??= runNext());
}
