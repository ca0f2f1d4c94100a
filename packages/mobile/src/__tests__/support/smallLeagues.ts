import { DAY } from '@football-filter/shared';
import { buildSnapshot, type MatchSketch } from '@football-filter/shared/src/testing';

export const NOW = Date.parse('2027-01-06T12:00:00Z');

type Figures = Pick<MatchSketch, 'score' | 'corners'>;

/** A team's home matches, a week apart and newest first. */
export function hosted(home: string, results: Figures[]): MatchSketch[] {
    return results.map((figures, weeks) => ({
        home,
        away: `${home} guest ${weeks + 1}`,
        kickoff: NOW - (weeks + 1) * 7 * DAY,
        ...figures,
    }));
}

export const WIN: Figures = { score: [2, 0], corners: [7, 3] };
const DRAW_WITHOUT_CORNERS: Figures = { score: [1, 1] };
const DEFEAT: Figures = { score: [0, 3], corners: [2, 6] };

export const englishMatches: MatchSketch[] = [
    ...hosted('Avon', [WIN, WIN, DRAW_WITHOUT_CORNERS, WIN, WIN, DEFEAT]),
    ...hosted('Brent', [WIN, WIN]),
    ...hosted('Calder', [DEFEAT, WIN, DEFEAT, WIN, DEFEAT]),
    { home: 'Calder', away: 'Frome', kickoff: NOW - 2 * DAY },
    { id: 'avon', home: 'Avon', away: 'Derwent', kickoff: '2027-01-06T11:30:00Z', status: 'live', score: [0, 0] },
    { id: 'brent', home: 'Brent', away: 'Eden', kickoff: '2027-01-07T15:00:00Z' },
    { id: 'calder', home: 'Calder', away: 'Frome', kickoff: '2027-01-08T15:00:00Z' },
];

export const england = (matches = englishMatches) =>
    buildSnapshot({
        matches,
        table: [
            { team: 'Brent', played: 6, points: 16, goalDiff: 9 },
            { team: 'Avon', played: 6, points: 13, goalDiff: 5 },
            { team: 'Eden', played: 0, points: 0, goalDiff: 0 },
        ],
    });

export const austria = () =>
    buildSnapshot({
        id: 'at.1',
        name: 'Bundesliga',
        countryCode: 'AT',
        spellings: { Mürz: ['Styrian Lions'] },
        matches: [
            ...hosted('Mürz', [WIN, DEFEAT, WIN, DEFEAT, WIN]),
            { id: 'murz', home: 'Mürz', away: 'Enns', kickoff: '2027-01-07T18:00:00Z' },
        ],
    });
