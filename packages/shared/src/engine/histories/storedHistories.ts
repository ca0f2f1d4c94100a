import { MISSING } from '../../football/layout';
import { firstListOf, type ListKind } from '../../football/sideLists';
import type { StoredLeague } from '../../football';
import type { FixtureColumns, LeagueRange } from '../fixtureColumns';
import type { MatchChoice } from '../parts';
import type { Participants } from './participants';
import { before, firstBelow, keepMatches, type History } from './segments';
import type { HistoryColumns } from './types';

/** A subject whose matches are one of each league's stored lists. */
export interface StoredSubject {
    kind: ListKind;
    /** By match: which list of that kind the match's subject has. */
    numbersIn(league: StoredLeague): ArrayLike<number>;
    /** Where the subject can be in several leagues. */
    participants?: Participants;
}

export function emptyColumns({ matches: { length } }: FixtureColumns): HistoryColumns {
    return { list: null, from: new Int32Array(length), to: new Int32Array(length), older: new Map(), listNumbers: null };
}

/** Puts a chain of segments at a position. */
export function setHistory(columns: HistoryColumns, position: number, league: StoredLeague, history: History): void {
    const first = history?.league === league ? history : null;
    const older = first ? first.older : history;
    columns.from[position] = first ? first.from : 0;
    columns.to[position] = first ? first.to : 0;
    if (older) columns.older.set(position, older);
}

/** Goes from the latest fixture back, so that each list's start only ever moves on. */
function fillRange(columns: HistoryColumns, fixtures: FixtureColumns, range: LeagueRange, subject: StoredSubject): void {
    const { from: froms, to: tos, listNumbers } = columns;
    const { matches, sideLimits } = fixtures;
    const { league, start } = range;
    const { sides, starts } = league.lists;
    const numbers = subject.numbersIn(league);
    const firstList = firstListOf(subject.kind, league.teamCount);
    const cutoff = 2 * league.firstMatchFrom(fixtures.context.cutoff);
    const seasons = listNumbers && league.matchSeasons;
    const seasonStarts = listNumbers && league.seasonStarts;
    const latestFroms = new Int32Array(starts.length);
    let latestTos = new Int32Array(starts.length);
    let oldestSide = cutoff;

    for (let position = range.end - 1; position >= start; position--) {
        const match = matches[position];
        const list = firstList + numbers[match];
        const seasonStart = seasons ? 2 * seasonStarts![seasons[match]] : 0;
        const wantedOldest = seasonStart > cutoff ? seasonStart : cutoff;
        if (wantedOldest !== oldestSide) latestTos = new Int32Array(starts.length);
        oldestSide = wantedOldest;

        const sideLimit = sideLimits[position];
        const end = starts[list + 1];
        let from = latestFroms[list] || starts[list];
        while (from < end && sides[from] >= sideLimit) from++;
        const to =
            sides[end - 1] >= oldestSide ? end : latestTos[list] || (latestTos[list] = firstBelow(sides, from, end, oldestSide));
        froms[position] = latestFroms[list] = from;
        tos[position] = to > from ? to : from;
        if (listNumbers) listNumbers[position] = list;
        if (seasonStart === 2 * MISSING) keepSeason(columns, position, league, match);
    }
}

/** For a season that has another's matches among its own. */
function keepSeason(columns: HistoryColumns, position: number, league: StoredLeague, fixture: number): void {
    const { from, to, older } = columns;
    const whole = { league, list: league.lists, from: from[position], to: to[position], older: null };
    to[position] = from[position];
    older.set(
        position,
        keepMatches(whole, (match) => league.seasonOf(match) === league.seasonOf(fixture))
    );
}

function withOtherLeagues(
    own: HistoryColumns,
    fixtures: FixtureColumns,
    subject: StoredSubject,
    participants: Participants
): HistoryColumns {
    const columns = { ...own, from: own.from.slice(), to: own.to.slice(), older: new Map() };
    const { matches } = fixtures;
    for (const { league, start, end } of fixtures.ranges) {
        const shared = participants.sharedIn(league);
        if (!shared) continue;
        const numbers = subject.numbersIn(league);
        for (let position = start; position < end; position++) {
            const match = matches[position];
            const participant = shared[numbers[match]];
            if (participant)
                setHistory(
                    columns,
                    position,
                    league,
                    before(participants.historyOf(participant, subject.kind), league.kickoffs[match])
                );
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
    for (const range of fixtures.ranges) fillRange(columns, fixtures, range, subject);
    return columns;
}
