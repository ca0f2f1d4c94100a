import type { Positions } from './fixtureColumns';

// Loops that choose among positions. They take most of a rerun's time, so each does one thing in as few steps as it can.

/** Those of the positions whose value is from `least` to `most`. */
export function within(positions: Positions, values: Float64Array, least: number, most: number): Positions {
    const { length } = positions;
    const kept = new Int32Array(length);
    let count = 0;
    for (let at = 0; at < length; at++) {
        const position = positions[at];
        const value = values[position];
        if (value >= least && value <= most) kept[count++] = position;
    }
    return kept.subarray(0, count);
}

/** Those of the positions at which one of two values is. */
export function eitherWithin(
    positions: Positions,
    ones: Float64Array,
    others: Float64Array,
    least: number,
    most: number
): Positions {
    const { length } = positions;
    const kept = new Int32Array(length);
    let count = 0;
    for (let at = 0; at < length; at++) {
        const position = positions[at];
        const one = ones[position];
        const other = others[position];
        if ((one >= least && one <= most) || (other >= least && other <= most)) kept[count++] = position;
    }
    return kept.subarray(0, count);
}

// Hermes overwrites an array's element three times as fast as it adds one, so these two start from a copy.

export function itemsAt<Item>(positions: Positions, items: Item[]): Item[] {
    const { length } = positions;
    const kept = items.concat();
    for (let at = 0; at < length; at++) kept[at] = items[positions[at]];
    kept.length = length;
    return kept;
}

/** The items at the positions that `within` would give. */
export function itemsWithin<Item>(
    positions: Positions,
    values: Float64Array,
    [least, most]: [number, number],
    items: Item[]
): Item[] {
    const kept = items.concat();
    let count = 0;
    for (let at = 0, { length } = positions; at < length; at++) {
        const position = positions[at];
        const value = values[position];
        if (value >= least && value <= most) kept[count++] = items[position];
    }
    kept.length = count;
    return kept;
}

/** 0, 1, 2 and so on, as far as has been needed. */
let counting = new Int32Array(0);

/** The positions from `start` up to `end`, which must not be changed. */
export function positionsBetween(start: number, end: number): Positions {
    if (counting.length < end) {
        counting = new Int32Array(end);
        for (let position = 0; position < end; position++) counting[position] = position;
    }
    return new Int32Array(counting.buffer, start * counting.BYTES_PER_ELEMENT, end - start);
}
