import type { StoredLeague } from '../../football';
import { MISSING } from '../../football/layout';
import { firstListOf, type ListKind } from '../../football/sideLists';
import type { FixtureColumns, LeagueRange } from '../fixtureColumns';
import type { MatchChoice } from '../parts';
import { copyOf, emptyColumns, setHistory } from './columns';
import type { Participants } from './participants';
import { before, firstBelow, keepMatches } from './segments';
import type { HistoryColumns } from './types';

/** A subject whose matches are one of each league's stored lists. */
export interface StoredSubject {
    kind: ListKind;
    /** By match: which list of that kind the match's subject has. */
    numbersIn(league: StoredLeague): ArrayLike<number>;
    /** Where the subject can be in several leagues. */
    participants?: Participants;
}

/** Writes where each fixture's list starts and ends. It goes from the latest fixture back, so that a start only ever moves on. */
function fillRange(
    { from: froms, to: tos, listNumbers }: HistoryColumns,
    fixtures: FixtureColumns,
    range: LeagueRange,
    subject: StoredSubject
): void {
    const { matches, sideLimits } = fixtures;
    const { league, start } = range;
    const { sides, starts } = league.lists;
    const numbers = subject.numbersIn(league);
    const firstList = firstListOf(subject.kind, league.teamCount);
    const latestFroms = new Int32Array(starts.length);

    for (let position = range.end - 1; position >= start; position--) {
        const list = firstList + numbers[matches[position]];
        const sideLimit = sideLimits[position];
        const to = starts[list + 1];
        let from = latestFroms[list] || starts[list];
        while (from < to && sides[from] >= sideLimit) from++;
        froms[position] = latestFroms[list] = from;
        tos[position] = to;
        if (listNumbers) listNumbers[position] = list;
    }
}

/** Ends the lists at these positions before the first match that is older than `firstMatch`. */
function trim({ from, to }: HistoryColumns, { league, start, end }: LeagueRange, firstMatch: number): void {
    const { sides, starts } = league.lists;
    const oldestSide = 2 * firstMatch;
    const oldestListed = sides[starts[1] - 1];
    if (oldestListed >= oldestSide) return;

    // A list is known by its end, and several fixtures have the same one.
    const trimmed = new Int32Array(end - start > 1 ? sides.length + 1 : 0);
    for (let position = start; position < end; position++) {
        const first = from[position];
        const whole = to[position];
        if (first < whole && sides[first] < oldestSide) to[position] = first;
        else if (first < whole) to[position] = trimmed[whole] || (trimmed[whole] = firstBelow(sides, first, whole, oldestSide));
    }
}

/** Keeps the matches of each fixture's own season. */
function trimToSeasons(
    columns: HistoryColumns,
    { matches }: FixtureColumns,
    { league, start, end }: LeagueRange,
    cutoff: number
): void {
    const { matchSeasons, seasonStarts } = league;
    for (let first = start, next = start + 1; first < end; first = next++) {
        const season = matchSeasons[matches[first]];
        while (next < end && matchSeasons[matches[next]] === season) next++;
        trim(columns, { league, start: first, end: next }, Math.max(cutoff, seasonStarts[season]));
        if (seasonStarts[season] !== MISSING) continue;
        for (let position = first; position < next; position++) keepSeason(columns, position, league, season);
    }
}

/** For a season that has another's matches among its own. What is left is no run of a stored list, so all of it counts as older. */
function keepSeason({ from, to, olderAt, older }: HistoryColumns, position: number, league: StoredLeague, season: number): void {
    const whole = { league, list: league.lists, from: from[position], to: to[position], older: null };
    to[position] = from[position];
    olderAt[position] = older.push(keepMatches(whole, (match) => league.seasonOf(match) === season)) - 1;
}

function withOtherLeagues(
    own: HistoryColumns,
    fixtures: FixtureColumns,
    subject: StoredSubject,
    participants: Participants
): HistoryColumns {
    const columns = copyOf(own);
    const { matches } = fixtures;
    for (const { league, start, end } of fixtures.ranges) {
        const shared = participants.sharedIn(league);
        if (!shared) continue;
        const numbers = subject.numbersIn(league);
        for (let position = start; position < end; position++) {
            const match = matches[position];
            const participant = shared[numbers[match]];
            if (!participant) continue;
            const history = participants.historyOf(participant, subject.kind);
            setHistory(columns, position, league, before(history, league.kickoffs[match]));
        }
    }
    return columns;
}

export function storedHistories(
    fixtures: FixtureColumns,
    choice: MatchChoice,
    subject: StoredSubject,
    others: (choice: MatchChoice) => HistoryColumns
): HistoryColumns {
    if (choice.scope === 'all' && subject.participants) {
        return withOtherLeagues(others({ ...choice, scope: 'competition' }), fixtures, subject, subject.participants);
    }
    const columns = emptyColumns(fixtures);
    if (choice.scope === 'season') columns.listNumbers = new Int32Array(fixtures.matches.length);
    fixtures.ranges.forEach((range) => {
        const cutoff = range.league.firstMatchFrom(fixtures.context.cutoff);
        fillRange(columns, fixtures, range, subject);
        if (choice.scope === 'season') trimToSeasons(columns, fixtures, range, cutoff);
        else trim(columns, range, cutoff);
    });
    return columns;
}
