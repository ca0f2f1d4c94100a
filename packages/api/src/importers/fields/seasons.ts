import { basename, dirname } from 'node:path';
import { DAY } from '@football-filter/shared';
import type { CatalogueLeague } from '../../catalogue';
import { quoted, UnreadableLine } from '../errors';
import { fullYear } from './dates';

export interface Season {
    firstYear: number;
    kind: CatalogueLeague['seasonKind'];
}

export function seasonLabel({ firstYear, kind }: Season): string {
    return kind === 'calendar' ? String(firstYear) : `${firstYear}/${String(firstYear + 1).slice(2)}`;
}

/** A season within a title or a file's name. */
export const SEASON_IN_TEXT = /(?<!\d)(?:18|19|20)\d\d(?:(?:[-–/_]|[- _]to[- _])\d\d(?:\d\d)?)?(?!\d)/;

function seasonWritten(text: string): Season | undefined {
    const [, first, second] = /^(\d{4}|\d\d)(?:\.0|(?: ?[-–/_] ?|.to.)(\d{4}|\d\d))?$/.exec(text) ?? [];
    if (first === undefined) return undefined;
    const firstYear = fullYear(first);
    if (second === undefined || second === first)
        return /^(18|19|20)\d\d$/.test(first) ? { firstYear, kind: 'calendar' } : undefined;
    return String(firstYear + 1).endsWith(second) ? { firstYear, kind: 'split' } : undefined;
}

export function seasonWithin(text: string): Season | undefined {
    return seasonWritten(SEASON_IN_TEXT.exec(text)?.[0] ?? '');
}

/** From `2024-25_al1.txt` or `2024-25/1-liga.txt`. */
export function seasonOfPath(path: string): Season | undefined {
    return seasonWithin(basename(path)) ?? seasonWritten(basename(dirname(path)));
}

/** `2025`, `2025/26`, `2025-2026` or `25/26`. */
export function readSeason(text: string): Season {
    const season = seasonWritten(text);
    if (!season) throw new UnreadableLine(`the season ${quoted(text)} is not like 2025 or 2025/26`);
    return season;
}

/** The season that runs from one ISO date to another. One that began by spring is a calendar season, even if it overran. */
export function seasonBetween(start: string, end: string): Season {
    const firstYear = parseInt(start);
    return { firstYear, kind: parseInt(end) > firstYear && start.slice(5) >= '05' ? 'split' : 'calendar' };
}

const PAUSE_BETWEEN_SEASONS = 21 * DAY;
const LONGEST_OVERRUN = 75 * DAY;

const LONG_PAUSE = 50 * DAY;
const MOST_OF_A_SEASON = 240 * DAY;

/** A league may have left its usual seasons. It shows so by playing through their turn, and resting half a year later. */
export function seasonKindByDates(kickoffs: number[], usual: Season['kind']): Season['kind'] {
    const sorted = [...new Set(kickoffs)].sort((a, b) => a - b);
    const pausesOver = (month: number): number[] =>
        sorted.slice(1).flatMap((kickoff, before) => {
            const turn = Date.UTC(new Date(kickoff).getUTCFullYear(), month);
            return sorted[before] < turn && kickoff >= turn ? kickoff - sorted[before] : [];
        });
    const [atUsualTurn, atOtherTurn] = (usual === 'split' ? [6, 0] : [0, 6]).map(pausesOver);
    const playsThrough = atUsualTurn.length > 0 && atUsualTurn.every((pause) => pause < PAUSE_BETWEEN_SEASONS);
    const isLongEnough = sorted[sorted.length - 1] - sorted[0] > MOST_OF_A_SEASON;
    if (!playsThrough || !isLongEnough || atOtherTurn.some((pause) => pause < LONG_PAUSE)) return usual;
    return usual === 'split' ? 'calendar' : 'split';
}

/** Tells the season of any kick-off from all the kick-offs of its league in the file. */
export function seasonsByDate(kind: Season['kind'], kickoffs: number[]): (kickoff: number) => string {
    const sorted = [...new Set(kickoffs)].sort((a, b) => a - b);
    const starts = new Map<number, number>();

    // A season turns on 1 July or 1 January, unless play runs on over that day, as in July 2020: then at the next pause.
    function startOf(year: number): number {
        const usual = Date.UTC(year, kind === 'split' ? 6 : 0, 1);
        let next = sorted.findIndex((kickoff) => kickoff >= usual);
        if (next < 1) return usual;
        while (next < sorted.length && sorted[next] - sorted[next - 1] < PAUSE_BETWEEN_SEASONS) next += 1;
        const lastPlayed = sorted[next - 1];
        return lastPlayed >= usual && lastPlayed < usual + LONGEST_OVERRUN ? lastPlayed + 1 : usual;
    }

    return (kickoff) => {
        const year = new Date(kickoff).getUTCFullYear();
        const start = starts.get(year) ?? startOf(year);
        starts.set(year, start);
        return seasonLabel({ firstYear: kickoff >= start ? year : year - 1, kind });
    };
}
