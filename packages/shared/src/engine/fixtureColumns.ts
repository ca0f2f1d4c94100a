import type { TeamSide as Subject } from '../filters';
import type { StoredLeague } from '../football';
import { LISTS_PER_TEAM } from '../football/layout';
import type { Clubs } from './clubs';
import type { Histories } from './historySegments';

/** Rows of the fixture columns, in rising order. */
export type Positions = Int32Array;

/** One league's fixtures: those after the range before, up to the position `end`. */
export interface LeagueRange {
    league: StoredLeague;
    end: number;
}

/**
 * Some fixtures, in columns by position, ready to be evaluated together.
 *
 * Most teams' histories are plain, which is to say just as their league stores them. For those, `home` and `away` hold the
 * number of the team's first list in that league. For the others they hold `~n`, and the history is `gathered[n]`.
 */
export interface FixtureColumns extends Record<Subject, Int32Array> {
    clubs: Clubs;
    ranges: LeagueRange[];
    leagues: StoredLeague[];
    matches: Uint16Array;
    gathered: Histories[];
}

function fillRange(
    { clubs, leagues, matches, gathered, home, away }: FixtureColumns,
    { league, end }: LeagueRange,
    start: number
): void {
    const { shared, plainAfter } = clubs.crossLeagueTeamsOf(league);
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
export function toFixtureColumns(clubs: Clubs, ranges: LeagueRange[], matches: Uint16Array): FixtureColumns {
    const { length } = matches;
    const columns = { leagues: new Array<StoredLeague>(length), home: new Int32Array(length), away: new Int32Array(length) };
    const fixtureColumns = { clubs, ranges, matches, gathered: [], ...columns };
    ranges.forEach((range, number) => fillRange(fixtureColumns, range, number > 0 ? ranges[number - 1].end : 0));
    return fixtureColumns;
}
