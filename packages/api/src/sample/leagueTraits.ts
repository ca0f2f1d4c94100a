import { INTERNATIONAL, MINUTE } from '@football-filter/shared';
import { IANAZone } from 'luxon';
import { CATALOGUE, type CatalogueLeague } from '../catalogue';
import { memoize } from '../utils/memoize';
import { peopleNames } from './names';
import { SeededRandom } from './seededRandom';

/** What sets one competition apart, the same in every season. */
interface LeagueTraits {
    teamCount: number;
    /** The first of its three match days, as days since 1970 modulo 7. */
    weekday: number;
    /** Days after the start of July that a split season opens. A country's divisions open together, since clubs move between them. */
    openingDelay: number;
    utcOffset: number;
    goalsPerTeam: number;
    cornersPerTeam: number;
    yellowCardsPerTeam: number;
    /** In a country with several competitions. Those have the most figures, and the longest archives. */
    major: boolean;
    hasHalfTimes: boolean;
    hasCorners: boolean;
    hasCards: boolean;
    /** Shots, fouls, first-half corners and the minutes of goals. */
    hasDetail: boolean;
    hasExpectedGoals: boolean;
    hasOldMeetings: boolean;
    referees: string[];
}

const TEAM_COUNTS = [20, 20, 22, 22, 24, 24];
const REFEREE_COUNT = 10;
const MATCH_DAYS = 3;

export const traitsOf = memoize(({ id, countryCode, timeZone }: CatalogueLeague): LeagueTraits => {
    const random = new SeededRandom('character', id);
    const major = countryCode !== INTERNATIONAL && CATALOGUE.some((other) => other.countryCode === countryCode && other.id !== id);
    const isMajorTopFlight = major && id.endsWith('.1');
    const hasCards = major || random.chance(0.5);
    return {
        teamCount: random.pick(major ? TEAM_COUNTS.slice(0, 3) : TEAM_COUNTS),
        weekday: random.below(7),
        openingDelay: new SeededRandom('opening', countryCode).below(50),
        utcOffset: IANAZone.create(timeZone).offset(Date.UTC(2025, 0)) * MINUTE,
        goalsPerTeam: random.between(1.1, 1.5),
        cornersPerTeam: random.between(4.4, 5.4),
        yellowCardsPerTeam: random.between(1.5, 2.6),
        major,
        hasHalfTimes: hasCards || random.chance(0.8),
        hasCorners: major || (hasCards && random.chance(0.7)),
        hasCards,
        hasDetail: major,
        hasExpectedGoals: isMajorTopFlight,
        hasOldMeetings: isMajorTopFlight && new SeededRandom('archive', id).chance(0.7),
        referees: hasCards ? peopleNames(countryCode === INTERNATIONAL ? 'IT' : countryCode, REFEREE_COUNT, random) : [],
    };
});

export function matchDay(weekStart: number, random: SeededRandom): number {
    return weekStart + random.below(MATCH_DAYS);
}
