import { DAY, HOUR, EVENT_LIFETIME, type Clock } from '@football-filter/shared';
import type { Database } from '../db/database';
import type { LiveService } from './live.service';

/** How long after its match a favourite is kept. The backend needs it only for notifications; the phone keeps its own copy. */
const FAVOURITE_RETENTION = 30 * DAY;

export interface PruningService {
    /** Deletes expired sessions, old events and old favourites. However often it is called, it works once an hour. */
    deleteOldRows(): Promise<void>;
}

async function pruneFavourites(database: Database, live: LiveService, before: number): Promise<void> {
    const starredBefore = new Date(before);
    const old = await database.query<{ id: string }>('SELECT DISTINCT match_id AS id FROM favourites WHERE starred_at < $1', [
        starredBefore,
    ]);
    if (old.length === 0) return;
    const matches = await live.statesOf(old.map(({ id }) => id));
    const kept = matches.filter(({ kickoff, status }) => kickoff >= before || status === 'postponed').map(({ id }) => id);
    await database.query('DELETE FROM favourites WHERE starred_at < $1 AND match_id <> ALL ($2)', [starredBefore, kept]);
}

export function createPruningService(database: Database, live: LiveService, clock: Clock): PruningService {
    let nextRunAt = -Infinity;
    return {
        async deleteOldRows() {
            const now = clock();
            if (now < nextRunAt) return;
            nextRunAt = now + HOUR;

            await database.query('DELETE FROM sessions WHERE expires_at <= $1', [new Date(now)]);
            await database.query('DELETE FROM match_events WHERE queued_at < $1', [new Date(now - EVENT_LIFETIME)]);
            await pruneFavourites(database, live, now - FAVOURITE_RETENTION);
        },
    };
}
