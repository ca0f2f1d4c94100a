import type { StoredLeague } from '../../football';
import type { SideList } from '../../football/sideLists';
import type { DayContext } from '../context';
import type { Fixture, FixtureColumns, Positions } from '../fixtureColumns';
import type { MatchChoice } from '../parts';
import type { History } from './segments';

/**
 * For each position of some fixtures, the finished matches that a part may read, newest first.
 * The first run of them is of the fixture's own league, and is kept as two numbers: objects would cost more than reading it.
 */
export interface HistoryColumns {
    /** What `from` and `to` point into. `null` for the stored lists of the fixture's league. */
    list: SideList | null;
    from: Int32Array;
    to: Int32Array;
    /** What follows the first run is `older[olderAt[position]]`. For most that is `older[0]`, which is nothing. */
    olderAt: Int32Array;
    older: History[];
    /** For a season's stored list: its number, which fixtures with the same team, referee or league share. */
    listNumbers: Int32Array | null;
    /** Where many fixtures have the very same history, as those of one referee or league do. */
    twins: Twins | null;
}

export interface Twins {
    /** By position: the first one with its history. */
    firstOf: Int32Array;
    /** Each of those once. */
    firsts: Positions;
}

/** The matches of one league that a part would read, once they have a result. */
export interface MatchesInLeague {
    league: StoredLeague;
    includes(match: number): boolean;
}

/** How one kind of subject finds its matches. */
export interface HistoryFamily {
    /** Whether one of its subjects usually has several of the coming fixtures. */
    hasTwins: boolean;
    /** `others` gives the histories of another choice of matches, for the same fixtures. */
    historiesOf(fixtures: FixtureColumns, choice: MatchChoice, others: (choice: MatchChoice) => HistoryColumns): HistoryColumns;
    /** In every league, whatever the scope. */
    matchesOf(context: DayContext, fixture: Fixture, choice: MatchChoice): MatchesInLeague[];
    nameOf(fixture: Fixture): string;
    cutoffOf(context: DayContext): number;
}
