/**
 * Several typed arrays in one run of bytes:
 *
 *     each section's length (4 bytes each) | the sections, each starting on a word
 */
const WORD = 4;

export class DamagedLeagueError extends Error {
    constructor(reason: string) {
        super(`The stored league is damaged: ${reason}.`);
    }
}

const padded = (length: number): number => (length + WORD - 1) & -WORD;

export function joinSections(sections: ArrayBufferView[]): Uint8Array<ArrayBuffer> {
    let offset = sections.length * WORD;
    const bytes = new Uint8Array(sections.reduce((size, section) => size + padded(section.byteLength), offset));
    new Uint32Array(bytes.buffer, 0, sections.length).set(sections.map((section) => section.byteLength));
    for (const { buffer, byteOffset, byteLength } of sections) {
        bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
        offset += padded(byteLength);
    }
    return bytes;
}

interface ViewType<View> {
    new (buffer: ArrayBufferLike, byteOffset: number, length: number): View;
    BYTES_PER_ELEMENT: number;
}

/** Returns a function that views the next section in place each time it is called. */
export function readSections(stored: Uint8Array, count: number): <View>(type: ViewType<View>) => View {
    // A database driver may hand over part of a larger buffer, starting where no wider view can.
    const { buffer, byteOffset, byteLength } = stored.byteOffset % WORD === 0 ? stored : new Uint8Array(stored);
    const end = byteOffset + byteLength;
    let offset = byteOffset + count * WORD;
    if (offset > end) throw new DamagedLeagueError('it is cut short');

    const lengths = new Uint32Array(buffer, byteOffset, count);
    let section = 0;
    return (type) => {
        const start = offset;
        const length = lengths[section++];
        offset += padded(length);
        if (offset > end) throw new DamagedLeagueError('it is cut short');
        return new type(buffer, start, length / type.BYTES_PER_ELEMENT);
    };
}
