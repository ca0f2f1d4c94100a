import { hash, timingSafeEqual } from 'node:crypto';
import type { Clock } from '@football-filter/shared';
import { readFeedBody, UnreadableFile } from '../importers';
import { RefusedCall, type IngestReport, type IngestService } from '../ingest';
import { HttpError } from './httpError';

type FeedReceipt = IngestReport['matches'] &
    Pick<IngestReport, 'newTeams' | 'newLeagues'> & {
        /** In the order in which the matches were sent. `null` for one that is not served. */
        ids: (string | null)[];
        /** What was not taken as sent. `match` counts from 1. */
        remarks: { match: number; reason: string }[];
    };

export interface FeedService {
    /** Throws an `HttpError` unless the feed is on and this is its token. */
    checkToken(token: string | undefined): void;
    /** Takes matches in our own form, or a provider's reply as it is. */
    take(body: Uint8Array): Promise<FeedReceipt>;
}

export function createFeedService(ingest: IngestService, clock: Clock, feedToken: string | undefined): FeedService {
    async function take(body: Uint8Array): Promise<FeedReceipt> {
        const batch = readFeedBody(body, clock(), await ingest.leagues());
        // The operator can mend a call of their own, but not a provider's reply.
        const isOwnForm = batch.matches.every(({ providerId }) => !providerId);
        const { ids, report } = await ingest.takeFeedCall(batch, { everyMatch: isOwnForm });

        const sent = [...batch.matches, ...batch.remarks].reduce((last, { line }) => Math.max(last, line), 0);
        return {
            ids: Array.from({ length: sent }, (_, index) => ids.get(index + 1) ?? null),
            ...report.matches,
            newTeams: report.newTeams,
            newLeagues: report.newLeagues,
            remarks: report.remarks.map(({ line, reason }) => ({ match: line, reason })),
        };
    }

    return {
        checkToken(token) {
            if (!feedToken) throw new HttpError('notFound', 'The feed is off. Set FEED_TOKEN to turn it on.');
            // Hashes are all of one length, so the time taken tells nothing about the token, not even its length.
            if (!timingSafeEqual(hash('sha256', token ?? '', 'buffer'), hash('sha256', feedToken, 'buffer'))) {
                throw new HttpError('unauthorized', 'Send the feed token as Authorization: Bearer <token>.');
            }
        },

        take: (body) =>
            take(body).catch((error) => {
                const isBadCall = error instanceof UnreadableFile || error instanceof RefusedCall;
                throw isBadCall ? new HttpError('invalidRequest', error.message) : error;
            }),
    };
}
