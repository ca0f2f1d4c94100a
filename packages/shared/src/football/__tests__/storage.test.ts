import { DamagedLeagueError, packLeague, unpackLeague } from '..';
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
