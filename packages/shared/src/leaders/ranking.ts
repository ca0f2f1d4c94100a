import type { FootballIndex } from '../engine';
import { BOARD_LENGTH, fitBoardQuery, LEAST_MATCHES, leastOnBoard, type Board, type BoardQuery, type WantedBoard } from './boards';
import { CONTENDERS, type Contender } from './contenders';

export interface Leader extends Contender {
    rank: number;
}

export interface Ranking {
    query: BoardQuery;
    /** The smallest sample that was let in. */
    leastMatches: number;
    leaders: Leader[];
}

function isMoreTelling(one: Contender, other: Contender): boolean {
    if (one.league.kind !== other.league.kind) return one.league.kind === 'league';
    if (one.league.season !== other.league.season) return one.league.season > other.league.season;
    return one.matches > other.matches;
}

/** Each with enough matches, and only once: in a league before a cup, then in the later season, then by the larger sample. */
function onceEach(contenders: Contender[], leastMatches: number): Contender[] {
    const kept = new Map<string | Contender, Contender>();
    for (const contender of contenders) {
        if (contender.matches < leastMatches) continue;
        const key = contender.id ?? contender;
        const rival = kept.get(key);
        if (!rival || isMoreTelling(contender, rival)) kept.set(key, contender);
    }
    return [...kept.values()];
}

/** Within one competition whose season has only begun, everyone's sample is as small, and so all are ranked. */
function leastMatchesAmong(contenders: Contender[], { board, leagueId }: BoardQuery): number {
    const least = LEAST_MATCHES[board];
    return leagueId && contenders.every(({ matches }) => matches < least) ? 1 : least;
}

/** The top 50. Equal values share a rank, and are listed by the size of their sample, then by name. */
export function rankLeaders<Of extends Board>(index: FootballIndex, query: BoardQuery<Of>): Ranking {
    const leagues = index.leagues.filter(({ id }) => !query.leagueId || id === query.leagueId);
    const everyone = CONTENDERS[query.board](leagues, query, index);
    const leastMatches = leastMatchesAmong(everyone, query);
    const contenders = onceEach(everyone, leastMatches);

    const sign = query.lowestFirst ? -1 : 1;
    const floor = leastOnBoard(contenders.map(({ value }) => sign * value));
    const top = contenders
        .filter(({ value }) => sign * value >= floor)
        .sort((a, b) => sign * (b.value - a.value) || b.matches - a.matches || Number(a.name > b.name) - Number(a.name < b.name))
        .slice(0, BOARD_LENGTH);
    const leaders = top.map((leader) => ({ ...leader, rank: 1 + top.findIndex(({ value }) => value === leader.value) }));
    return { query, leastMatches, leaders };
}

const OPENING_BOARDS: WantedBoard[] = [{ measure: 'points' }, { measure: 'goalsFor' }, { board: 'players' }];

/** The first board on which this league has anyone; `null` before its first result. */
export function firstBoardWithData(index: FootballIndex, leagueId: string): BoardQuery | null {
    const queries = OPENING_BOARDS.map((wanted) => fitBoardQuery({ ...wanted, leagueId }));
    return queries.find((query) => rankLeaders(index, query).leaders.length > 0) ?? null;
}
