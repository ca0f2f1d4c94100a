const MOST_REMEMBERED = 10_000;

/** Works each result out once. Files repeat the same few names, rounds and dates thousands of times. */
export function memoize<Result, Input = string>(work: (input: Input) => Result): (input: Input) => Result {
    const results = new Map<Input, Result>();
    return (input) => {
        if (results.has(input)) return results.get(input) as Result;
        if (results.size >= MOST_REMEMBERED) results.clear();
        const result = work(input);
        results.set(input, result);
        return result;
    };
}
