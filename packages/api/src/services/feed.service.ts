import { hash, timingSafeEqual } from 'node:crypto';
import { findLeague } from '../catalogue';
import type { FeedMatch } from '../importers/feed/feedSchema';
import { kickoffOf } from '../importers/fields/kickoff';
import { FEED_SOURCE, RefusedBatch, type IngestReport, type IngestService } from '../ingest';
import { newBatch, type MatchRecord } from '../ingest/records';
import { HttpError } from '../middleware/errors';

type FeedReceipt = IngestReport['matches'] & {
    /** In the order in which the matches were sent. */
    ids: (string | null)[];
    newTeams: string[];
    /** What was not taken as sent. `match` counts from 1. */
    remarks: { match: number; reason: string }[];
};

export interface FeedService {
    /** Throws the fitting refusal unless the feed is on and this is its token. */
    admit(token: string | undefined): void;
    take(matches: FeedMatch[]): Promise<FeedReceipt>;
}

export function createFeedService(ingest: IngestService, feedToken: string | undefined): FeedService {
    return {
        admit(token) {
            if (!feedToken) throw new HttpError('notFound', 'The feed is off. Set FEED_TOKEN to turn it on.');
            // Hashes are all of one length, so the time taken tells nothing about the token, not even its length.
            if (!timingSafeEqual(hash('sha256', token ?? '', 'buffer'), hash('sha256', feedToken, 'buffer'))) {
                throw new HttpError('unauthorized', 'Send the feed token as Authorization: Bearer <token>.');
            }
        },

        async take(matches) {
            const batch = newBatch(FEED_SOURCE, { matches: matches.map(asRecord) });
            const result = await ingest.store(batch, { everyMatch: true }).catch((error) => {
                throw error instanceof RefusedBatch ? new HttpError('invalidRequest', error.message) : error;
            });
            return {
                ids: result.matchIds,
                ...result.matches,
                newTeams: result.newTeams,
                remarks: result.remarks.map(({ line, reason }) => ({ match: line, reason })),
            };
        },
    };
}

function asRecord({ kickoff, ...match }: FeedMatch, index: number): MatchRecord {
    const start = kickoff.includes('T')
        ? { kickoff: Date.parse(kickoff), timeKnown: true }
        : kickoffOf(Date.parse(kickoff), null, findLeague(match.leagueId)!.timeZone);
    return { ...match, ...start, line: index + 1 };
}
