import type { Subject } from '../filters';
import type { StoredLeague } from '../football';
import { LISTS_PER_TEAM } from '../football/layout';
import type { Clubs } from './clubs';
import type { Histories } from './spells';

/** Places in a lineup, in rising order. */
export type Positions = Int32Array;

/** One league's fixtures: those after the stretch before, up to the position `end`. */
export interface Stretch {
    league: StoredLeague;
    end: number;
}

/**
 * Some fixtures, in columns by position, ready to be evaluated together.
 *
 * Most teams' histories are plain, which is to say just as their league stores them. For those, `home` and `away` hold the
 * number of the team's first list in that league. For the others they hold `~n`, and the history is `gathered[n]`.
 */
export interface Lineup extends Record<Subject, Int32Array> {
    clubs: Clubs;
    stretches: Stretch[];
    leagues: StoredLeague[];
    matches: Uint16Array;
    gathered: Histories[];
}

function fillStretch({ clubs, leagues, matches, gathered, home, away }: Lineup, { league, end }: Stretch, start: number): void {
    const { shared, plainAfter } = clubs.rosterOf(league);
    const gather = (team: number, kickoff: number): number => ~(gathered.push(clubs.historiesOf(league, team, kickoff)) - 1);

    for (let position = start; position < end; position++) {
        const match = matches[position];
        const kickoff = league.kickoffs[match];
        const hosts = league.home[match];
        const visitors = league.away[match];
        leagues[position] = league;
        home[position] = kickoff > plainAfter && !shared[hosts] ? hosts * LISTS_PER_TEAM : gather(hosts, kickoff);
        away[position] = kickoff > plainAfter && !shared[visitors] ? visitors * LISTS_PER_TEAM : gather(visitors, kickoff);
    }
}

/** `matches` has each fixture's number in its league, and `stretches` say which league that is. */
export function lineUp(clubs: Clubs, stretches: Stretch[], matches: Uint16Array): Lineup {
    const { length } = matches;
    const columns = { leagues: new Array<StoredLeague>(length), home: new Int32Array(length), away: new Int32Array(length) };
    const lineup = { clubs, stretches, matches, gathered: [], ...columns };
    stretches.forEach((stretch, number) => fillStretch(lineup, stretch, number > 0 ? stretches[number - 1].end : 0));
    return lineup;
}
