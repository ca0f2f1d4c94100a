import { findMeasure, MEASURE_KEYS, MEASURES, roundedQuotient, type MatchMeasure } from '..';
import { TEAM_FIGURES, type TeamFigures } from '../../football';
import { readMatchMeasure } from '../../testing';

const match = (...figures: (number | null)[]) =>
    Object.fromEntries(TEAM_FIGURES.map((name, at) => [name, figures[at] ?? null])) as TeamFigures;

// The team's own first: score, half-time score, corners, yellow cards, red cards; first-half corners, shots, on target, fouls,
// expected goals in hundredths, early goals, late goals, first goal.
// prettier-ignore
const MATCHES = [
    match(3, 2, 1, 2, 7, 1, 2, 4, 1, 0,   4, 0, 15, 9, 6, 3, 11, 14, 214, 95, 0, 1, 2, 0, 0, 1),
    match(0, 0, 0, 0, 0, 0, 0, 0, 0, 0,   0, 0, 4, 4, 0, 0, 9, 9, 30, 30, 0, 0, 0, 0, 0, 0),
    match(0, 3, 0, 1, 2, 9, 5, 1, 0, 2,   1, 5, 5, 20, 1, 8, 17, 6, 41, 277, 0, 0, 0, 1, 0, 1),
    match(2, 0, 2, 0, 5, 5, 1, 1, 0, 0,   2, 3, 12, 7, 5, 2, 10, 12, 150, 62, 2, 0, 0, 0, 1, 0),
    match(1, 1, 1, 0, 1, 2, 3, 2, 1, 1,   1, 1, 8, 10, 3, 4, 13, 13, 101, 120, 0, 0, 0, 1, 1, 0),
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

    scoredFirst: [0, 0, 0, 1, 1], concededFirst: [1, 0, 1, 0, 0], earlyGoalsFor: [0, 0, 0, 2, 0], earlyGoalsAgainst: [1, 0, 0, 0, 0],
    earlyTotalGoals: [1, 0, 0, 2, 0], lateGoalsFor: [2, 0, 0, 0, 0], lateGoalsAgainst: [0, 0, 1, 0, 1], lateTotalGoals: [2, 0, 1, 0, 1],

    shotsFor: [15, 4, 5, 12, 8], shotsAgainst: [9, 4, 20, 7, 10], totalShots: [24, 8, 25, 19, 18], shotDifference: [6, 0, -15, 5, -2],
    shotsOnTargetFor: [6, 0, 1, 5, 3], shotsOnTargetAgainst: [3, 0, 8, 2, 4], totalShotsOnTarget: [9, 0, 9, 7, 7],
    shotsOnTargetDifference: [3, 0, -7, 3, -1], xgFor: [2.14, 0.3, 0.41, 1.5, 1.01], xgAgainst: [0.95, 0.3, 2.77, 0.62, 1.2],
    totalXg: [3.09, 0.6, 3.18, 2.12, 2.21], xgDifference: [1.19, 0, -2.36, 0.88, -0.19], goalsAboveXg: [0.86, -0.3, -0.41, 0.5, -0.01],
    goalsBelowXg: [-0.86, 0.3, 0.41, -0.5, 0.01],

    foulsFor: [11, 9, 17, 10, 13], foulsAgainst: [14, 9, 6, 12, 13], totalFouls: [25, 18, 23, 22, 26],
    bookingPointsFor: [45, 0, 50, 10, 55], totalBookingPoints: [85, 0, 110, 20, 100],

    firstHalfCornersFor: [4, 0, 1, 2, 1], firstHalfCornersAgainst: [0, 0, 5, 3, 1], firstHalfTotalCorners: [4, 0, 6, 5, 2],
    ledAtHalfTime: [0, 0, 0, 1, 1], levelAtHalfTime: [0, 1, 0, 0, 0], trailedAtHalfTime: [1, 0, 1, 0, 0],

    winStreak: [1, 0, 0, 1, 0], unbeatenStreak: [1, 1, 0, 1, 1], drawStreak: [0, 1, 0, 0, 1], noDrawStreak: [1, 0, 1, 1, 0],
    lossStreak: [0, 0, 1, 0, 0], winlessStreak: [0, 1, 1, 0, 1], scoringStreak: [1, 0, 0, 1, 1], scorelessStreak: [0, 1, 1, 0, 0],
    cleanSheetStreak: [0, 1, 0, 1, 0], concedingStreak: [1, 0, 1, 0, 1], bothScoredStreak: [1, 0, 0, 0, 1],
    highScoringStreak: [1, 0, 1, 0, 0], lowScoringStreak: [0, 1, 0, 1, 1], firstHalfGoalStreak: [1, 0, 1, 1, 1],
};

/** The same match for the other team. */
const opposite = (figures: TeamFigures) => match(...TEAM_FIGURES.map((_, at) => figures[TEAM_FIGURES[at ^ 1]]));

// The table measures' examples are among the engine's tests.
test.each(Object.entries(PER_MATCH))('%s gives the values worked out by hand', (key, values) => {
    const measure = findMeasure(key) as MatchMeasure;
    const read = (figures: TeamFigures) => readMatchMeasure(measure, figures);
    const known = values.filter((value) => value !== null);
    expect(MATCHES.map(read)).toEqual(values);
    expect(measure).toMatchObject({
        least: known.some((value) => value < 0) ? -Infinity : 0,
        whole: known.every(Number.isInteger),
        ofWholeMatch: MATCHES.every((figures) => read(figures) === read(opposite(figures))),
    });
});

test.each(MEASURE_KEYS.filter((key) => MEASURES[key].kind !== 'table'))('%s keeps within what its entry declares', (key) => {
    const measure = findMeasure(key) as MatchMeasure;
    const read = (figures: TeamFigures) => readMatchMeasure(measure, figures);
    for (const figures of [...MATCHES, ...MATCHES.map(opposite)]) {
        const value = read(figures);
        if (value === null) continue;
        expect(value).toBeGreaterThanOrEqual(measure.least);
        expect(value).toBeLessThanOrEqual(measure.most);
        expect(Number.isInteger(value) || !measure.whole).toBe(true);
        expect(value === read(opposite(figures)) || !measure.ofWholeMatch).toBe(true);
    }
    for (const figure of measure.needs) expect(read({ ...MATCHES[0], [figure]: null })).toBeNull();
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
