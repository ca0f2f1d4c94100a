import { HOUR, type MatchSummary } from '@football-filter/shared';
import { TEST_NOW } from './testServices';

/** By default, Alder vs Birch in an hour's time. */
export function matchWith(changes: Partial<MatchSummary> = {}): MatchSummary {
    return {
        id: 'alder-birch',
        leagueId: 'eng.1',
        leagueName: 'Premier League',
        countryCode: 'GB-ENG',
        home: 'Alder',
        away: 'Birch',
        kickoff: TEST_NOW + HOUR,
        timeKnown: true,
        status: 'scheduled',
        minute: null,
        homeGoals: null,
        awayGoals: null,
        ...changes,
    };
}

export const IN_PLAY = { status: 'live', minute: 12, homeGoals: 1, awayGoals: 0 } as const;
export const WON = { status: 'finished', minute: null, homeGoals: 2, awayGoals: 1 } as const;
