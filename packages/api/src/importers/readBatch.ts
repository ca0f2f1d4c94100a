import { basename } from 'node:path';
import { Info } from 'luxon';
import { findLeague } from '../catalogue';
import type { Batch } from '../ingest/records';
import { BatchBuilder, type ReadOptions } from './BatchBuilder';
import { readCsv } from './csv/readCsv';
import { findHeader } from './csv/table';
import { quoted, UnreadableFile } from './errors';
import { checkLimit, LIMITS } from './limits';
import { isClubList, readClubList } from './openfootball/clubs';
import { readFootballJson } from './openfootball/footballJson';
import { isFootballTxt, readFootballTxt } from './openfootball/footballTxt';
import { REFERENCE_LIST } from './passedOver';

/** The format is told from this many characters, so that a large file of something else is refused at once. */
const OPENING_LENGTH = 64 * 1024;

/** Turns a file of any known format into plain records, or throws `UnreadableFile`. */
export function readBatch(file: { path: string; bytes: Uint8Array }, options: ReadOptions = {}): Batch {
    checkReadOptions(options);
    checkLimit('bytes', file.bytes.length);
    if (REFERENCE_LIST.test(basename(file.path))) throw new UnreadableFile('it is a reference list, with no matches or aliases');

    const text = decode(file.bytes, options.encoding ?? 'utf-8').replace(/\r\n?/g, '\n');
    checkLimit('lines', text.split('\n', LIMITS.lines.most + 1).length);
    const builder = new BatchBuilder(file.path, options);
    readerFor(text.slice(0, OPENING_LENGTH), file.path)(text, builder);
    return builder.finish();
}

export function checkReadOptions({ league, timezone, encoding }: ReadOptions): void {
    if (encoding !== undefined) decode(new Uint8Array(), encoding);
    if (league !== undefined && !findLeague(league)) {
        throw new UnreadableFile(`--league ${quoted(league)} is not a league id, such as eng.1`);
    }
    if (timezone !== undefined && !Info.normalizeZone(timezone).isValid) {
        throw new UnreadableFile(`--timezone ${quoted(timezone)} is not a time zone, such as Europe/Madrid or UTC`);
    }
}

function decode(bytes: Uint8Array, encoding: string): string {
    try {
        const decoder = new TextDecoder(encoding, { fatal: true });
        // Unless it streams, Node 20 takes windows-1252 for ISO 8859-1, and so loses Š, Ž and ’.
        return decoder.decode(bytes, { stream: decoder.encoding === 'windows-1252' });
    } catch (error) {
        const isUnknown = (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_NOT_SUPPORTED';
        if (isUnknown) throw new UnreadableFile(`--encoding ${quoted(encoding)} is not a known encoding`);
        throw new UnreadableFile(
            `it is not ${encoding} text; name its encoding with --encoding, such as windows-1252 or utf-16le, or save it as UTF-8 CSV`
        );
    }
}

function readerFor(opening: string, path: string): (text: string, builder: BatchBuilder) => void {
    const start = opening.trimStart();
    if (start === '') throw new UnreadableFile('it is empty');
    if (start.startsWith('<')) throw new UnreadableFile('it is a web page, not data; download the file again');
    if (start.includes('\0'))
        throw new UnreadableFile('it has NUL bytes, so it is not plain text; if it is UTF-16, add --encoding utf-16le');
    if (start.startsWith('ï»¿')) throw new UnreadableFile('it is marked as UTF-8; import it without --encoding');
    if (/^(\{|\[\s*\{)/.test(start)) return readFootballJson;

    const header = findHeader(opening);
    if (header) return (text, builder) => readCsv(text, header, builder);
    if (isClubList(opening, path)) return readClubList;
    if (isFootballTxt(opening)) return readFootballTxt;
    throw new UnreadableFile(
        'it is not Football.TXT, football.json, a club list, or CSV with known columns (matches need date, home and away)'
    );
}
