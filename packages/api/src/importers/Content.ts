import { findHeader, type Header } from './csv/table';
import { quoted, UnreadableFile } from './errors';
import { checkLimit, LIMITS } from './limits';

/** A format is told from this many characters, so that a large file of something else is refused at once. */
const OPENING_LENGTH = 64 * 1024;

/** A file or a feed call's body, opened once for all the readers to look at. */
export interface Content {
    path: string;
    text: string;
    /** The start of the text. Empty for JSON. */
    opening: string;
    /** Where the text is JSON. */
    json?: unknown;
    /** Where the text is CSV with known columns. */
    header?: Header;
}

export function openContent(path: string, bytes: Uint8Array, encoding = 'utf-8'): Content {
    checkLimit('bytes', bytes.length);
    const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
    checkLimit('lines', text.split('\n', LIMITS.lines.most + 1).length);

    const opening = text.slice(0, OPENING_LENGTH);
    const start = opening.trimStart();
    if (start === '') throw new UnreadableFile('it is empty');
    if (start.startsWith('<')) throw new UnreadableFile('it is a web page, not data; download the file again');
    if (start.includes('\0')) {
        throw new UnreadableFile('it has NUL bytes, so it is not plain text; if it is UTF-16, add --encoding utf-16le');
    }
    if (start.startsWith('ï»¿')) throw new UnreadableFile('it is marked as UTF-8; import it without --encoding');
    if (/^(\{|\[\s*\{)/.test(start)) return { path, text, opening: '', json: parseJson(text) };
    return { path, text, opening, header: findHeader(opening) };
}

export function decode(bytes: Uint8Array, encoding: string): string {
    try {
        const decoder = new TextDecoder(encoding, { fatal: true });
        // Unless it streams, Node 20 takes windows-1252 for ISO 8859-1, and so loses Š, Ž and ’.
        return decoder.decode(bytes, { stream: decoder.encoding === 'windows-1252' });
    } catch (error) {
        const isUnknown = (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_NOT_SUPPORTED';
        if (isUnknown) throw new UnreadableFile(`--encoding ${quoted(encoding)} is not a known encoding`);
        throw new UnreadableFile(
            `it is not ${encoding} text; name its encoding with --encoding, such as windows-1252 or utf-16le, or save it as UTF-8`
        );
    }
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new UnreadableFile('it is not valid JSON; it may have been cut off');
    }
}
