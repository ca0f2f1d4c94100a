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
export const SEASON_IN_TEXT = /(?<!\d)(?:18|19|20)\d\d(?:[-–/_]\d\d(?:\d\d)?)?(?!\d)/;

function seasonWritten(text: string): Season | undefined {
    const [, first, second] = /^(\d{4}|\d\d)(?:\.0| ?[-–/_] ?(\d{4}|\d\d))?$/.exec(text) ?? [];
    if (first === undefined) return undefined;
    const firstYear = fullYear(first);
    if (second === undefined) return /^(18|19|20)\d\d$/.test(first) ? { firstYear, kind: 'calendar' } : undefined;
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

const PAUSE_BETWEEN_SEASONS = 21 * DAY;
const LONGEST_OVERRUN = 75 * DAY;

/** Tells the season of any kick-off from all the kick-offs of its league in the file. */
export function seasonsByDate(league: CatalogueLeague, kickoffs: number[]): (kickoff: number) => string {
    const sorted = [...new Set(kickoffs)].sort((a, b) => a - b);
    const starts = new Map<number, number>();

    // A season turns on 1 July or 1 January, unless play runs on over that day, as in July 2020: then at the next pause.
    function startOf(year: number): number {
        const usual = Date.UTC(year, league.seasonKind === 'split' ? 6 : 0, 1);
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
        return seasonLabel({ firstYear: kickoff >= start ? year : year - 1, kind: league.seasonKind });
    };
}
