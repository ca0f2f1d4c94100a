import { INTERNATIONAL, type Clock } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { Database, Queryable } from '../db/database';
import { groupBy } from '../utils/collections';
import { checkBatch } from './checks';
import { saveFeedCall, settleFeedCall, type FeedResult, type SavedCall } from './feedCalls';
import { foldRepeats } from './matches/repeats';
import type { Batch } from './records';
import { inDerivingOrder, refreshRegion, type Write, type Writer } from './refreshRegion';
import type { IngestReport } from './report';
import { readLeagues } from './served/leagues.store';
import type { MatchChange } from './served/matches.store';
import { findStaleRegion, RULES_VERSION } from './served/regions.store';
import { splitByRegion } from './sources/source';
import { deleteSources, versionTable } from './sources/sources.store';
import { summariseSources, type SourceSummary } from './sources/summaries';
import { RefusedFiles, storeFiles, type FileVersion, type SourceFile } from './storeFiles';

export type StoreOutcome = { state: 'stored'; report: IngestReport } | { state: 'refused'; reason: string };

/** A feed call had to be taken whole, and one of its matches could not be. */
export class RefusedCall extends Error {}

export interface IngestService {
    /** Stores each file whole or not at all, as the present version of its path. The outcomes are by path. */
    store(files: SourceFile[], onProgress?: (filesDone: number) => void): Promise<Map<string, StoreOutcome>>;
    /** The report on this version, if it is the present one of its path. */
    recall(version: FileVersion): Promise<IngestReport | undefined>;
    /** With `everyMatch`, throws `RefusedCall` and stores nothing rather than leave a match out. */
    takeFeedCall(batch: Batch, options: { everyMatch: boolean }): Promise<FeedResult>;
    /** Those that are served, which a file or a call may name by their ids. */
    leagues(): Promise<CatalogueLeague[]>;
    sources(): Promise<SourceSummary[]>;
    /** Withdraws the sources that pass the test. Returns their paths, and the names that are in doubt without them. */
    forget(isMeant: (path: string) => boolean): Promise<{ paths: string[]; doubts: string[] }>;
    /** Derives what a migration, an update or a crash has left to derive. */
    catchUp(): Promise<void>;
}

interface IngestNeeds {
    database: Database;
    clock: Clock;
    /** Runs inside the transaction that makes the changes, and undoes them by throwing. */
    onMatchesChanged?(transaction: Queryable, changes: MatchChange[]): Promise<void>;
}

