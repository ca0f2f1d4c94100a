import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { versionOfHash } from '@football-filter/shared';

const gzip = promisify(zlib.gzip);
export const gunzip = promisify(zlib.gunzip);

/** Columns differ in their characters, so shorter blocks, each with its own codes, come out a little smaller. */
const SHORT_BLOCKS = { memLevel: 4 };

/** An answer that is made once and sent many times. */
export interface EncodedJson {
    /** A hash of the text. */
    version: string;
    gzipped: Buffer;
}

export async function encodeJson(text: string): Promise<EncodedJson> {
    return { version: versionOfHash(hash('sha256', text, 'buffer')), gzipped: await gzip(text, SHORT_BLOCKS) };
}

export async function decodeJson<Value>(gzipped: Buffer): Promise<Value> {
    return JSON.parse((await gunzip(gzipped)).toString());
}
