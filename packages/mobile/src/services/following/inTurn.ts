/** Makes calls of `work` wait for the one before, whether that succeeds or fails. */
export function inTurn<Args extends unknown[]>(work: (...args: Args) => Promise<void>): (...args: Args) => Promise<void> {
    let last: Promise<unknown> = Promise.resolve();
    return (...args) => {
        const run = (): Promise<void> => work(...args);
        return (last = last.then(run, run));
    };
}
