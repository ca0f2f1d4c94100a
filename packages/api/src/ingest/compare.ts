import { isDeepStrictEqual } from 'node:util';

/** Compares two plain records, but for the fields that `ignored` has. A missing field equals `null`. */
export function haveSameFields<Row extends object>(one: Row, other: Row, ignored: object = {}): boolean {
    const isSame = (field: keyof Row): boolean =>
        one[field] === other[field] || field in ignored || isDeepStrictEqual(one[field] ?? null, other[field] ?? null);
    for (const field in one) if (!isSame(field)) return false;
    for (const field in other) if (!(field in one) && !isSame(field)) return false;
    return true;
}
