import { isInPlay, MAX_EVENTS_PER_CALL, type MatchEvent, type MatchStatus } from '@football-filter/shared';
import type { Database } from '../db/database';
import type { LiveService } from './live.service';
import type { Session } from './session.service';

export interface NotificationService {
    /** From now on, events are queued for this session. */
    registerDevice(session: Session, pushToken: string): Promise<void>;
    /** Oldest first. Reading removes nothing, so an answer that is cut off loses nothing. */
    waitingFor(session: Session): Promise<MatchEvent[]>;
    acknowledge(session: Session, eventIds: number[]): Promise<void>;
}

type EventRow = Pick<MatchEvent, 'id' | 'kind'> & { matchId: string };

const hasBegun = (status: MatchStatus): boolean => isInPlay(status) || status === 'finished';

export function createNotificationService(database: Database, live: LiveService): NotificationService {
    return {
        async registerDevice({ id }, pushToken) {
            await database.query(
                `INSERT INTO devices (session_id, push_token) SELECT id, $2 FROM sessions WHERE id = $1 FOR KEY SHARE
                 ON CONFLICT (session_id) DO UPDATE SET push_token = excluded.push_token`,
                [id, pushToken]
            );
        },

        async waitingFor({ id }) {
            const rows = await database.query<EventRow>(
                'SELECT id, kind, match_id AS "matchId" FROM match_events WHERE session_id = $1 ORDER BY id',
                [id]
            );
            const matches = rows.length > 0 ? await live.statesOf(rows.map(({ matchId }) => matchId)) : [];
            // A match may have been called off since, or its result taken back.
            const begun = new Map(matches.filter(({ status }) => hasBegun(status)).map((match) => [match.id, match]));
            return rows
                .filter(({ matchId }) => begun.has(matchId))
                .slice(0, MAX_EVENTS_PER_CALL)
                .map(({ matchId, ...event }) => ({ ...event, match: begun.get(matchId)! }));
        },

        async acknowledge({ id }, eventIds) {
            await database.query('DELETE FROM match_events WHERE session_id = $1 AND id = ANY ($2::bigint[])', [id, eventIds]);
        },
    };
}
