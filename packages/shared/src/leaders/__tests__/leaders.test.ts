import fc from 'fast-check';
import { firstBoardWithData, fitBoardQuery, rankLeaders, shownStage, type Leader, type WantedBoard } from '..';
import { FootballIndex } from '../../engine';
import { DAY, packLeague, unpackLeague, type StoredLeague } from '../../football';
import { buildSnapshot, type LeagueSketch, type MatchSketch } from '../../testing';

const stored = (sketch: LeagueSketch) => unpackLeague(packLeague(buildSnapshot(sketch)));
const games = (length: number, home: string, away: string, goals: number, more: Partial<MatchSketch> = {}) =>
    Array.from({ length }, (_, day): MatchSketch => ({ kickoff: day * DAY, home, away, score: [goals, 1], ...more }));
const lines = (leaders: Leader[]) => leaders.map(({ rank, name, value, matches }) => `${rank} ${name} ${value}/${matches}`);
const rank = (leagues: StoredLeague[], board: string, measure: string, more: WantedBoard = {}) =>
    rankLeaders(new FootballIndex(leagues), fitBoardQuery({ board, measure, ...more })).leaders;
const table = (played: number) => ['A', 'B'].map((team) => ({ team, played, points: 0, goalDiff: 0 }));

describe('points', () => {
    const matches = [...games(5, 'A', 'B', 2, { stage: 'Apertura' }), ...games(9, 'B', 'A', 2, { playOff: true })];

    test('count the matches of the table, and other measures the play-offs too', () => {
        const league = stored({ matches, stages: [{ name: 'Apertura', table: table(5) }] });
        expect(lines(rank([league], 'teams', 'points'))).toEqual(['1 A 3/5', '2 B 0/5']);
        expect(lines(rank([league], 'teams', 'win'))).toEqual(['1 B 0.64/14', '2 A 0.36/14']);
    });

    test('move on to a new stage with its first result, as the profile does', () => {
        const withClausura = (played: number) =>
            stored({
                stage: 'Clausura',
                matches: [...matches, ...games(played, 'B', 'A', 2, { stage: 'Clausura' })],
                stages: [
                    { name: 'Apertura', table: table(5) },
                    { name: 'Clausura', table: table(played) },
                ],
            });
        expect([0, 1].map((played) => shownStage(withClausura(played)))).toEqual([0, 1]);
        expect(rank([withClausura(0)], 'teams', 'points')[0]).toMatchObject({ name: 'A', stage: 'Apertura', matches: 5 });
        expect(rank([withClausura(6)], 'teams', 'points')[0]).toMatchObject({ name: 'B', stage: 'Clausura', matches: 6 });
    });

    test('are not ranked in a cup, which opens on goals', () => {
        const cup = stored({ id: 'cup', kind: 'cup', matches: games(5, 'A', 'B', 2), table: table(5) });
        expect(rank([cup], 'teams', 'points')).toEqual([]);
        expect(firstBoardWithData(new FootballIndex([cup]), 'cup')).toMatchObject({ board: 'teams', measure: 'goalsFor' });
    });
});

test('a board can be of one venue, and start with the lowest', () => {
    const league = stored({ matches: [...games(5, 'A', 'B', 4), ...games(5, 'B', 'A', 2)] });
    expect(lines(rank([league], 'teams', 'goalsFor', { venue: 'home' }))).toEqual(['1 A 4/5', '2 B 2/5']);
    expect(lines(rank([league], 'teams', 'goalsAgainst', { venue: 'away', lowestFirst: true }))).toEqual(['1 A 2/5', '2 B 4/5']);
});

test('a league that has only begun is ranked by itself, but not among others', () => {
    const league = stored({ matches: games(2, 'A', 'B', 2) });
    expect(rank([league], 'teams', 'goalsFor')).toEqual([]);
    expect(lines(rank([league], 'teams', 'goalsFor', { leagueId: 'eng.1' }))).toEqual(['1 A 2/2', '2 B 1/2']);
});

test.each([
    [
        { board: 'nonsense', measure: 'tablePosition' },
        { board: 'teams', measure: 'points' },
    ],
    [{ board: 'leagues', leagueId: 'eng.1' }, { board: 'teams' }],
    [{ board: 'leagues', measure: 'win', venue: 'all' }, { venue: 'home' }],
    [
        { board: 'players', measure: 'win', venue: 'away', lowestFirst: true },
        { measure: 'goals', venue: 'all', lowestFirst: false },
    ],
] as const)('%j becomes %j', (wanted, query) => {
    expect(fitBoardQuery(wanted)).toMatchObject(query);
});

describe('teams', () => {
    test('ties share a rank, the larger sample first, and small samples are left out', () => {
        const league = stored({ matches: [...games(5, 'A', 'B', 2), ...games(6, 'C', 'D', 2), ...games(4, 'E', 'F', 9)] });
        expect(lines(rank([league], 'teams', 'goalsFor'))).toEqual(['1 C 2/6', '1 A 2/5', '3 D 1/6', '3 B 1/5']);
    });

    test('a club is listed once, by its league of the latest season, and by its cup only where that is all', () => {
        const cup = stored({ id: 'eng.cup', kind: 'cup', matches: games(9, 'A', 'Amateurs', 7) });
        const formerDivision = stored({ id: 'eng.2', season: '2025/26', matches: games(8, 'A', 'B', 5) });
        const division = stored({ id: 'eng.1', matches: games(5, 'A', 'C', 2) });
        const expected = ['1 A 2/5', '2 Amateurs 1/9', '2 B 1/8', '2 C 1/5'];
        expect(lines(rank([cup, formerDivision, division], 'teams', 'goalsFor'))).toEqual(expected);
        expect(lines(rank([division, formerDivision, cup], 'teams', 'goalsFor'))).toEqual(expected);
        expect(lines(rank([cup], 'teams', 'goalsFor'))).toEqual(['1 A 7/9', '2 Amateurs 1/9']);
    });
});

describe('players', () => {
    const squad = (id: string, goals: (number | undefined)[]) =>
        stored({ id, players: goals.map((scored, at) => ({ name: `${id}-${at}`, team: id, goals: scored })) });

    test('those with no figure or none to their name are left out', () => {
        expect(rank([squad('a', [0, 4, undefined])], 'players', 'goals')).toMatchObject([{ name: 'a-1', team: 'a', value: 4 }]);
    });

    test('the board holds the 50 highest totals, however the leagues share them', () => {
        const worlds = fc.array(fc.array(fc.nat(40), { maxLength: 4 }), { maxLength: 80, size: 'max' });
        const isTheTop = fc.property(worlds, (totals) => {
            const leagues = totals.map((goals, at) => squad(`l${at}`, goals));
            const best = totals
                .flat()
                .filter(Boolean)
                .sort((a, b) => b - a);
            expect(rank(leagues, 'players', 'goals').map(({ value }) => value)).toEqual(best.slice(0, 50));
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
        expect(lines(rank(leagues, 'referees', 'totalYellowCards'))).toEqual(['1 Dean 4.5/12', '2 Poll 3.25/7']);
    });

    test('a figure that the league lacks is not ranked as 0', () => {
        expect(rank(leagues, 'referees', 'totalRedCards')).toEqual([]);
    });
});

test('leagues are ranked from 20 matches on', () => {
    const leagues = [
        [20, 1],
        [19, 5],
        [21, 2],
    ].map(([length, goals]) => stored({ id: `l${length}`, name: `L${length}`, matches: games(length, 'A', 'B', goals) }));
    expect(lines(rank(leagues, 'leagues', 'totalGoals'))).toEqual(['1 L21 3/21', '2 L20 2/20']);
});