/** The one way in for football data. */
export function createIngestService({ database, clock, onMatchesChanged }: IngestNeeds): IngestService {
    function write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result> {
        return database.transaction(async (transaction) => {
            // Writers take turns across all instances, and each derives from what the one before it left.
            await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('ingest'))`);
            return work({
                database: transaction,
                now: clock(),
                onMatchesChanged: async (changes) => void (changes.length > 0 && (await onMatchesChanged?.(transaction, changes))),
            });
        });
    }

    async function catchUp(): Promise<void> {
        while (await findStaleRegion(database)) {
            await write(async (writer) => {
                const region = await findStaleRegion(writer.database);
                if (region) await refreshRegion(writer, region);
            });
        }
    }

    async function storeTogether(files: SourceFile[], outcomes: Map<string, StoreOutcome>): Promise<void> {
        try {
            const reports = await write((writer) => storeFiles(writer, files));
            reports.forEach((report, path) => outcomes.set(path, { state: 'stored', report }));
        } catch (error) {
            if (!(error instanceof RefusedFiles)) throw error;
            error.reasons.forEach((doubts, path) => outcomes.set(path, { state: 'refused', reason: doubts.join(' ') }));
            const rest = files.filter(({ path }) => !error.reasons.has(path));
            if (rest.length > 0) await storeTogether(rest, outcomes);
        }
    }

    return {
        async store(unchecked, onProgress) {
            const outcomes = new Map<string, StoreOutcome>();
            let waiting = unchecked.map((file) => ({
                ...underPresentRules(file),
                batch: foldRepeats(checkBatch(file.batch)).batch,
            }));
            // A later file can bring the evidence that an earlier one lacked, so refusals are tried again while any file gets in.
            while (waiting.length > 0) {
                for (const files of groupByRegion(waiting)) {
                    await storeTogether(files, outcomes);
                    onProgress?.(outcomes.size);
                }
                const refused = waiting.filter(({ path }) => outcomes.get(path)!.state === 'refused');
                waiting = refused.length < waiting.length ? refused : [];
            }
            await catchUp();
            return outcomes;
        },

        async recall(version) {
            const { path, contentHash, reading } = underPresentRules(version);
            const [stored] = await versionTable.select(database, '(path, content_hash, reading) = ($1, $2, $3)', [
                path,
                contentHash,
                reading,
            ]);
            return stored?.report ?? undefined;
        },

        async takeFeedCall(unchecked, { everyMatch }) {
            const { batch, keptLines } = foldRepeats(checkBatch(unchecked));
            async function settle(call: SavedCall, inTurn: Write): Promise<FeedResult> {
                const { ids, report } = await settleFeedCall(call, inTurn);
                for (const [line, kept] of keptLines) if (ids.has(kept)) ids.set(line, ids.get(kept)!);
                return { ids, report };
            }

            const { call, settled } = await write(async (writer) => {
                const call = await saveFeedCall(writer, batch);
                const mayBeRefused = everyMatch && call.entries.filter(({ matchId }) => matchId).length < unchecked.matches.length;
                // Otherwise each region gets a transaction of its own, which lets requests in between.
                if (call.regions.length > 1 && !mayBeRefused) return { call };
                const settled = await settle(call, (work) => work(writer));
                if (everyMatch) requireEveryMatch(unchecked, settled);
                return { call, settled };
            });
            const result = settled ?? (await settle(call, write));
            await catchUp();
            return result;
        },

        leagues: async () => (await readLeagues(database)).map(({ league }) => league),

        sources: () => summariseSources(database),

        async forget(isMeant) {
            const result = await write(async (writer) => {
                const stored = await writer.database.query<{ path: string }>('SELECT path FROM sources ORDER BY path COLLATE "C"');
                const paths = stored.map(({ path }) => path).filter(isMeant);
                const doubts: string[] = [];
                for (const region of inDerivingOrder(await deleteSources(writer.database, paths))) {
                    doubts.push(...(await refreshRegion(writer, region)).disputes.map(({ message }) => message));
                }
                return { paths, doubts };
            });
            await catchUp();
            return result;
        },

        catchUp,
    };
}

/** A file that was read under earlier rules counts as read with other options. */
function underPresentRules<File extends FileVersion>(file: File): File {
    return { ...file, reading: `${RULES_VERSION} ${file.reading}` };
}

/**
 * Each group is one transaction, short enough to let requests in between. The files of several regions go together, after the
 * countries' own and before those of the competitions between countries.
 */
function groupByRegion(files: SourceFile[]): SourceFile[][] {
    const SEVERAL = '';
    const groups = groupBy(files, ({ batch }) => {
        const regions = [...splitByRegion(batch).keys()];
        return regions.length === 1 ? regions[0] : SEVERAL;
    });
    const placeOf = (region: string): number => [SEVERAL, INTERNATIONAL].indexOf(region);
    return [...groups].sort(([one], [other]) => placeOf(one) - placeOf(other)).map(([, group]) => group);
}

function requireEveryMatch({ matches }: Batch, { ids, report }: FeedResult): void {
    const leftOut = matches.find(({ line }) => !ids.has(line));
    if (!leftOut) return;
    const reason = report.remarks.find(({ line, skipped }) => skipped && line === leftOut.line)?.reason;
    throw new RefusedCall(`Match ${leftOut.line}: ${reason}`);
}
