import { findMeasure, MEASURE_KEYS, MEASURES, readTableMeasure, roundedQuotient, TEAM_FIGURES } from '..';
import type { MatchMeasure, TableMeasure, TeamFigures } from '..';
import { readMatchMeasure } from '../../testing';

const match = (...figures: (number | null)[]) =>
    Object.fromEntries(TEAM_FIGURES.map((name, at) => [name, figures[at]])) as TeamFigures;

// Score, half-time score, corners, yellow cards and red cards, the team's own first.
const MATCHES = [
    match(3, 2, 1, 2, 7, 1, 2, 4, 1, 0),
    match(0, 0, 0, 0, 0, 0, 0, 0, 0, 0),
    match(0, 3, 0, 1, 2, 9, 5, 1, 0, 2),
    match(2, 0, 2, 0, 5, 5, 1, 1, 0, 0),
    match(1, 1, 1, 0, 1, 2, 3, 2, 1, 1),
];

// prettier-ignore
const PER_MATCH = {
    win: [1, 0, 0, 1, 0], draw: [0, 1, 0, 0, 1], loss: [0, 0, 1, 0, 0], points: [3, 1, 0, 3, 1],
    goalsFor: [3, 0, 0, 2, 1], goalsAgainst: [2, 0, 3, 0, 1], totalGoals: [5, 0, 3, 2, 2], goalDifference: [1, 0, -3, 2, 0],
    scoreMargin: [1, 0, 3, 2, 0], bothScored: [1, 0, 0, 0, 1], cleanSheet: [0, 1, 0, 1, 0], failedToScore: [0, 1, 1, 0, 0],
    winToNil: [0, 0, 0, 1, 0], lossToNil: [0, 0, 1, 0, 0], winConceding: [1, 0, 0, 0, 0], scoreDraw: [0, 0, 0, 0, 1],
    secondHalfGoalsFor: [2, 0, 0, 0, 0], secondHalfGoalsAgainst: [0, 0, 2, 0, 1], secondHalfTotalGoals: [2, 0, 2, 0, 1],
    secondHalfGoalDifference: [2, 0, -2, 0, -1],

    cornersFor: [7, 0, 2, 5, 1], cornersAgainst: [1, 0, 9, 5, 2], totalCorners: [8, 0, 11, 10, 3], cornerDifference: [6, 0, -7, 0, -1],
    cornerShare: [88, null, 18, 50, 33], cornersEachTeam: [1, 0, 2, 5, 1], cornersEitherTeam: [7, 0, 9, 5, 2],

    yellowCardsFor: [2, 0, 5, 1, 3], yellowCardsAgainst: [4, 0, 1, 1, 2], totalYellowCards: [6, 0, 6, 2, 5],
    redCardsFor: [1, 0, 0, 0, 1], redCardsAgainst: [0, 0, 2, 0, 1], totalRedCards: [1, 0, 2, 0, 2], cardsFor: [3, 0, 5, 1, 4],
    cardsAgainst: [4, 0, 3, 1, 3], totalCards: [7, 0, 8, 2, 7], cardDifference: [-1, 0, 2, 0, 1], cardsEachTeam: [3, 0, 3, 1, 3],

    firstHalfGoalsFor: [1, 0, 0, 2, 1], firstHalfGoalsAgainst: [2, 0, 1, 0, 0], firstHalfTotalGoals: [3, 0, 1, 2, 1],
    firstHalfGoalDifference: [-1, 0, -1, 2, 1], firstHalfBothScored: [1, 0, 0, 0, 0], ledAndWon: [0, 0, 0, 1, 0],
    comebackWin: [1, 0, 0, 0, 0], pointsRecovered: [3, 0, 0, 0, 0], pointsDropped: [0, 0, 0, 0, 2], scoredBothHalves: [1, 0, 0, 0, 0],
    concededBothHalves: [0, 0, 1, 0, 0], goalInBothHalves: [1, 0, 1, 0, 1], halvesWon: [1, 0, 0, 1, 1], halfGoalSwing: [-1, 0, 1, -2, 0],

    winStreak: [1, 0, 0, 1, 0], unbeatenStreak: [1, 1, 0, 1, 1], drawStreak: [0, 1, 0, 0, 1], noDrawStreak: [1, 0, 1, 1, 0],
    lossStreak: [0, 0, 1, 0, 0], winlessStreak: [0, 1, 1, 0, 1], scoringStreak: [1, 0, 0, 1, 1], scorelessStreak: [0, 1, 1, 0, 0],
    cleanSheetStreak: [0, 1, 0, 1, 0], concedingStreak: [1, 0, 1, 0, 1], bothScoredStreak: [1, 0, 0, 0, 1],
    highScoringStreak: [1, 0, 1, 0, 0], lowScoringStreak: [0, 1, 0, 1, 1], firstHalfGoalStreak: [1, 0, 1, 1, 1],
};

const row = (position: number, points: number, goalDiff = 0, played = 8) => ({
    leagueId: 'l',
    teamId: 't',
    position,
    played,
    points,
    goalDiff,
});
const OTHER_ROWS = { leader: row(1, 20), last: row(18, 2), opponent: row(4, 15) };

// prettier-ignore
const TABLE = {
    tablePosition: 11, tablePositionFromBottom: 8, tablePlayed: 8, tablePoints: 9, tablePointsPerMatch: 1.13, tableGoalDifference: -5,
    tableGoalDeficit: 5, tableGoalDifferencePerMatch: -0.63, tablePointsBehindLeader: 11, tablePointsAboveLast: 7,
    tablePlacesAboveOpponent: -7, tablePointsGapToOpponent: 6,
};

test('each of the 78 measures has a worked example', () => {
    expect(MEASURE_KEYS).toHaveLength(78);
    expect(Object.keys({ ...PER_MATCH, ...TABLE })).toEqual(MEASURE_KEYS);
});

test.each(Object.entries(PER_MATCH))('%s', (key, values) => {
    const measure = findMeasure(key) as MatchMeasure;
    expect(MATCHES.map((figures) => readMatchMeasure(measure, figures))).toEqual(values);
    expect(measure.signed).toBe(values.some((value) => value !== null && value < 0));
    for (const figure of measure.needs) expect(readMatchMeasure(measure, { ...MATCHES[0], [figure]: null })).toBeNull();
});

test.each(Object.entries(TABLE))('%s', (key, value) => {
    const measure = findMeasure(key) as TableMeasure;
    const place = { own: row(11, 9, -5), other: measure.comparedTo && OTHER_ROWS[measure.comparedTo], teamCount: 18 };
    expect(readTableMeasure(measure, place)).toBe(value);
    expect(readTableMeasure(measure, { ...place, own: row(11, 0, 0, 0) })).toBe(key === 'tablePlayed' ? 0 : null);
});

test('a measure needs only the figures that it reads', () => {
    expect(readMatchMeasure(MEASURES.cornersFor, match(null, null, null, null, 4, null))).toBe(4);
});

test('what every object inherits is no measure', () => {
    expect(findMeasure('constructor')).toBeUndefined();
});

test.each([
    [201, 200, 1.01],
    [-201, 200, -1.01],
    [16, 6, 2.67],
    [-1, 1000, 0],
])('%d / %d rounds to %d', (dividend, divisor, rounded) => {
    expect(roundedQuotient(dividend, divisor)).toBe(rounded);
});
