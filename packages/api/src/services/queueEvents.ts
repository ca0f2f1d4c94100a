import { isInPlay, EVENT_LIFETIME, type MatchEventKind } from '@football-filter/shared';
import type { Queryable } from '../db/database';
import type { MatchChange } from '../ingest';

function kindOf({ before, after }: MatchChange): MatchEventKind | null {
    if (before === 'finished') return null;
    if (after === 'finished') return 'fullTime';
    return isInPlay(after) && !isInPlay(before) ? 'kickoff' : null;
}

/** Queues an event for every device of every follower. It belongs in the transaction that makes the changes. */
export async function queueEvents(transaction: Queryable, changes: MatchChange[], now: number): Promise<void> {
    const events = changes.filter((change) => kindOf(change) !== null && now - change.kickoff <= EVENT_LIFETIME);
    if (events.length === 0) return;

    // The locks keep someone who unstars or signs out at this moment from breaking a foreign key, and with it the import.
    await transaction.query(
        `INSERT INTO match_events (session_id, account_id, match_id, kind, queued_at)
         SELECT session_id, accounts.id, match_id, kind, $3
         FROM unnest($1::text[], $2::text[]) AS events (match_id, kind)
         JOIN favourites USING (match_id)
         JOIN accounts ON accounts.id = favourites.account_id
         JOIN sessions ON sessions.account_id = accounts.id
         JOIN devices ON devices.session_id = sessions.id
         WHERE notify AND expires_at > $3
         FOR KEY SHARE OF accounts, favourites, devices
         ON CONFLICT DO NOTHING`,
        [events.map(({ id }) => id), events.map(kindOf), new Date(now)]
    );
}
