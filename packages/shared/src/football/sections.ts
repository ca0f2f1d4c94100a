/**
 * Several typed arrays in one run of bytes:
 *
 *     checksum (16 bytes) | each section's length (4 bytes each) | the sections, each starting on a word
 */
const WORD = 4;
const CHECKSUM_BYTES = 16;

export class DamagedLeagueError extends Error {
    constructor(reason: string) {
        super(`The stored league is damaged: ${reason}.`);
    }
}

const paddedToWord = (length: number): number => Math.ceil(length / WORD) * WORD;

/** Fletcher's two sums, a word at a time, as the cheapest check in an interpreter. The second notices words that moved. */
function checksumOf({ buffer, byteOffset, byteLength }: Uint8Array): [number, number] {
    const words = new Int32Array(buffer, byteOffset + CHECKSUM_BYTES, (byteLength - CHECKSUM_BYTES) / WORD);
    let sum = 1;
    let sumOfSums = 0;
    for (let at = 0, { length } = words; at < length; at++) {
        sum += words[at];
        sumOfSums += sum;
    }
    return [sum, sumOfSums];
}

export function joinSections(sections: ArrayBufferView[]): Uint8Array {
    let offset = CHECKSUM_BYTES + sections.length * WORD;
    const bytes = new Uint8Array(sections.reduce((size, section) => size + paddedToWord(section.byteLength), offset));
    new Uint32Array(bytes.buffer, CHECKSUM_BYTES, sections.length).set(sections.map((section) => section.byteLength));
    for (const { buffer, byteOffset, byteLength } of sections) {
        bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
        offset += paddedToWord(byteLength);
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
    if (stored.length < offset || stored.length % WORD !== 0) throw new DamagedLeagueError('it is cut short');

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
        offset += paddedToWord(length);
        return view;
    };
}
