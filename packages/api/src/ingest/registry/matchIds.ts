import type { Kickoff } from '@football-filter/shared';
import { addTo, distinct, groupBy } from '../../utils/collections';
import { contentId } from '../ids';
import type { CombinedMatch } from '../matches/combineStatements';
import { dayOf, isSameDay, periodOf, periodsAround, timeBetween } from '../matches/match';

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

/** One way in which a known id can be a match's. Only those that share a key are compared. */
interface MatchingRule {
    keysOfKnown(known: KnownMatch): string[];
    keysOfMatch(match: CombinedMatch): string[];
    fits(known: KnownMatch, match: CombinedMatch): boolean;
}

/** The same teams on a day that one of the match's sources gives. `keysOf` says how much of the teams must be the same. */
function onTheSameDay(keysOf: (home: string, away: string) => string[]): MatchingRule {
    const within = (periods: number[], keys: string[]): string[] => periods.flatMap((period) => keys.map((key) => key + period));
    return {
        keysOfKnown: (known) => within(periodsAround(known), keysOf(known.homeId, known.awayId)),
        keysOfMatch: ({ match, statements }) =>
            within(distinct(statements.map(({ record }) => periodOf(record))), keysOf(match.home, match.away)),
        fits: (known, { statements }) => statements.some(({ record }) => isSameDay(known, record)),
    };
}

const UNCHANGED = onTheSameDay((home, away) => [home + away]);

/** One team was misspelt, or home and away were the wrong way round. */
const CORRECTED = onTheSameDay((home, away) => [home, away]);

const MOVED: MatchingRule = {
    keysOfKnown: ({ leagueId, season, homeId, awayId }) => [leagueId + season + homeId + awayId],
    keysOfMatch: ({ leagueId, match }) => [leagueId + match.season + match.home + match.away],
    fits: () => true,
};

/** Gives each match its id, and returns for each id that still means a match the one under which that is served from now on. */
export function assignMatchIds(
    matches: CombinedMatch[],
    stored: KnownMatch[],
    teamSuccessors: Map<string, string>
): Map<string, string> {
    const present = (teamId: string): string => teamSuccessors.get(teamId) ?? teamId;
    const known =
        teamSuccessors.size === 0
            ? stored
            : stored.map((one) => ({ ...one, homeId: present(one.homeId), awayId: present(one.awayId) }));

    const servedAs = new Map<string, string>();
    const unclaimed = (ids: KnownMatch[]): KnownMatch[] => ids.filter(({ id }) => !servedAs.has(id));
    const withoutId = (): CombinedMatch[] => matches.filter(({ match }) => !match.id);
    function claim(id: string, { match }: CombinedMatch): void {
        if (!servedAs.has(id)) servedAs.set(id, (match.id ||= id));
    }

    const [inUse, withdrawn] = [known.filter((one) => one.servedAs), known.filter((one) => !one.servedAs)];
    for (const ids of [inUse, withdrawn]) {
        // An id that fits a match which has one already leads to that match from now on, since phones may hold either.
        for (const [one, match] of closestPairs(ids, matches, UNCHANGED)) claim(one.id, match);
        for (const rule of [MOVED, CORRECTED]) {
            for (const [one, match] of closestPairs(unclaimed(ids), withoutId(), rule)) if (!match.match.id) claim(one.id, match);
        }
    }
    // Ids that led to one match before all lead to the same one now.
    for (const ids of groupBy(inUse, (one) => one.servedAs).values()) {
        const next = ids.map(({ id }) => servedAs.get(id)).find(Boolean);
        if (next) unclaimed(ids).forEach(({ id }) => servedAs.set(id, next));
    }
    for (const each of withoutId()) {
        const { leagueId, match } = each;
        for (let attempt = 0; !match.id; attempt++) claim(contentId(leagueId, match.home, match.away, dayOf(match), attempt), each);
    }
    return servedAs;
}

/** The pairs that fit: first those of one league, then those whose id is in use, then the closest in time. */
function closestPairs(known: KnownMatch[], matches: CombinedMatch[], rule: MatchingRule): [KnownMatch, CombinedMatch][] {
    if (known.length === 0 || matches.length === 0) return [];
    const byKey = new Map<string, CombinedMatch[]>();
    for (const match of matches) rule.keysOfMatch(match).forEach((key) => addTo(byKey, key, match));

    const pairs = known.flatMap((one) =>
        rule
            .keysOfKnown(one)
            .flatMap((key) => byKey.get(key) ?? [])
            .filter((match) => rule.fits(one, match))
            .map((match): [KnownMatch, CombinedMatch] => [one, match])
    );
    const priorityOf = ([one, { leagueId }]: [KnownMatch, CombinedMatch]): number =>
        2 * Number(one.leagueId !== leagueId) + Number(one.servedAs !== one.id);
    const distanceOf = ([one, { match }]: [KnownMatch, CombinedMatch]): number => timeBetween(one, match);
    return pairs.sort((one, other) => priorityOf(one) - priorityOf(other) || distanceOf(one) - distanceOf(other));
}
