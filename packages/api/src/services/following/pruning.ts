import { DAY, HOUR, EVENT_LIFETIME, type Clock } from '@football-filter/shared';
import type { Database } from '../../db/database';

/** The backend keeps a favourite in order to announce it. The phone keeps its own for good. */
const FAVOURITE_AFTERLIFE = 30 * DAY;

/** Deletes what nobody can use any more. However often it is called, it works once an hour. */
export function createPruning(database: Database, clock: Clock): () => Promise<void> {
    let nextTime = -Infinity;
    return async () => {
        const now = clock();
        if (now < nextTime) return;
        nextTime = now + HOUR;

        await database.query('DELETE FROM sessions WHERE expires_at <= $1', [new Date(now)]);
        await database.query('DELETE FROM match_events WHERE queued_at < $1', [new Date(now - EVENT_LIFETIME)]);
        await database.query(
            `DELETE FROM favourites WHERE starred_at < $1 AND NOT EXISTS (
                 SELECT FROM matches WHERE id = current_match_id(match_id) AND (kickoff >= $1 OR status = 'postponed'))`,
            [new Date(now - FAVOURITE_AFTERLIFE)]
        );
    };
}
