import { DamagedLeagueError, packLeague, parseSnapshot, unpackLeague } from '..';
import { buildSnapshot } from '../../testing';

const snapshot = () =>
    buildSnapshot({
        name: 'Süper Lig 🏆',
        matches: [
            {
                id: 'a',
                kickoff: '2026-12-01T15:00Z',
                home: 'Başakşehir',
                away: '浦和',
                score: [127, 0],
                corners: [0, null],
                inSeason: false,
            },
            { id: 'a-longer-id', kickoff: '2027-01-08T12:00Z', home: '浦和', away: 'Başakşehir', timeKnown: false },
        ],
        table: [
            { team: '浦和', played: 1, points: 0, goalDiff: -127 },
            { team: 'Başakşehir', played: 1, points: -9, goalDiff: 127 },
        ],
        players: Array.from({ length: 900 }, (_, number) => ({ name: `Çağlar ${number}`, team: '浦和', goals: number })),
        referees: [{ id: 'r', name: 'Jürgen', matches: 1, avgYellow: 2.5, avgRed: 0 }],
    });

describe('a packed league', () => {
    test.each([0, 1, 2, 4])('reads back from byte %d of a buffer', (offset) => {
        const { league, standings, players, referees, teams } = snapshot();
        const stored = unpackLeague(Uint8Array.from([...Array(offset), ...packLeague(snapshot())]).subarray(offset));

        expect([stored.league, stored.standings, stored.players, stored.referees]).toEqual([league, standings, players, referees]);
        expect(stored.teamNames).toEqual(teams.map(({ name }) => name));
        expect(stored.summary(1)).toMatchObject({
            id: 'a-longer-id',
            home: '浦和',
            timeKnown: false,
            status: 'scheduled',
            homeGoals: null,
        });
        expect(stored.teamFigures(0, 'away')).toMatchObject({
            goalsFor: 0,
            goalsAgainst: 127,
            cornersFor: null,
            cornersAgainst: 0,
        });
        expect([stored.inSeason(0), stored.inSeason(1)]).toEqual([false, true]);
        expect(['a', 'a-longer-id', 'a-l', ''].map((id) => stored.findMatch(id))).toEqual([0, 1, -1, -1]);
    });

    test('may be empty', () => {
        expect(unpackLeague(packLeague(buildSnapshot()))).toMatchObject({ matchCount: 0, hasTable: false });
    });

    test('is refused when cut short anywhere', () => {
        const bytes = packLeague({ ...snapshot(), players: buildSnapshot().players });
        bytes.forEach((_, at) => expect(() => unpackLeague(bytes.slice(0, at))).toThrow(DamagedLeagueError));
    });
});

describe('parseSnapshot', () => {
    test('accepts a sound snapshot', () => {
        expect(parseSnapshot(JSON.parse(JSON.stringify(snapshot())))).toEqual({ status: 'ok', snapshot: snapshot() });
    });

    test('tells a newer format from damage', () => {
        expect(parseSnapshot({ format: 2 })).toEqual({ status: 'newerFormat' });
        for (const body of [null, '<html>Sign in to Wi-Fi</html>', {}, { format: 1 }])
            expect(parseSnapshot(body).status).toBe('damaged');
    });

    test.each<[string, (damaged: any) => unknown]>([
        ['matches.id', ({ matches }) => (matches.id[1] = 'a')],
        ['matches.id', ({ matches }) => (matches.id[1] = 'é')],
        ['matches.kickoff', ({ matches }) => matches.kickoff.reverse()],
        ['matches.home', ({ matches }) => (matches.home[0] = 2)],
        ['matches.away', ({ matches }) => (matches.away[0] = matches.home[0])],
        ['matches.status', ({ matches }) => (matches.status[0] = null)],
        ['matches.referee', ({ matches }) => (matches.referee[0] = 1)],
        ['matches.homeGoals', ({ matches }) => (matches.homeGoals[0] = 128)],
        ['matches.awayGoals', ({ matches }) => (matches.awayGoals[0] = 1.5)],
        ['matches.homeCorners', ({ matches }) => matches.homeCorners.pop()],
        ['players.team', ({ players }) => (players.team[0] = -1)],
        ['standings', ({ standings }) => (standings[0].teamId = 'stranger')],
        ['teams', ({ teams }) => (teams[1].id = teams[0].id)],
    ])('finds damage in %s', (place, damage) => {
        const damaged = snapshot();
        damage(damaged);
        expect(parseSnapshot(damaged)).toEqual({ status: 'damaged', reason: expect.stringContaining(`${place}:`) });
    });
});
