import { CATALOGUE, findLeague, regionOf, type CatalogueLeague } from '../catalogue';
import { contentId } from '../ingest/ids';
import { memoize } from '../utils/memoize';
import { traitsOf } from './leagueTraits';
import { clubName } from './names';
import { SeededRandom } from './seededRandom';

export interface Club {
    id: string;
    name: string;
    /** Seeds all that is drawn for the club. */
    seed: string;
    /** Around 0 in a top division, and lower further down. */
    strength: number;
    /** Around 1: how many goals its matches bring. */
    openness: number;
}

/** Each league has this many clubs of its own: its largest size, and the newcomers. */
const CLUBS_PER_LEAGUE = 28;
const NEWCOMERS = 4;
/** A league's first places hold its weakest clubs, and the next as many its strongest. Those are the ones that change division. */
const MOVERS = 2;

const tierOf = ({ id }: CatalogueLeague): number => Number(/\.(\d)/.exec(id)?.[1] ?? 1);

function neighbourOf(league: CatalogueLeague, step: 1 | -1): CatalogueLeague | undefined {
    const [, country, tier] = /^(\w+)\.(\d)$/.exec(league.id) ?? [];
    return country ? findLeague(`${country}.${Number(tier) + step}`) : undefined;
}

function strengthAt(place: number, random: SeededRandom): number {
    if (place < MOVERS) return random.between(-0.35, -0.2);
    return place < 2 * MOVERS ? random.between(0.2, 0.4) : random.between(-0.25, 0.25);
}

const ownClubs = memoize((league: CatalogueLeague): Club[] => {
    const { id, countryCode } = league;
    const first =
        CLUBS_PER_LEAGUE * CATALOGUE.filter((other) => other.countryCode === countryCode).findIndex((other) => other.id === id);
    return Array.from({ length: CLUBS_PER_LEAGUE }, (_, place) => {
        const random = new SeededRandom('club', id, place);
        const seed = `${id}/${place}`;
        return {
            id: contentId(regionOf(countryCode), 'sample', seed),
            name: clubName(countryCode, first + place),
            seed,
            strength: strengthAt(place, random) - 0.4 * (tierOf(league) - 1),
            openness: random.between(0.85, 1.15),
        };
    });
});

/**
 * The league's clubs in the season that starts in this year. Every other year, the weakest of one division and the strongest of
 * the next have changed places. The lowest division takes in a newcomer each year, which has no history.
 */
export function clubsOf(league: CatalogueLeague, year: number): Club[] {
    const own = ownClubs(league);
    const clubs = own.slice(0, traitsOf(league).teamCount);
    const [above, below] = [neighbourOf(league, -1), neighbourOf(league, 1)];

    if (!below) clubs[0] = own[CLUBS_PER_LEAGUE - 1 - (year % NEWCOMERS)];
    if (year % 2 === 1) {
        if (below) clubs.splice(0, MOVERS, ...ownClubs(below).slice(MOVERS, 2 * MOVERS));
        if (above) clubs.splice(MOVERS, MOVERS, ...ownClubs(above).slice(0, MOVERS));
    }
    return clubs;
}
