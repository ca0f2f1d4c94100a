/**
 * Several typed arrays in one run of bytes:
 *
 *     checksum (16 bytes) | each section's length (4 bytes each) | the sections, each starting on a word
 */
const WORD = 4;
const BLOCK = 4 * WORD;
const CHECKSUM_BYTES = BLOCK;

export class DamagedLeagueError extends Error {
    constructor(reason: string) {
        super(`The stored league is damaged: ${reason}.`);
    }
}

const padded = (length: number, unit: number): number => Math.ceil(length / unit) * unit;

/** Fletcher's two sums, a block at a time, as the cheapest check in an interpreter. The weights notice words that moved. */
function checksumOf({ buffer, byteOffset, byteLength }: Uint8Array): [number, number] {
    const words = new Int32Array(buffer, byteOffset + CHECKSUM_BYTES, (byteLength - CHECKSUM_BYTES) / WORD);
    let sum = 1;
    let sumOfSums = 0;
    for (let at = 0, { length } = words; at < length; at += 4) {
        sum += words[at] + 3 * words[at + 1] + 5 * words[at + 2] + 7 * words[at + 3];
        sumOfSums += sum;
    }
    return [sum, sumOfSums];
}

export function joinSections(sections: ArrayBufferView[]): Uint8Array {
    let offset = CHECKSUM_BYTES + sections.length * WORD;
    const size = sections.reduce((total, section) => total + padded(section.byteLength, WORD), offset);
    const bytes = new Uint8Array(padded(size, BLOCK));
    new Uint32Array(bytes.buffer, CHECKSUM_BYTES, sections.length).set(sections.map((section) => section.byteLength));
    for (const { buffer, byteOffset, byteLength } of sections) {
        bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
        offset += padded(byteLength, WORD);
    }
    new Float64Array(bytes.buffer, 0, 2).set(checksumOf(bytes));
    return bytes;
}

interface ViewType<View> {
    new (buffer: ArrayBufferLike, byteOffset: number, length: number): View;
    BYTES_PER_ELEMENT: number;
}

/** Checks the bytes, and returns a function that views the next section in place each time it is called. */
export function readSections(stored: Uint8Array, count: number): <View>(type: ViewType<View>) => View {
    let offset = CHECKSUM_BYTES + count * WORD;
    if (stored.length < offset || stored.length % BLOCK !== 0) throw new DamagedLeagueError('it is cut short');

    // A database driver may hand over part of a larger buffer, starting where no wider view can.
    const bytes = stored.byteOffset % WORD === 0 ? stored : new Uint8Array(stored);
    const header = new DataView(bytes.buffer, bytes.byteOffset);
    const [sum, sumOfSums] = checksumOf(bytes);
    if (header.getFloat64(0, true) !== sum || header.getFloat64(8, true) !== sumOfSums) {
        throw new DamagedLeagueError('its checksum differs');
    }

    let section = 0;
    return (type) => {
        const length = header.getUint32(CHECKSUM_BYTES + WORD * section++, true);
        const view = new type(bytes.buffer, bytes.byteOffset + offset, length / type.BYTES_PER_ELEMENT);
        offset += padded(length, WORD);
        return view;
    };
}
