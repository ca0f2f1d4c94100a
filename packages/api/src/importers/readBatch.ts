import { basename } from 'node:path';
import { Info } from 'luxon';
import type { CatalogueLeague } from '../catalogue';
import type { Batch } from '../ingest/records';
import { BatchBuilder, type ReadOptions } from './BatchBuilder';
import { decode, openContent } from './Content';
import { quoted, UnreadableFile } from './errors';
import { chosenLeague } from './fields/leagues';
import { REFERENCE_LIST } from './passedOver';
import { READERS } from './registry';

/**
 * Turns a file of any known format into plain records, or throws `UnreadableFile`.
 * `storedLeagues` lets `--league` and a league column give the id of a league outside the catalogue.
 */
export function readBatch(
    { path, bytes }: { path: string; bytes: Uint8Array },
    options: ReadOptions = {},
    now = Date.now(),
    storedLeagues: readonly CatalogueLeague[] = []
): Batch {
    checkReadOptions(options, storedLeagues);
    if (REFERENCE_LIST.test(basename(path))) throw new UnreadableFile('it is a reference list, with no matches or aliases');

    const content = openContent(path, bytes, options.encoding);
    const reader = READERS.find((candidate) => candidate.recognises(content));
    if (!reader) {
        throw new UnreadableFile(
            content.json === undefined
                ? 'it is not Football.TXT, a club list, or CSV with known columns (matches need date, home and away)'
                : 'it is JSON, but neither football.json with its "matches" list nor a reply of API-Football or football-data.org'
        );
    }
    const builder = new BatchBuilder(reader.kind, { path, options, now, storedLeagues });
    reader.read(content, builder);
    return builder.finish();
}

export function checkReadOptions(
    { league, timezone, encoding }: ReadOptions,
    storedLeagues: readonly CatalogueLeague[] = []
): void {
    if (encoding !== undefined) decode(new Uint8Array(), encoding);
    if (league !== undefined) chosenLeague(new BatchBuilder('csv', { path: '', options: { league }, now: 0, storedLeagues }));
    if (timezone !== undefined && !Info.normalizeZone(timezone).isValid) {
        throw new UnreadableFile(`--timezone ${quoted(timezone)} is not a time zone, such as Europe/Madrid or UTC`);
    }
}
