import { MINUTE, snapshotText, type Snapshot } from '@football-filter/shared';
import { build, from, match, roundRobins, teams } from './records';

const days = ({ matches }: Snapshot) => matches.kickoff.map((time) => new Date(time * MINUTE).toISOString().slice(0, 10));

describe('the matches', () => {
    const matches = [
        match('A 1-0 B', { on: '2021-06-30', season: '2020/21' }),
        match('B 1-0 A', { on: '2021-07-01', season: '2021/22' }),
        match('B 1-0 C', { on: '2025-02-01', season: '2024/25' }),
        match('A 1-0 B'),
    ];

    it('reach back to the cut-off for meetings, with tables only since the cut-off for history', () => {
        const snapshot = build(matches);
        expect(days(snapshot)).toEqual(['2021-07-01', '2025-02-01', '2025-09-01']);
        expect(snapshot).toMatchObject({
            seasons: ['2021/22', '2024/25', '2025/26'],
            stages: [{ season: 1 }, { season: 2 }],
            standingsStage: 1,
            matches: { inSeason: [0, 0, 1], season: [0, 1, 2], stage: [null, 0, 1] },
        });
    });

    it('include the latest season, however old', () => {
        expect(days(build(matches, { now: '2040-01-01' }))).toEqual(['2025-09-01']);
    });

    it('have no columns for a later figure that none of them has', () => {
        const { matches: columns } = build([match('A 1-0 B', { homeXg: 131 })]);
        expect(columns).toMatchObject({ homeXg: [131], awayXg: [null], homeCorners: [null] });
        expect(columns).not.toHaveProperty('homeShots');
    });

    it('say that one is in play, and no more of it', () => {
        const inPlay = (text: string, status: 'live' | 'halftime') => build([match(text, { status })]);
        expect(inPlay('A 2-0 B', 'halftime')).toEqual(inPlay('A 0-0 B', 'live'));
        expect(inPlay('A 2-0 B', 'halftime').matches).toMatchObject({ status: [1], homeGoals: [null] });
    });

    it('are not yet played from the time that they are rewound to', () => {
        const played = [
            match('A 1-0 B'),
            match('B 2-0 A', { on: '2025-09-08', homeCorners: 4 }),
            match('A v C', { on: '2025-09-09', status: 'cancelled' }),
        ];
        expect(build(played, { now: '2025-09-08T15:00Z', rewound: true })).toMatchObject({
            matches: { status: [3, 0, 5], homeGoals: [1, null, null], homeCorners: [null, null, null] },
            standings: [{ teamId: 'A', played: 1 }, { teamId: 'B' }],
        });
    });
});

it('is the same in whatever order the records come', () => {
    const matches = from('2025-08-01', [...roundRobins(teams(4), 2), ...roundRobins(teams(4, 'U'), 2)], { referee: 'A Whistle' });
    const players = teams(2).map((teamId) => ({
        season: '2025/26',
        name: 'Striker',
        teamId,
        goals: 1,
        assists: null,
        yellowCards: null,
    }));
    const reversed = build(matches.toReversed(), { players: players.toReversed() });
    expect(snapshotText(reversed)).toBe(snapshotText(build(matches, { players })));
});

it('keeps this season’s table while next season’s fixtures are far off', () => {
    const matches = [match('A 1-0 B'), match('A v C', { on: '2026-08-22', season: '2026/27' })];
    expect(build(matches, { now: '2026-07-20' })).toMatchObject({
        league: { season: '2025/26' },
        standings: [{ played: 1 }, { played: 1 }],
    });
    expect(build(matches, { now: '2026-08-07' })).toMatchObject({
        league: { season: '2026/27' },
        standings: [{ played: 0 }, { played: 0 }],
    });
});

it('averages a referee’s cards over this season’s matches that have them', () => {
    const cards = (yellows: number, reds: number) => ({
        homeYellowCards: yellows,
        awayYellowCards: 1,
        homeRedCards: reds,
        awayRedCards: 0,
    });
    const { referees, matches } = build([
        match('A 1-0 B', { referee: 'R Old', season: '2024/25', ...cards(9, 2) }),
        match('A 1-0 C', { referee: 'J Núñez', ...cards(3, 1) }),
        match('A 1-0 D', { referee: 'J Nunez', ...cards(0, 0) }),
        match('A 1-0 E', { referee: 'J Núñez', ...cards(1, 0) }),
        match('A 1-0 F', { referee: 'J Núñez' }),
        match('A 1-0 G', { referee: 'J Núñez', status: 'live', ...cards(8, 1) }),
        match('A v H'),
    ]);
    expect(referees).toMatchObject([
        { name: 'R Old', matches: 0 },
        { name: 'J Núñez', matches: 3, avgYellow: 2.33, avgRed: 0.33 },
    ]);
    expect(matches.referee).toEqual([0, 1, 1, 1, 1, 1, null]);
});
