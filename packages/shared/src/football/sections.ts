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

const padded = (length: number): number => length + (-length & (WORD - 1));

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

/** Views of the sections, in place. */
export class Sections {
    private readonly buffer: ArrayBufferLike;
    private readonly lengths: Uint32Array;
    private readonly offsets: Uint32Array;

    constructor(stored: Uint8Array, count: number) {
        // A database driver may hand over part of a larger buffer, starting where no wider view can.
        const { buffer, byteOffset, byteLength } = stored.byteOffset % WORD === 0 ? stored : new Uint8Array(stored);
        if (count * WORD > byteLength) throw new DamagedLeagueError('it is cut short');
        const lengths = new Uint32Array(buffer, byteOffset, count);
        const offsets = new Uint32Array(count);
        let offset = byteOffset + count * WORD;
        for (let section = 0; section < count; section++) {
            offsets[section] = offset;
            offset += padded(lengths[section]);
        }
        if (offset > byteOffset + byteLength) throw new DamagedLeagueError('it is cut short');
        this.buffer = buffer;
        this.lengths = lengths;
        this.offsets = offsets;
    }

    view<View>(section: number, type: ViewType<View>): View {
        return new type(this.buffer, this.offsets[section], this.lengths[section] / type.BYTES_PER_ELEMENT);
    }
}

/** Returns a function that views the next section each time it is called. */
export function readSections(stored: Uint8Array, count: number): <View>(type: ViewType<View>) => View {
    const sections = new Sections(stored, count);
    let next = 0;
    return (type) => sections.view(next++, type);
}
