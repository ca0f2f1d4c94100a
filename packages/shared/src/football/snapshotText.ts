import type { Snapshot } from './snapshot';

const VERSION_LENGTH = 16;

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** JSON with every object's keys in order. A column goes to `JSON.stringify` whole, which is many times quicker than cell by cell. */
export function sortedJson(value: unknown): string {
    if (Array.isArray(value)) return isObject(value[0]) ? `[${value.map(sortedJson).join()}]` : JSON.stringify(value);
    if (!isObject(value)) return JSON.stringify(value);
    const keys = Object.keys(value).filter((key) => value[key] !== undefined);
    return `{${keys
        .sort()
        .map((key) => `"${key}":${sortedJson(value[key])}`)
        .join()}}`;
}

/** The one text of a snapshot, however it was put together. The backend sends it, and its hash is the version. */
export const snapshotText = (snapshot: Snapshot): string => sortedJson(snapshot);

/** Given the SHA-256 of a snapshot's text, in hexadecimal. */
export const versionOfHash = (sha256: string): string => sha256.slice(0, VERSION_LENGTH);
