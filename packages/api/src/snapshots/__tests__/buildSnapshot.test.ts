import { findLeague } from '../../catalogue';
import { buildSnapshot } from '../buildSnapshot';
import type { LeagueMatch } from '../leagueRecords';
import { rewind } from '../rewind';
import { match, recordsOf } from './records';

const build = (matches: LeagueMatch[], now = '2026-03-01', leagueId = 'eng.1') =>
    buildSnapshot(findLeague(leagueId)!, recordsOf(matches), Date.parse(now), false).snapshot;
const pointsIn = (matches: LeagueMatch[], now?: string) =>
    Object.fromEntries(build(matches, now).standings.map(({ teamId, points }) => [teamId, points]));

describe('the table', () => {
    it('leaves out play-offs, earlier seasons and a team that withdrew', () => {
        const matches = [
            match('B 1-0 Old', { season: '2024/25' }),
            match('A 1-0 B'),
            match('B 1-0 Guest', { playOff: true }),
            match('A v Withdrawn', { status: 'cancelled' }),
        ];
        expect(pointsIn(matches)).toEqual({ A: 3, B: 0 });
        expect(build(matches).league.stage).toBeNull();
    });

    it('does not exist in a cup', () => {
        expect(build([match('A 1-0 B')], undefined, 'de.cup').standings).toEqual([]);
    });

    it('lists every team before the first result', () => {
        expect(build([match('B v A')]).standings).toMatchObject([
            { teamId: 'A', played: 0 },
            { teamId: 'B', played: 0 },
        ]);
    });

    it('moves on to the next stage shortly before it begins, and names it', () => {
        const matches = [match('A 1-0 B', { stage: 'Apertura' }), match('B v A', { stage: 'Clausura', on: '2026-01-30' })];
        expect(build(matches, '2025-12-01').league.stage).toBe('Apertura');
        expect(pointsIn(matches, '2025-12-01')).toEqual({ A: 3, B: 0 });
        expect(build(matches, '2026-01-16').league.stage).toBe('Clausura');
        expect(pointsIn(matches, '2026-01-16')).toEqual({ A: 0, B: 0 });
    });

    it('stays with a stage until its last match has been played', () => {
        const matches = [
            match('A v B', { stage: 'Apertura', on: '2026-01-25' }),
            match('B v A', { stage: 'Clausura', on: '2026-01-30' }),
        ];
        expect(build(matches, '2026-01-24').league.stage).toBe('Apertura');
        expect(build(matches, '2026-01-27').league.stage).toBe('Clausura');
    });

    it('stays with the regular season when the league splits into groups', () => {
        const matches = [
            match('A 1-0 C'),
            match('B 1-1 D'),
            match('B 1-0 A', { stage: 'Championship', on: '2026-02-01' }),
            match('C 1-0 D', { stage: 'Relegation', on: '2026-02-02' }),
        ];
        expect(build(matches).league.stage).toBe('Regular season');
        expect(pointsIn(matches)).toEqual({ A: 3, B: 1, D: 1, C: 0 });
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

it('rewinds to a time: a match that kicks off then or later is not yet played', () => {
    const records = recordsOf([
        match('A 1-0 B', { on: '2025-09-01' }),
        match('B 2-0 A', { on: '2025-09-08', homeCorners: 4 }),
        match('A v C', { on: '2025-09-09', status: 'cancelled' }),
    ]);
    expect(rewind(records, records.matches[1].kickoff).matches).toMatchObject([
        { status: 'finished', homeGoals: 1 },
        { status: 'scheduled', homeGoals: null, homeCorners: null },
        { status: 'cancelled' },
    ]);
});
