/** Works a value out once for each key. The keys are the catalogue's leagues and a few years, so the memory is bounded. */
export function remember<Inputs extends unknown[], Value>(
    keyOf: (...inputs: Inputs) => string,
    workOut: (...inputs: Inputs) => Value
): (...inputs: Inputs) => Value {
    const known = new Map<string, Value>();
    return (...inputs) => {
        const key = keyOf(...inputs);
        if (!known.has(key)) known.set(key, workOut(...inputs));
        return known.get(key)!;
    };
}
