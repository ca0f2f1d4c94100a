import { figureSetOf, type StoredLeague } from '../football';
import { MEASURES, roundedQuotient, TEAM_FIGURES, type MatchMeasure, type MeasureKey } from '../measures';

/** A measure that each match has a value of. */
type MatchMeasureKey = { [Key in MeasureKey]: (typeof MEASURES)[Key] extends MatchMeasure ? Key : never }[MeasureKey];

export interface SeasonAverage {
    value: number;
    matches: number;
}

/** By team: the sum of its values, and how many matches gave one. */
interface TeamSums {
    totals: Int32Array;
    matches: Int32Array;
}

const seasons = new WeakMap<StoredLeague, number[]>();

/** The finished matches of the league's latest season. */
function seasonMatches(league: StoredLeague): readonly number[] {
    let matches = seasons.get(league);
    if (!matches) {
        seasons.set(league, (matches = []));
        for (let match = 0; match < league.matchCount; match++) {
            if (league.inSeason(match) && league.status(match) === 'finished') matches.push(match);
        }
    }
    return matches;
}

/** Reads the columns in place, since a board goes through every match of every league, and Hermes has no JIT. */
function sumByTeam(league: StoredLeague, key: MatchMeasureKey, venues: ('home' | 'away')[]): TeamSums {
    const { needs, formula } = MEASURES[key];
    const totals = new Int32Array(league.teamIds.length);
    const matches = new Int32Array(league.teamIds.length);
    const season = league.hasFigures(figureSetOf(needs)) ? seasonMatches(league) : [];

    for (const venue of venues) {
        const teams = league[venue];
        // Each column starts at the figure that this venue's team needs, so that twice a match is its place in all four.
        const [a, b = a, c = a, d = a] = needs
            .map((figure) => TEAM_FIGURES.indexOf(figure) ^ Number(venue === 'away'))
            .map((position) => league.figures[position >> 1].subarray(position & 1));
        for (let next = 0, { length } = season; next < length; next++) {
            const match = season[next];
            const at = 2 * match;
            const value = (a[at] | b[at] | c[at] | d[at]) < 0 ? null : formula(a[at], b[at], c[at], d[at]);
            if (value === null) continue;
            totals[teams[match]] += +value;
            matches[teams[match]]++;
        }
    }
    return { totals, matches };
}

const sum = (figures: Int32Array): number => figures.reduce((total, figure) => total + figure, 0);

const averageOf = (total: number, matches: number): SeasonAverage | null =>
    matches > 0 ? { value: roundedQuotient(total, matches), matches } : null;

/** By team, over this season's matches that have the figure. */
export function teamAverages(league: StoredLeague, key: MatchMeasureKey): (SeasonAverage | null)[] {
    const { totals, matches } = sumByTeam(league, key, ['home', 'away']);
    return league.teamIds.map((_id, team) => averageOf(totals[team], matches[team]));
}

/** For a measure of the whole match, such as `totalGoals`. `null` where no match of this season has the figure. */
export function seasonAverage(league: StoredLeague, key: MatchMeasureKey): SeasonAverage | null {
    const { totals, matches } = sumByTeam(league, key, ['home']);
    return averageOf(sum(totals), sum(matches));
}
