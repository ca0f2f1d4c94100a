import type { Clock } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { Database, Queryable } from '../db/database';
import { takeFeedCall, type FeedResult } from './feedCalls';
import type { Batch } from './records';
import { inDerivingOrder, refreshRegion, type Writer } from './refreshRegion';
import type { IngestReport } from './report';
import { readLeagues } from './served/leagues.store';
import type { MatchChange } from './served/matches.store';
import { findStaleRegion, markOutdated, RULES_VERSION } from './served/regions.store';
import type { FileVersion, SourceFile } from './sources/saveVersion';
import { deleteSources, listPaths, versionTable } from './sources/sources.store';
import { summariseSources, type SourceSummary } from './sources/summaries';
import { storeFiles, type StoreOutcome } from './storeFiles';

interface Forgotten {
    paths: string[];
    /** The team names that are in doubt without these sources. */
    doubts: string[];
}

export interface IngestService {
    /** Stores each file whole or not at all, as the present version of its path. The outcomes are by path. */
    store(files: SourceFile[], onProgress?: (filesDone: number) => void): Promise<Map<string, StoreOutcome>>;
    /** The report on this version, if it is the present one of its path. */
    findReport(version: FileVersion): Promise<IngestReport | undefined>;
    /** With `everyMatch`, throws `RefusedCall` and stores nothing rather than leave a match out. */
    takeFeedCall(batch: Batch, options: { everyMatch: boolean }): Promise<FeedResult>;
    /** Those that are served, which a file or a call may name by their ids. */
    leagues(): Promise<CatalogueLeague[]>;
    sources(): Promise<SourceSummary[]>;
    /** Withdraws the sources that pass the test. */
    forget(isMeant: (path: string) => boolean): Promise<Forgotten>;
    /** Derives what a migration, an update or a crash has left to derive. */
    catchUp(): Promise<void>;
}

interface IngestDependencies {
    database: Database;
    clock: Clock;
    /** Runs inside the transaction that makes the changes, and undoes them by throwing. */
    onMatchesChanged?(transaction: Queryable, changes: MatchChange[]): Promise<void>;
}

/** The one way in for football data. */
export function createIngestService({ database, clock, onMatchesChanged }: IngestDependencies): IngestService {
    function write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result> {
        return database.transaction(async (transaction) => {
            // Writers take turns across all instances, and each derives from what the one before it left.
            await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('ingest'))`);
            return work({
                database: transaction,
                now: clock(),
                onMatchesChanged: async (changes) => onMatchesChanged?.(transaction, changes),
            });
        });
    }

    async function refreshStale(): Promise<void> {
        while (await findStaleRegion(database)) {
            await write(async (writer) => {
                const region = await findStaleRegion(writer.database);
                if (region) await refreshRegion(writer, region);
            });
        }
    }

    /** A change to a country's teams leaves the competitions between countries stale. */
    async function thenRefreshStale<Result>(change: Promise<Result>): Promise<Result> {
        const result = await change;
        await refreshStale();
        return result;
    }

    return {
        store: (files, onProgress) => thenRefreshStale(storeFiles(write, files.map(underPresentRules), onProgress)),

        async findReport(version) {
            const { path, contentHash, reading } = underPresentRules(version);
            const [stored] = await versionTable.select(database, '(path, content_hash, reading) = ($1, $2, $3)', [
                path,
                contentHash,
                reading,
            ]);
            return stored?.report ?? undefined;
        },

        takeFeedCall: (batch, { everyMatch }) => thenRefreshStale(takeFeedCall(write, batch, everyMatch)),

        leagues: async () => (await readLeagues(database)).map(({ league }) => league),

        sources: () => summariseSources(database),

        forget: (isMeant) => thenRefreshStale(write((writer) => forget(writer, isMeant))),

        catchUp: () => thenRefreshStale(write((writer) => markOutdated(writer.database))),
    };
}

async function forget(writer: Writer, isMeant: (path: string) => boolean): Promise<Forgotten> {
    const paths = (await listPaths(writer.database)).filter(isMeant);
    const doubts: string[] = [];
    for (const region of inDerivingOrder(await deleteSources(writer.database, paths))) {
        doubts.push(...(await refreshRegion(writer, region)).disputes.map(({ message }) => message));
    }
    return { paths, doubts };
}

/** A file that was read under earlier rules counts as read with other options. */
function underPresentRules<File extends FileVersion>(file: File): File {
    return { ...file, reading: `${RULES_VERSION} ${file.reading}` };
}
