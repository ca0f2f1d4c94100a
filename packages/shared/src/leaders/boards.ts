import type { SeasonMatches } from '../engine';
import { MEASURES, PER_MATCH_MEASURE_KEYS, type MatchMeasureKey } from '../measures';

export const BOARDS = ['teams', 'players', 'referees', 'leagues'] as const;
export type Board = (typeof BOARDS)[number];

const startingWith = (first: MatchMeasureKey): MatchMeasureKey[] => [
    first,
    ...PER_MATCH_MEASURE_KEYS.filter((key) => key !== first),
];

/** A board opens on its first measure. */
export const BOARD_MEASURES = {
    teams: startingWith('points'),
    players: ['goals', 'assists', 'yellowCards'],
    referees: ['totalYellowCards', 'totalRedCards'],
    leagues: startingWith('totalGoals'),
} as const;
export type BoardMeasure<Of extends Board = Board> = (typeof BOARD_MEASURES)[Of][number];

export type BoardVenue = NonNullable<SeasonMatches['venue']>;

export interface BoardQuery<Of extends Board = Board> {
    board: Of;
    measure: BoardMeasure<Of>;
    /** Empty means all leagues. */
    leagueId: string;
    venue: BoardVenue;
    lowestFirst: boolean;
}

/** A league is read from its hosts' or its visitors' side, unless both have the same value. */
export function boardVenues({ board, measure }: Pick<BoardQuery, 'board' | 'measure'>): readonly BoardVenue[] {
    if (board === 'teams') return ['all', 'home', 'away'];
    return board === 'leagues' && !MEASURES[measure as MatchMeasureKey].ofWholeMatch ? ['home', 'away'] : ['all'];
}

/** Hundreds of players have one goal, so the bottom of their board says nothing. */
export const canBeReversed = (board: Board): boolean => board !== 'players';

/** Points are ranked over the matches of the league's table, so that the two agree. Other measures read the whole season. */
export const countsTableOnly = (measure: BoardMeasure): boolean => measure === 'points';

export type WantedBoard = Partial<Omit<BoardQuery, 'board' | 'measure'> & Record<'board' | 'measure', string>>;

/** The nearest query that can be answered: whatever the board does not offer gives way to its default. */
export function fitBoardQuery({ leagueId = '', ...wanted }: WantedBoard): BoardQuery {
    // One league has no rivals to be ranked among.
    const board = BOARDS.find((name) => name === wanted.board && !(leagueId && name === 'leagues')) ?? 'teams';
    const measures: readonly BoardMeasure[] = BOARD_MEASURES[board];
    const measure = measures.find((key) => key === wanted.measure) ?? measures[0];
    const venues = boardVenues({ board, measure });
    const venue = venues.find((name) => name === wanted.venue) ?? venues[0];
    return { board, measure, leagueId, venue, lowestFirst: canBeReversed(board) && !!wanted.lowestFirst };
}

export const BOARD_LENGTH = 50;

/** The lowest of the values that a board has room for. Numbers sort many times faster than contenders do. */
export function leastOnBoard(values: number[]): number {
    return new Float64Array(values).sort()[values.length - BOARD_LENGTH] ?? -Infinity;
}

/** An average of fewer matches means too little to be ranked. */
export const LEAST_MATCHES: Record<Board, number> = { teams: 5, players: 0, referees: 5, leagues: 20 };
