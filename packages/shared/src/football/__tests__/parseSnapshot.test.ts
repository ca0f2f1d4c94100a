import { parseSnapshot } from '..';
import { buildSnapshot } from '../../testing';

const snapshot = () =>
    buildSnapshot({
        matches: [
            { id: 'a', kickoff: '2025-12-01T15:00Z', home: 'Ash', away: 'Elm', score: [127, 0], xg: [312, 0], inSeason: false },
            { id: 'b', kickoff: '2026-12-08T12:00Z', home: 'Elm', away: 'Ash', score: [1, 0] },
        ],
        table: [
            { team: 'Elm', played: 1, points: 3, goalDiff: 1 },
            { team: 'Ash', played: 1, points: -9, goalDiff: -1 },
        ],
        players: [{ name: 'Striker', team: 'Elm', goals: 1 }],
        referees: [{ id: 'r', name: 'Jürgen', matches: 1, avgYellow: 2.5, avgRed: 0 }],
    });

it('accepts a sound snapshot', () => {
    expect(parseSnapshot(JSON.parse(JSON.stringify(snapshot())))).toEqual({ status: 'ok', snapshot: snapshot() });
});

it('tells a newer format from damage', () => {
    expect(parseSnapshot({ format: 2 })).toEqual({ status: 'newerFormat' });
    for (const body of [null, '<html>Sign in to Wi-Fi</html>', {}, { format: 1 }])
        expect(parseSnapshot(body).status).toBe('damaged');
});

it('gives a snapshot without stages, as a backend of version 1.1 sends it, the one stage of its table', () => {
    const { stages, seasons: _seasons, standingsStage: _stage, ...old }: any = snapshot();
    delete old.matches.season;
    delete old.matches.stage;
    old.teams.forEach((team: any) => delete team.spellings);
    old.standings.forEach((standing: any) => delete standing.group);

    expect(parseSnapshot(old)).toMatchObject({
        status: 'ok',
        snapshot: { stages, standingsStage: 0, standings: snapshot().standings, matches: { season: [0, 1], stage: [null, 0] } },
    });
});

it.each<[string, (damaged: any) => unknown]>([
    ['matches.id', ({ matches }) => (matches.id[1] = 'a')],
    ['matches.id', ({ matches }) => (matches.id[1] = 'é')],
    ['matches.kickoff', ({ matches }) => matches.kickoff.reverse()],
    ['matches.season', ({ matches }) => (matches.season[0] = 2)],
    ['matches.stage', ({ matches }) => (matches.stage[0] = 1)],
    ['matches.home', ({ matches }) => (matches.home[0] = 2)],
    ['matches.away', ({ matches }) => (matches.away[0] = matches.home[0])],
    ['matches.status', ({ matches }) => (matches.status[0] = null)],
    ['matches.referee', ({ matches }) => (matches.referee[0] = 1)],
    ['matches.homeGoals', ({ matches }) => (matches.homeGoals[0] = 128)],
    ['matches.awayGoals', ({ matches }) => (matches.awayGoals[0] = 1.5)],
    ['matches.homeCorners', ({ matches }) => matches.homeCorners.pop()],
    ['matches.awayXg', ({ matches }) => delete matches.awayXg],
    ['players.team', ({ players }) => (players.team[0] = -1)],
    ['standings', ({ standings }) => (standings[0].teamId = 'stranger')],
    ['stages', ({ stages }) => (stages[0].tables[0].rows[0].team = 2)],
    ['stages', ({ stages }) => (stages[0].carries = 0)],
    ['teams', ({ teams }) => (teams[1].id = teams[0].id)],
])('finds damage in %s', (place, damage) => {
    const damaged = snapshot();
    damage(damaged);
    expect(parseSnapshot(damaged)).toEqual({ status: 'damaged', reason: expect.stringContaining(`${place}:`) });
});
