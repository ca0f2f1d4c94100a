import { DAY } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import type { LeaguePlayer } from '../ingest/served/leagueRecords';
import { clubsOf } from './clubs';
import { traitsOf } from './leagueTraits';
import { peopleNames } from './names';
import { progressAt } from './progress';
import { leagueFixtures } from './roundRobin';
import { seasonAt } from './seasons';
import { SeededRandom } from './seededRandom';
import { simulate } from './simulate';

/** The most that a club's striker, playmaker and defender each take of its goals, assists and yellow cards. */
const ROLES = [
    { goals: 0.42, assists: 0.12, yellowCards: 0.08 },
    { goals: 0.2, assists: 0.3, yellowCards: 0.12 },
    { goals: 0.08, assists: 0.1, yellowCards: 0.2 },
];

/** The season's figures so far, as shares of each club's own. Only major leagues have them. */
export function playersOf(league: CatalogueLeague, time: number): LeaguePlayer[] {
    if (league.kind === 'cup' || !traitsOf(league).major) return [];

    const season = seasonAt(league, time);
    const totals = new Map(clubsOf(league, season.year).map((club) => [club, { goals: 0, yellowCards: 0 }]));
    for (const fixture of leagueFixtures(season, { from: season.firstDay * DAY, to: time })) {
        const simulated = simulate(fixture);
        if (progressAt(fixture, simulated, time).status !== 'finished') continue;
        [fixture.home, fixture.away].forEach((club, side) => {
            const total = totals.get(club)!;
            total.goals += simulated.goalMinutes[side].length;
            total.yellowCards += simulated.yellowCards?.[side] ?? 0;
        });
    }

    return [...totals].flatMap(([club, { goals, yellowCards }]) => {
        const random = new SeededRandom('squad', club.seed);
        const share = (total: number, most: number): number => Math.floor(total * most * random.between(0.5, 1));
        return peopleNames(league.countryCode, ROLES.length, random).map((name, role) => ({
            season: season.label,
            name,
            teamId: club.id,
            goals: share(goals, ROLES[role].goals),
            assists: share(goals, ROLES[role].assists),
            yellowCards: share(yellowCards, ROLES[role].yellowCards),
        }));
    });
}
