import { DAY } from '@football-filter/shared';
import { findLeague } from '../../catalogue';
import { buildSnapshot } from '../buildSnapshot';
import type { LeagueMatch } from '../leagueRecords';
import { match, recordsOf } from './records';

const teams = (count: number) => Array.from({ length: count }, (_, number) => `T${number}`);
/** Each pair meets so many times, and draws. */
const draws = (names: string[], times: number) =>
    Array.from({ length: times }).flatMap(() =>
        names.flatMap((home, at) => names.slice(at + 1).map((away) => `${home} 0-0 ${away}`))
    );
const from = (day: string, lines: string[], rest: Partial<LeagueMatch> = {}) =>
    lines.map((line, position) => match(line, { kickoff: Date.parse(day) + (position * DAY) / 4, ...rest }));

function tableOf(leagueId: string, matches: LeagueMatch[], { season = '2025/26', sample = false } = {}) {
    const records = recordsOf(
        matches.map((each) => ({ ...each, season })),
        { season }
    );
    const { league, standings } = buildSnapshot(findLeague(leagueId)!, records, matches.at(-1)!.kickoff, sample).snapshot;
    return { stage: league.stage, teams: standings.length, played: [...new Set(standings.map(({ played }) => played))] };
}

describe('a table from a source that names no rounds', () => {
    const splitSeason = from('2025-08-01', [...draws(teams(12), 3), ...draws(teams(6), 1), ...draws(teams(12).slice(6), 1)]);

    it('ends where the league splits', () => {
        expect(tableOf('sco.1', splitSeason)).toEqual({ stage: 'Regular season', teams: 12, played: [33] });
    });

    it('ends there too when another source has named a part of what follows', () => {
        const named = splitSeason.map((each, position) => (position > 220 ? { ...each, stage: 'Relegation group' } : each));
        expect(tableOf('sco.1', named)).toEqual({ stage: 'Regular season', teams: 12, played: [33] });
    });

    it('is whole in the sample world, and in a season from before the format', () => {
        expect(tableOf('sco.1', splitSeason, { sample: true }).played).toEqual([38]);
        expect(tableOf('sco.1', splitSeason, { season: '1999/00' }).played).toEqual([38]);
    });

    it('is whole where teams meet four times', () => {
        expect(tableOf('sco.2', from('2025-08-01', draws(teams(10), 4)))).toEqual({ stage: null, teams: 10, played: [36] });
    });

    it('leaves out a lower division’s guests, also when they play before the last round', () => {
        const season = from('2025-08-01', [...draws(teams(10), 2).toSpliced(-3, 0, 'Guest 1-0 Other'), 'Guest 2-0 T9']);
        expect(tableOf('se.1', season)).toEqual({ stage: 'Regular season', teams: 10, played: [18] });
    });

    it('keeps the match of a name that was misspelt in mid-season', () => {
        const season = from('2025-08-01', draws(teams(10), 2).with(0, 'T0 0-0 Typo'));
        expect(tableOf('eng.1', season)).toEqual({ stage: null, teams: 11, played: [18, 17, 1] });
    });

    it('loses no result to a fixture that was never played', () => {
        const season = from('2025-08-01', ['T0 v T1', ...draws(teams(10), 2)]);
        expect(tableOf('eng.1', season)).toEqual({ stage: null, teams: 10, played: [18] });
    });

    it('is of one of a season’s two tournaments, without its finals', () => {
        const tournament = [...draws(teams(10), 1), 'T0 1-0 T1', 'T1 1-0 T0'];
        const [apertura, clausura] = [from('2025-07-12', tournament), from('2026-01-10', tournament)];
        expect(tableOf('mx.1', apertura)).toEqual({ stage: 'Apertura', teams: 10, played: [9] });
        expect(tableOf('mx.1', [...apertura, ...clausura])).toEqual({ stage: 'Clausura', teams: 10, played: [9] });
    });
});
