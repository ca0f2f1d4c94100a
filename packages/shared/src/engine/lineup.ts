import type { Subject } from '../filters';
import type { Clubs } from './clubs';
import type { Fixture } from './fixtures';

/** Some fixtures, ready to be evaluated together. */
export interface Lineup {
    clubs: Clubs;
    fixtures: readonly Fixture[];
    /** By fixture: the team, where it `hasPlainHistory`, and otherwise -1. */
    plainTeams: Record<Subject, Int16Array>;
}

/** Places in a lineup's `fixtures`. */
export type Positions = Int32Array;

export function lineUp(clubs: Clubs, fixtures: readonly Fixture[]): Lineup {
    const home = new Int16Array(fixtures.length);
    const away = new Int16Array(fixtures.length);
    fixtures.forEach(({ league, match }, position) => {
        const kickoff = league.kickoffs[match];
        home[position] = clubs.hasPlainHistory(league, league.home[match], kickoff) ? league.home[match] : -1;
        away[position] = clubs.hasPlainHistory(league, league.away[match], kickoff) ? league.away[match] : -1;
    });
    return { clubs, fixtures, plainTeams: { home, away } };
}
