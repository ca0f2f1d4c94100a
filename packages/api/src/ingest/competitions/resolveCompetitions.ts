import { hasOtherProviderId, providerOf } from '../../catalogue';
import { anyPair, distinct, groupBy } from '../../utils/collections';
import { evidenceFor } from './evidence';
import { likelyPairs, type LeaguePair } from './likelyPairs';
import { namedLeagues, type NamedLeague } from './namedLeagues';
import type { Competition, Competitions, SourceRecords } from './types';

interface Link {
    pair: LeaguePair;
    reason: string;
}

/** Decides which of a region's league ids mean one competition: by a provider's id, shared matches or teams, or tier and name. */
export function resolveCompetitions(sources: SourceRecords[]): Competitions {
    const named = namedLeagues(sources);
    const groups = new Map(named.map((each) => [each, { members: [each], reasons: [] as string[] }]));

    for (const { pair, reason } of linksAmong(named)) {
        const [kept, joined] = pair.map((each) => groups.get(each)!);
        if (kept === joined || anyPair(kept.members, joined.members, areApart)) continue;
        kept.members.push(...joined.members);
        kept.reasons.push(...joined.reasons, `"${pair[1].league.name}" is "${pair[0].league.name}": ${reason}`);
        joined.members.forEach((member) => groups.set(member, kept));
    }

    const competitions = new Map<string, Competition>();
    for (const [{ reasons }, members] of groupBy(named, (each) => groups.get(each)!)) {
        const leagues = members.map(({ league }) => league);
        const [first] = leagues;
        const tier = first.kind === 'cup' ? null : (leagues.find((league) => league.tier !== null)?.tier ?? null);
        const competition = { league: { ...first, tier }, leagueIds: leagues.map(({ id }) => id), reasons };
        leagues.forEach(({ id }) => competitions.set(id, competition));
    }
    return competitions;
}

/** The surest first. */
function linksAmong(named: NamedLeague[]): Link[] {
    const numbered = named.flatMap((league) => league.providerIds.map((providerId) => ({ league, providerId })));
    const byProviderId = [...groupBy(numbered, ({ providerId }) => providerId).values()].flatMap(([first, ...rest]) =>
        rest.map(({ league }): Link => ({ pair: [first.league, league], reason: "the provider's id" }))
    );
    const byEvidence = likelyPairs(named).flatMap((pair) => {
        const evidence = areApart(...pair) ? undefined : evidenceFor(...pair);
        return evidence ? { pair, ...evidence } : [];
    });
    return [...byProviderId, ...byEvidence.sort((one, other) => other.weight - one.weight), ...linksByTier(named)];
}

/** `Serie B` and, in another season, `Liga Pro Serie B`. The tier alone is not enough, since a tier may have several leagues. */
function linksByTier(named: NamedLeague[]): Link[] {
    const tiered = named.filter(({ league, matches }) => league.tier !== null && matches.length > 0);
    const years = new Map(tiered.map((each) => [each, distinct(each.matches.map(({ season }) => parseInt(season)))]));
    const holdsName = (long: NamedLeague, short: NamedLeague): boolean =>
        short.title.words.every((word) => long.title.words.includes(word));

    return [...groupBy(tiered, ({ league, title }) => `${league.tier} ${title.group}`).values()].flatMap((ofTier) =>
        ofTier.flatMap((other, position) =>
            ofTier
                .slice(0, position)
                .filter((one) => holdsName(one, other) || holdsName(other, one))
                .filter((one) => !years.get(one)!.some((year) => years.get(other)!.includes(year)))
                .map((one): Link => ({ pair: [one, other], reason: 'the same tier and a like name' }))
        )
    );
}

function areApart(one: NamedLeague, other: NamedLeague): boolean {
    if (one.isListed && other.isListed) return true;
    if (one.providerIds.some((providerId) => other.providerIds.includes(providerId))) return false;
    const [a, b] = [one.league, other.league];
    return (
        a.countryCode !== b.countryCode ||
        a.category !== b.category ||
        (a.tier !== null && b.tier !== null && a.tier !== b.tier) ||
        (one.title.group !== '' && other.title.group !== '' && one.title.group !== other.title.group) ||
        anyPair(one.providerIds, other.providerIds, (x, y) => providerOf(x) === providerOf(y)) ||
        one.providerIds.some((providerId) => hasOtherProviderId(b.id, providerId)) ||
        other.providerIds.some((providerId) => hasOtherProviderId(a.id, providerId)) ||
        [...one.sourceSeasons].some((sourceSeason) => other.sourceSeasons.has(sourceSeason))
    );
}
