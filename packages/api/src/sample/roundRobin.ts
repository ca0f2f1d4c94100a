import { DAY } from '@football-filter/shared';
import { clubsOf, type Club } from './clubs';
import { matchDay } from './leagueTraits';
import { kickoffOn, SEASON_WEEKS, type Fixture, type Period, type Season } from './seasons';
import { SeededRandom } from './seededRandom';

/** The circle method: one club stays put while the others turn. Grounds alternate, and swap in the return half. */
function pairings(clubs: Club[], round: number): Club[][] {
    const turning = clubs.length - 1;
    const turn = round % turning;
    return Array.from({ length: clubs.length / 2 }, (_, pair) => {
        const one = clubs[(turn + pair) % turning];
        const other = pair === 0 ? clubs[turning] : clubs[(turn + turning - pair) % turning];
        const hosts = (pair === 0 ? turn : pair) % 2 === 0;
        return hosts === round < turning ? [one, other] : [other, one];
    });
}

/** The fixtures of every round that touches the period. Each club meets every other at home and away. */
export function leagueFixtures(season: Season, { from, to }: Period): Fixture[] {
    const { league, year, firstDay } = season;
    const draw = new SeededRandom('draw', league.id, year);
    const clubs = draw.shuffled(clubsOf(league, year));
    const rounds = 2 * (clubs.length - 1);
    // Leagues take their free weeks at different times.
    const stagger = draw.fraction();

    return Array.from({ length: rounds }).flatMap((_, round) => {
        const weekStart = firstDay + 7 * Math.floor((round * (SEASON_WEEKS - 1)) / (rounds - 1) + stagger);
        if ((weekStart + 4) * DAY < from || (weekStart - 1) * DAY > to) return [];

        const random = new SeededRandom('round', league.id, year, round);
        return pairings(clubs, round).map(([home, away]) => ({
            season,
            home,
            away,
            kickoff: kickoffOn(matchDay(weekStart, random), league, random),
        }));
    });
}
