import type { Database } from '../db/database';
import { readMatchStates, type FollowedMatch } from '../ingest';

export interface LiveService {
    /** The state of each of these matches that exists, in the order asked. A match answers to every id that it has had. */
    statesOf(matchIds: string[]): Promise<FollowedMatch[]>;
}

export function createLiveService(database: Database): LiveService {
    return { statesOf: (matchIds) => readMatchStates(database, matchIds) };
}
