import type { StoredLeague } from '../football';
import { MEASURES, readMatchMeasure, roundedQuotient, type MeasureKey } from '../measures';

export interface SeasonAverage {
    value: number;
    matches: number;
}

/** One side's value in each of this season's finished matches that has the figure. */
export function readSeason(league: StoredLeague, key: MeasureKey, venue: 'home' | 'away'): { team: number; value: number }[] {
    const measure = MEASURES[key];
    const readings = [];
    if (measure.kind !== 'perMatch') return [];
    for (let match = 0; match < league.matchCount; match++) {
        if (!league.inSeason(match) || league.status(match) !== 'finished') continue;
        const value = readMatchMeasure(measure, league.teamFigures(match, venue));
        if (value !== null) readings.push({ team: league[venue][match], value });
    }
    return readings;
}

export function averageOf(values: number[]): SeasonAverage | null {
    const total = values.reduce((sum, value) => sum + value, 0);
    return values.length > 0 ? { value: roundedQuotient(total, values.length), matches: values.length } : null;
}

/** For a measure of the whole match, such as `totalGoals`. `null` where no match of this season has the figure. */
export function seasonAverage(league: StoredLeague, key: MeasureKey): SeasonAverage | null {
    return averageOf(readSeason(league, key, 'home').map(({ value }) => value));
}
