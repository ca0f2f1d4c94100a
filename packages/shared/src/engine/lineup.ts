import type { Subject } from '../filters';
import type { StoredLeague } from '../football';
import { LISTS_PER_TEAM } from '../football/layout';
import type { Clubs } from './clubs';
import type { Fixture } from './fixtures';
import type { Histories } from './spells';

/** Places in a lineup's `fixtures`, in rising order. */
export type Positions = Int32Array;

/** One league's fixtures: those after the stretch before, up to the position `end`. */
export interface Stretch {
    league: StoredLeague;
    end: number;
}

/**
 * Some fixtures, ready to be evaluated together.
 *
 * Most teams' histories are plain, which is to say just as their league stores them. For those, `home` and `away` hold the
 * number of the team's first list in that league. For the others they hold `~n`, and the history is `gathered[n]`.
 */
export interface Lineup extends Record<Subject, Int32Array> {
    clubs: Clubs;
    fixtures: readonly Fixture[];
    stretches: Stretch[];
    gathered: Histories[];
}

export function lineUp(clubs: Clubs, fixtures: readonly Fixture[]): Lineup {
    const { length } = fixtures;
    const lineup: Lineup = {
        clubs,
        fixtures,
        stretches: [],
        gathered: [],
        home: new Int32Array(length),
        away: new Int32Array(length),
    };
    for (let position = 0; position < length;) position = addStretch(lineup, position);
    return lineup;
}

/** Takes in one league's fixtures, from this position on, and returns where they end. */
function addStretch({ clubs, fixtures, stretches, gathered, home, away }: Lineup, start: number): number {
    const { league } = fixtures[start];
    const { shared, plainAfter } = clubs.rosterOf(league);
    const sourceOf = (team: number, kickoff: number): number =>
        kickoff > plainAfter && !shared[team]
            ? team * LISTS_PER_TEAM
            : ~(gathered.push(clubs.historiesOf(league, team, kickoff)) - 1);

    let end = start;
    for (; fixtures[end]?.league === league; end++) {
        const { match } = fixtures[end];
        home[end] = sourceOf(league.home[match], league.kickoffs[match]);
        away[end] = sourceOf(league.away[match], league.kickoffs[match]);
    }
    stretches.push({ league, end });
    return end;
}
