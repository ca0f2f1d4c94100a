import { jsonBytes, jsonValue } from './ascii';
import { LAYOUT_VERSION, type LeagueHead } from './layout';
import { scorelinesOf } from './scorelines';
import { DamagedLeagueError, joinSections, readSections } from './sections';

// Version 1.0 of the app wrote layout 2: a checksum, and then all of today's sections but the last.
const CHECKSUM_BYTES = 16;
const SECTION_COUNT = 17;
const GOALS = 5;
const HISTORIES = 10;

function hasRightChecksum({ buffer, length }: Uint8Array): boolean {
    if (length === 0 || length % CHECKSUM_BYTES !== 0) return false;
    const words = new Int32Array(buffer, CHECKSUM_BYTES);
    let sum = 1;
    let sumOfSums = 0;
    for (let at = 0; at < words.length; at += 4) {
        sum += words[at] + 3 * words[at + 1] + 5 * words[at + 2] + 7 * words[at + 3];
        sumOfSums += sum;
    }
    const [storedSum, storedSumOfSums] = new Float64Array(buffer, 0, 2);
    return storedSum === sum && storedSumOfSums === sumOfSums;
}

/** A league that version 1.0 stored, as `packLeague` would write it now. Throws a `DamagedLeagueError` for any other bytes. */
export function upgradeLeague(stored: Uint8Array): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(stored);
    if (!hasRightChecksum(bytes)) throw new DamagedLeagueError('its checksum differs');

    const next = readSections(bytes.subarray(CHECKSUM_BYTES), SECTION_COUNT);
    const sections = Array.from({ length: SECTION_COUNT }, () => next(Uint8Array));
    const head: LeagueHead = { ...jsonValue<LeagueHead>(sections[0]), layout: LAYOUT_VERSION };
    const scorelines = scorelinesOf(new Uint16Array(sections[HISTORIES].slice().buffer), new Int8Array(sections[GOALS]));
    return joinSections([jsonBytes(head), ...sections.slice(1), scorelines]);
}
