import { DAY, INTERNATIONAL } from '@football-filter/shared';
import { CATALOGUE, CONTINENTS, type CatalogueLeague } from '../catalogue';
import { clubsOf, type Club } from './clubs';
import { leagueFixtures } from './roundRobin';
import { kickoffOn, seasonsDuring, type Fixture, type Season } from './seasons';
import { SeededRandom } from './seededRandom';
import { simulate } from './simulate';

const ENTRANTS = 16;
const WEEKS_BETWEEN_ROUNDS = 11;
const REST = 2 * DAY;

interface Entrant {
    club: Club;
    league: CatalogueLeague;
}

/** A country's leagues, or a continent's top ones. A cup with neither has clubs of its own. */
function feedersOf(cup: CatalogueLeague): CatalogueLeague[] {
    const feeders =
        cup.countryCode === INTERNATIONAL
            ? CONTINENTS.find((leagues) => leagues.some(({ id }) => id === cup.id))!.filter(({ id }) => id.endsWith('.1'))
            : CATALOGUE.filter(({ countryCode, kind }) => countryCode === cup.countryCode && kind === 'league');
    return feeders.length > 0 ? feeders : [cup];
}

/** Settles a draw by a shoot-out, and says whether the hosts go through. */
function decide(tie: Fixture, random: SeededRandom): boolean {
    const [home, away] = simulate(tie).goalMinutes.map(({ length }) => length);
    if (home !== away) return home > away;
    const hostsWin = random.chance(0.5);
    tie.shootOut = hostsWin ? [4, 3] : [4, 5];
    return hostsWin;
}

function isRested({ club, league }: Entrant, kickoff: number): boolean {
    if (league.kind === 'cup') return true;
    const around = { from: kickoff - REST, to: kickoff + REST };
    return seasonsDuring(league, around)
        .flatMap((season) => leagueFixtures(season, around))
        .every((other) => Math.abs(other.kickoff - kickoff) >= REST || (other.home !== club && other.away !== club));
}

/** Every tie up to the final, each well away from both clubs' league matches. */
export function cupFixtures(season: Season): Fixture[] {
    const { league: cup, year, firstDay } = season;
    const random = new SeededRandom('draw', cup.id, year);
    const feeders = random.shuffled(feedersOf(cup)).slice(0, ENTRANTS);
    const eligible = feeders.flatMap((league) => clubsOf(league, year).map((club) => ({ club, league })));
    const waiting = random.shuffled(eligible).slice(0, ENTRANTS);
    const firstWeek = 3 + random.below(WEEKS_BETWEEN_ROUNDS);

    const fixtures: Fixture[] = [];
    while (waiting.length > 1) {
        const round = Math.log2(ENTRANTS) - Math.ceil(Math.log2(waiting.length));
        const [hosts, visitors] = waiting.splice(0, 2);
        let kickoff = kickoffOn(firstDay + 7 * (firstWeek + round * WEEKS_BETWEEN_ROUNDS), cup, random);
        while (!isRested(hosts, kickoff) || !isRested(visitors, kickoff)) kickoff += DAY;

        const fixture = { season, home: hosts.club, away: visitors.club, kickoff };
        fixtures.push(fixture);
        waiting.push(decide(fixture, random) ? hosts : visitors);
    }
    return fixtures;
}
