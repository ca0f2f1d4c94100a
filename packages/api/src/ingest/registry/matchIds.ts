import type { Kickoff } from '@football-filter/shared';
import { addTo, groupBy } from '../../utils/collections';
import { contentId } from '../ids';
import type { CombinedMatch } from '../matches/combineStatements';
import { dayOf, isSameDay, timeBetween } from '../matches/match';

/** An id that has been served, with the match that it stood for. */
export interface KnownMatch extends Kickoff {
    id: string;
    /** The id under which the match is served now: its own, that of the match it turned out to be, or `null` if it is withdrawn. */
    servedAs: string | null;
    leagueId: string;
    season: string;
    homeId: string;
    awayId: string;
}

interface Likeness {
    keysOfKnown(known: KnownMatch): string[];
    keysOfMatch(match: CombinedMatch): string[];
    fits(known: KnownMatch, match: CombinedMatch): boolean;
}

/** Gives each match its id, and returns for each known id the one under which its match is served from now on. */
export function assignMatchIds(
    matches: CombinedMatch[],
    known: KnownMatch[],
    teamSuccessors: Map<string, string>
): Map<string, string> {
    const teamsOf = ({ homeId, awayId }: KnownMatch): string[] => [homeId, awayId].map((id) => teamSuccessors.get(id) ?? id);
    const isOnItsDay = (one: KnownMatch, { statements }: CombinedMatch): boolean =>
        statements.some(({ record }) => isSameDay(one, record));
    const pairings = {
        keysOfKnown: (one: KnownMatch) => [teamsOf(one).join()],
        keysOfMatch: ({ match }: CombinedMatch) => [`${match.home},${match.away}`],
    };

    const sameMatch: Likeness = { ...pairings, fits: isOnItsDay };
    const moved: Likeness = {
        ...pairings,
        fits: (one, { leagueId, match }) => one.leagueId === leagueId && one.season === match.season,
    };
    const corrected: Likeness = { keysOfKnown: teamsOf, keysOfMatch: ({ match }) => [match.home, match.away], fits: isOnItsDay };

    const servedAs = new Map<string, string>();
    const unclaimed = (ids: KnownMatch[]): KnownMatch[] => ids.filter(({ id }) => !servedAs.has(id));
    const unnamed = (): CombinedMatch[] => matches.filter(({ match }) => !match.id);
    function claim(id: string, { match }: CombinedMatch): void {
        if (!servedAs.has(id)) servedAs.set(id, (match.id ||= id));
    }

    const [inUse, withdrawn] = [known.filter((one) => one.servedAs), known.filter((one) => !one.servedAs)];
    for (const ids of [inUse, withdrawn]) {
        // An id that fits a match which has one already leads to that match from now on, since phones may hold either.
        for (const [one, match] of closestPairs(ids, matches, sameMatch)) claim(one.id, match);
        for (const likeness of [moved, corrected]) {
            for (const [one, match] of closestPairs(unclaimed(ids), unnamed(), likeness)) if (!match.match.id) claim(one.id, match);
        }
    }
    // Ids that stood for one match go on together.
    for (const ids of groupBy(inUse, (one) => one.servedAs).values()) {
        const next = ids.map(({ id }) => servedAs.get(id)).find(Boolean);
        if (next) unclaimed(ids).forEach(({ id }) => servedAs.set(id, next));
    }
    for (const each of unnamed()) {
        const { leagueId, match } = each;
        for (let attempt = 0; !match.id; attempt++) claim(contentId(leagueId, match.home, match.away, dayOf(match), attempt), each);
    }
    return servedAs;
}

/** The pairs that fit: first those of one league, then those whose id is in use, then the closest in time. */
function closestPairs(known: KnownMatch[], matches: CombinedMatch[], likeness: Likeness): [KnownMatch, CombinedMatch][] {
    if (known.length === 0 || matches.length === 0) return [];
    const byKey = new Map<string, CombinedMatch[]>();
    for (const match of matches) likeness.keysOfMatch(match).forEach((key) => addTo(byKey, key, match));

    const pairs = known.flatMap((one) =>
        likeness
            .keysOfKnown(one)
            .flatMap((key) => byKey.get(key) ?? [])
            .filter((match) => likeness.fits(one, match))
            .map((match): [KnownMatch, CombinedMatch] => [one, match])
    );
    const doubtOf = ([one, { leagueId }]: [KnownMatch, CombinedMatch]): number =>
        2 * Number(one.leagueId !== leagueId) + Number(one.servedAs !== one.id);
    const distanceOf = ([one, { match }]: [KnownMatch, CombinedMatch]): number => timeBetween(one, match);
    return pairs.sort((one, other) => doubtOf(one) - doubtOf(other) || distanceOf(one) - distanceOf(other));
}
