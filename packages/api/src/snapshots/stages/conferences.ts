import type { LeagueMatch } from '../leagueSource';
import { opponentsOf } from './teamsOf';

const PASSES = 60;
/** With fewer matches than this, some wrong halves look as good as the right ones. */
const FEWEST_MATCHES = 12;
/** Each team plays at least this share of its matches within its own conference. */
const OWN_SHARE = 0.65;

/**
 * The two halves of a league whose teams play mostly among themselves, or nothing while the schedule leaves a doubt.
 * Each team takes on its opponents' average leaning, again and again, until the halves lean opposite ways (spectral bisection).
 */
export function findConferences(matches: LeagueMatch[]): string[][] | undefined {
    const schedule = [...opponentsOf(matches)];
    if (schedule.some(([, opponents]) => opponents.length < FEWEST_MATCHES)) return undefined;

    const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
    let leanings = new Map(schedule.map(([team], place) => [team, place === 0 ? 1 : 0]));
    for (let pass = 0; pass < PASSES; pass++) {
        const before = leanings;
        const next = schedule.map(([team, opponents]) => before.get(team)! + mean(opponents.map((other) => before.get(other)!)));
        const centre = mean(next);
        leanings = new Map(schedule.map(([team], place) => [team, next[place] - centre]));
    }

    const sideOf = (team: string): boolean => leanings.get(team)! > 0;
    const isClear = schedule.every(
        ([team, opponents]) => mean(opponents.map((other) => Number(sideOf(other) === sideOf(team)))) >= OWN_SHARE
    );
    const halves = [true, false].map((side) => schedule.map(([team]) => team).filter((team) => sideOf(team) === side));
    return isClear && Math.abs(halves[0].length - halves[1].length) <= 2 ? halves : undefined;
}
