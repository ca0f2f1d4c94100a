/** Why a whole file is refused. The message starts with the line, where there is one, and leaves the file's name to the caller. */
export class UnreadableFile extends Error {
    override readonly name = 'UnreadableFile';

    constructor(
        reason: string,
        readonly line?: number
    ) {
        super(line === undefined ? reason : `line ${line}: ${reason}`);
    }
}

/** Why one line is skipped. The rest of the file goes on. */
export class UnreadableLine extends Error {}

const LONGEST_QUOTE = 60;

/** A file's own words, made short and safe to print in a terminal. */
export function quoted(text: string, longest = LONGEST_QUOTE): string {
    const shown = text.length > longest ? `${text.slice(0, longest)}…` : text;
    return `"${shown.replace(/[\s\p{C}]+/gu, ' ')}"`;
}
