import type { Clock } from '@football-filter/shared';
import type { Database, Queryable } from '../db/database';
import { underEveryId } from './matches/folding';
import type { MatchChange } from './matches/match';
import type { Batch } from './records';
import { RefusedBatch, type IngestReport, type IngestResult } from './report';
import { storeBatch } from './storeBatch';

interface IngestOptions {
    /** Names the content, so that `recall` knows it again. */
    fingerprint?: string;
    /** Refuses the batch rather than leave one of its matches out. */
    everyMatch?: boolean;
}

export interface IngestService {
    /** Stores the batch whole, or throws and stores none of it. Throws `RefusedBatch` where it would have to guess. */
    store(batch: Batch, options?: IngestOptions): Promise<IngestResult>;
    /** The report from when this content was stored, if it has been. */
    recall(fingerprint: string): Promise<IngestReport | undefined>;
}

interface IngestNeeds {
    database: Database;
    clock: Clock;
    /** Runs inside the transaction that makes the changes, and undoes them by throwing. */
    onMatchesChanged?(transaction: Queryable, changes: MatchChange[]): Promise<void>;
}

/** The one way in for football data, whether from files, the feed or the sample world. */
export function createIngestService({ database, clock, onMatchesChanged }: IngestNeeds): IngestService {
    return {
        store: (batch, { fingerprint, everyMatch } = {}) =>
            database.transaction(async (transaction) => {
                // Batches take turns across all instances, and each decides on what the one before it left.
                await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('ingest'))`);

                const { result, changes, changedLeagueIds } = await storeBatch(transaction, batch);
                if (everyMatch) requireEveryMatch(batch, result);
                if (changedLeagueIds.length > 0) await raiseRevisions(transaction, changedLeagueIds);
                if (changes.length > 0) await onMatchesChanged?.(transaction, await underEveryId(transaction, changes));
                if (fingerprint) {
                    await transaction.query(
                        'INSERT INTO imported_content (fingerprint, imported_at, report) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
                        [fingerprint, new Date(clock()), JSON.stringify({ ...result, matchIds: undefined })]
                    );
                }
                return result;
            }),

        async recall(fingerprint) {
            const [content] = await database.query<{ report: IngestReport }>(
                'SELECT report FROM imported_content WHERE fingerprint = $1',
                [fingerprint]
            );
            return content?.report;
        },
    };
}

function requireEveryMatch(batch: Batch, { matchIds, remarks }: IngestResult): void {
    const leftOut = batch.matches[matchIds.indexOf(null)];
    if (!leftOut) return;
    const reason = remarks.find(({ line, skipped }) => skipped && line === leftOut.line)?.reason;
    throw new RefusedBatch(`Match ${leftOut.line}: ${reason}.`);
}

async function raiseRevisions(transaction: Queryable, leagueIds: string[]): Promise<void> {
    await transaction.query(
        `INSERT INTO league_revisions (league_id, revision) SELECT unnest($1::text[]), 1
         ON CONFLICT (league_id) DO UPDATE SET revision = league_revisions.revision + 1`,
        [leagueIds]
    );
}
