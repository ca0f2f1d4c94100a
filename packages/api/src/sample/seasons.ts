import { DAY, HOUR, MINUTE } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import { seasonLabel } from '../importers/fields/seasons';
import type { Club } from './clubs';
import { traitsOf } from './leagueTraits';
import type { SeededRandom } from './seededRandom';

export interface Season {
    league: CatalogueLeague;
    /** The year in which it starts. */
    year: number;
    label: string;
    /** In days since 1970. */
    firstDay: number;
}

export interface Fixture {
    season: Season;
    home: Club;
    away: Club;
    kickoff: number;
    /** Only a drawn cup tie has one. */
    shootOut?: [home: number, away: number];
}

export interface Period {
    from: number;
    to: number;
}

/** Sample seasons have next to no break, so that there are fixtures to find on every day of the year. */
export const SEASON_WEEKS = 51;

function seasonStarting(league: CatalogueLeague, year: number): Season {
    const { weekday, openingDelay } = traitsOf(league);
    const split = league.seasonKind === 'split';
    const opening = Date.UTC(year, split ? 6 : 0, split ? 2 + openingDelay : 2) / DAY;
    return {
        league,
        year,
        label: seasonLabel({ firstYear: year, kind: league.seasonKind }),
        firstDay: opening + ((((weekday - opening) % 7) + 7) % 7),
    };
}

/** The last season to have started. */
export function seasonAt(league: CatalogueLeague, time: number): Season {
    const year = new Date(time).getUTCFullYear();
    const season = seasonStarting(league, year);
    return season.firstDay * DAY <= time ? season : seasonStarting(league, year - 1);
}

export function seasonsDuring(league: CatalogueLeague, { from, to }: Period): Season[] {
    const first = seasonAt(league, from).year;
    // East of Greenwich, a first day begins before it does in UTC.
    const last = seasonAt(league, to + DAY).year;
    return Array.from({ length: last - first + 1 }, (_, later) => seasonStarting(league, first + later));
}

/** The far west plays late and Asia early, which fills the quiet hours: some match is on at any time. */
function localHours(utcOffset: number): [first: number, count: number] {
    if (utcOffset <= -5 * HOUR) return [17, 6];
    if (utcOffset >= 8 * HOUR) return [12, 6];
    return utcOffset > 3 * HOUR ? [10, 3] : [11, 12];
}

export function kickoffOn(day: number, league: CatalogueLeague, random: SeededRandom): number {
    const { utcOffset } = traitsOf(league);
    const [first, count] = localHours(utcOffset);
    return day * DAY + first * HOUR + random.below(4 * count) * 15 * MINUTE - utcOffset;
}
