import type { Snapshot } from './snapshot';

const VERSION_BYTES = 8;
export const VERSION_PATTERN = /^[0-9a-f]{16}$/;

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

/** Given the SHA-256 of a snapshot's text. */
export function versionOfHash(sha256: Uint8Array): string {
    return Array.from(sha256.subarray(0, VERSION_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
