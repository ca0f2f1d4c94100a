import { MAX_EVENTS_PER_CALL, type MatchEvent } from '@football-filter/shared';
import type { Database } from '../../db/database';
import type { Session } from './session.service';

export interface NotificationService {
    /** From now on, events are queued for this session. */
    registerDevice(session: Session, pushToken: string): Promise<void>;
    /** Oldest first. Reading removes nothing, so an answer that is cut off loses nothing. */
    waitingFor(session: Session): Promise<MatchEvent[]>;
    acknowledge(session: Session, eventIds: number[]): Promise<void>;
}

type EventRow = MatchEvent['match'] & { eventId: number; kind: MatchEvent['kind'] };

export function createNotificationService(database: Database): NotificationService {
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
                `SELECT match_events.id AS "eventId", kind, match_id AS id, home.name AS home, away.name AS away,
                        status, minute, home_goals AS "homeGoals", away_goals AS "awayGoals",
                        round(date_part('epoch', kickoff) * 1000) AS kickoff, time_known AS "timeKnown"
                 FROM match_events
                 JOIN matches ON matches.id = current_match_id(match_id)
                 JOIN teams AS home ON home.id = home_team_id
                 JOIN teams AS away ON away.id = away_team_id
                 WHERE session_id = $1 AND status NOT IN ('postponed', 'cancelled')
                 ORDER BY match_events.id LIMIT $2`,
                [id, MAX_EVENTS_PER_CALL]
            );
            return rows.map(({ eventId, kind, ...match }) => ({ id: eventId, kind, match }));
        },

        async acknowledge({ id }, eventIds) {
            await database.query('DELETE FROM match_events WHERE session_id = $1 AND id = ANY ($2::bigint[])', [id, eventIds]);
        },
    };
}
