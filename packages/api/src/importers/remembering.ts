const MOST_REMEMBERED = 10_000;

/** Files repeat the same few names, rounds and dates thousands of times, so each is worked out once. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
    const results = new Map<string, T>();
    return (text) => {
        if (results.has(text)) return results.get(text) as T;
        if (results.size >= MOST_REMEMBERED) results.clear();
        const result = work(text);
        results.set(text, result);
        return result;
    };
}
