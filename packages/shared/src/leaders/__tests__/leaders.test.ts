import fc from 'fast-check';
import { BOARD_MEASURES, rankLeaders, seasonAverage, type Leader } from '..';
import { DAY, packLeague, unpackLeague } from '../../football';
import { MEASURES, roundedQuotient } from '../../measures';
import { readMatchMeasure } from '../../testing';
import { buildSnapshot, type LeagueSketch, type MatchSketch } from '../../testing';
import { teamAverages } from '../season';

const stored = (sketch: LeagueSketch) => unpackLeague(packLeague(buildSnapshot(sketch)));
const games = (length: number, home: string, away: string, goals: number, more: Partial<MatchSketch> = {}) =>
    Array.from({ length }, (_, day): MatchSketch => ({ kickoff: day * DAY, home, away, score: [goals, 1], ...more }));
const lines = (leaders: Leader[]) => leaders.map(({ rank, name, value, matches }) => `${rank} ${name} ${value}/${matches}`);

describe('season averages', () => {
    test('divide by the finished matches of this season that have the figure', () => {
        const league = stored({
            matches: [
                ...games(2, 'A', 'B', 2),
                ...games(1, 'A', 'B', 3, { corners: [4, 5] }),
                ...games(1, 'A', 'B', 9, { inSeason: false }),
                ...games(1, 'A', 'B', 9, { status: 'live' }),
            ],
        });
        expect(seasonAverage(league, 'totalGoals')).toEqual({ value: 3.33, matches: 3 });
        expect(seasonAverage(league, 'totalCorners')).toEqual({ value: 9, matches: 1 });
        expect(seasonAverage(league, 'totalCards')).toBeNull();
    });

    test('agree with reading each match by itself', () => {
        const pair = fc.option(fc.tuple(fc.nat(9), fc.nat(9)), { nil: undefined });
        const sides = fc.shuffledSubarray(['A', 'B', 'C'], { minLength: 2 }).map(([home, away]) => ({ home, away }));
        const figures = fc.record({ inSeason: fc.boolean(), score: pair, corners: pair, yellowCards: pair, redCards: pair });
        const match = fc.tuple(sides, figures).map(([teams, rest]) => ({ kickoff: 0, ...teams, ...rest }));

        const agreement = fc.property(fc.array(match), fc.constantFrom(...BOARD_MEASURES.teams), (matches, key) => {
            const league = stored({ matches });
            const values = league.teamIds.map((): number[] => []);
            for (let at = 0; at < league.matchCount; at++) {
                for (const venue of ['home', 'away'] as const) {
                    const value = readMatchMeasure(MEASURES[key], league.teamFigures(at, venue));
                    const counts = value !== null && league.inSeason(at) && league.status(at) === 'finished';
                    if (counts) values[league[venue][at]].push(value);
                }
            }
            const average = (read: number[]) =>
                roundedQuotient(
                    read.reduce((a, b) => a + b),
                    read.length
                );
            expect(teamAverages(league, key)).toEqual(
                values.map((read) => (read.length ? { value: average(read), matches: read.length } : null))
            );
        });
        fc.assert(agreement, { seed: 1, numRuns: 200 });
    });
});

describe('teams', () => {
    test('ties share a rank, the larger sample first, and small samples are left out', () => {
        const league = stored({ matches: [...games(5, 'A', 'B', 2), ...games(6, 'C', 'D', 2), ...games(4, 'E', 'F', 9)] });
        expect(lines(rankLeaders([league], 'teams', 'goalsFor'))).toEqual(['1 C 2/6', '1 A 2/5', '3 D 1/6', '3 B 1/5']);
    });

    test('a club is listed once, by its league of the latest season, and by its cup only where that is all', () => {
        const cup = stored({ id: 'eng.cup', kind: 'cup', matches: games(9, 'A', 'Amateurs', 7) });
        const formerDivision = stored({ id: 'eng.2', season: '2025/26', matches: games(8, 'A', 'B', 5) });
        const division = stored({ id: 'eng.1', matches: games(5, 'A', 'C', 2) });
        const expected = ['1 A 2/5', '2 Amateurs 1/9', '2 B 1/8', '2 C 1/5'];
        expect(lines(rankLeaders([cup, formerDivision, division], 'teams', 'goalsFor'))).toEqual(expected);
        expect(lines(rankLeaders([division, formerDivision, cup], 'teams', 'goalsFor'))).toEqual(expected);
        expect(lines(rankLeaders([cup], 'teams', 'goalsFor'))).toEqual(['1 A 7/9', '2 Amateurs 1/9']);
    });
});

describe('players', () => {
    const squad = (id: string, goals: (number | undefined)[]) =>
        stored({ id, players: goals.map((scored, at) => ({ name: `${id}-${at}`, team: id, goals: scored })) });

    test('those with no figure or none to their name are left out', () => {
        expect(rankLeaders([squad('a', [0, 4, undefined])], 'players', 'goals')).toMatchObject([
            { name: 'a-1', team: 'a', value: 4 },
        ]);
    });

    test('the board holds the 50 highest totals, however the leagues share them', () => {
        const worlds = fc.array(fc.array(fc.nat(40), { maxLength: 4 }), { maxLength: 80, size: 'max' });
        const isTheTop = fc.property(worlds, (totals) => {
            const leagues = totals.map((goals, at) => squad(`l${at}`, goals));
            const best = totals
                .flat()
                .filter(Boolean)
                .sort((a, b) => b - a);
            expect(rankLeaders(leagues, 'players', 'goals').map(({ value }) => value)).toEqual(best.slice(0, 50));
        });
        fc.assert(isTheTop, { seed: 1, numRuns: 30 });
    });
});

describe('referees', () => {
    const referee = (name: string, matches: number, avgYellow: number) => ({ id: name, name, matches, avgYellow, avgRed: 0 });
    const matches = games(1, 'A', 'B', 1, { yellowCards: [1, 2] });
    const leagues = [
        stored({ id: 'eng.1', matches, referees: [referee('Dean', 5, 6), referee('Webb', 4, 9), referee('Poll', 7, 3.25)] }),
        stored({ id: 'eng.2', matches, referees: [referee('Dean', 12, 4.5)] }),
    ];

    test('each is listed once, by the larger sample', () => {
        expect(lines(rankLeaders(leagues, 'referees', 'totalYellowCards'))).toEqual(['1 Dean 4.5/12', '2 Poll 3.25/7']);
    });

    test('a figure that the league lacks is not ranked as 0', () => {
        expect(rankLeaders(leagues, 'referees', 'totalRedCards')).toEqual([]);
    });
});

test('leagues are ranked from 20 matches on', () => {
    const leagues = [
        [20, 1],
        [19, 5],
        [21, 2],
    ].map(([length, goals]) => stored({ id: `l${length}`, name: `L${length}`, matches: games(length, 'A', 'B', goals) }));
    expect(lines(rankLeaders(leagues, 'leagues', 'totalGoals'))).toEqual(['1 L21 3/21', '2 L20 2/20']);
});
