import {
    leagueListSchema,
    liveScoresSchema,
    MAX_LIVE_IDS,
    parseSnapshot,
    type LeagueList,
    type MatchState,
    type ParsedSnapshot,
} from '@football-filter/shared';
import type { AxiosInstance } from 'axios';
import { readAnswer } from './http';

/** The backend's football data. A call that fails rejects with a `BackendFailure`. */
export interface FootballClient {
    leagues(): Promise<LeagueList>;
    snapshot(leagueId: string): Promise<ParsedSnapshot>;
    /** Takes any number of ids. Matches that the backend does not know are left out. */
    live(matchIds: readonly string[]): Promise<MatchState[]>;
}

export function createFootballClient(http: AxiosInstance): FootballClient {
    return {
        leagues: async () => readAnswer(leagueListSchema, await http.get('/leagues')),

        snapshot: async (leagueId) => parseSnapshot((await http.get(`/leagues/${encodeURIComponent(leagueId)}/snapshot`)).data),

        async live(matchIds) {
            const states: MatchState[] = [];
            for (let from = 0; from < matchIds.length; from += MAX_LIVE_IDS) {
                const ids = matchIds.slice(from, from + MAX_LIVE_IDS).join(',');
                states.push(...readAnswer(liveScoresSchema, await http.get('/live', { params: { ids } })).matches);
            }
            return states;
        },
    };
}
