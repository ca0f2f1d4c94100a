export const BOARD_MEASURES = {
    teams: ['points', 'goalsFor', 'goalsAgainst', 'totalGoals', 'cornersFor', 'totalCorners', 'cardsFor', 'totalCards'],
    players: ['goals', 'assists', 'yellowCards'],
    referees: ['totalYellowCards', 'totalRedCards'],
    leagues: ['totalGoals', 'totalCorners', 'totalCards', 'totalRedCards'],
} as const;
export type Board = keyof typeof BOARD_MEASURES;
export type BoardMeasure<Of extends Board = Board> = (typeof BOARD_MEASURES)[Of][number];

export const BOARDS = Object.keys(BOARD_MEASURES) as Board[];
export const BOARD_LENGTH = 50;

/** The lowest of the values that a board has room for. Numbers sort many times faster than contenders do. */
export function leastOnBoard(values: number[]): number {
    return new Float64Array(values).sort()[values.length - BOARD_LENGTH] ?? -Infinity;
}

/** An average of fewer matches means too little to be ranked. */
export const LEAST_MATCHES = { teams: 5, referees: 5, leagues: 20 };
