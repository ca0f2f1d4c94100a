import type { MatchState } from '@football-filter/shared';
import type { Database } from '../db/database';

export interface LiveService {
    /** The state of each of these matches that exists, in the order asked. */
    statesOf(matchIds: string[]): Promise<MatchState[]>;
}

export function createLiveService(database: Database): LiveService {
    return {
        statesOf: (matchIds) =>
            database.query(
                `SELECT asked.id, status, minute, home_goals AS "homeGoals", away_goals AS "awayGoals",
                        round(date_part('epoch', kickoff) * 1000) AS kickoff, time_known AS "timeKnown"
                 FROM unnest($1::text[]) WITH ORDINALITY AS asked (id, position)
                 JOIN matches ON matches.id = current_match_id(asked.id) ORDER BY position`,
                [[...new Set(matchIds)]]
            ),
    };
}
