import { hasOtherProviderId, providerOf } from '../../catalogue';
import { anyPair } from '../../utils/collections';
import { evidenceFor, type Evidence } from './evidence';
import { namedLeagues, type NamedLeague } from './namedLeagues';
import type { Competition, Competitions, SourceRecords } from './types';

interface Link extends Evidence {
    pair: [NamedLeague, NamedLeague];
}

/** Decides which of a region's league ids mean one competition: by a provider's id, else by the matches or teams that they share. */
export function resolveCompetitions(sources: SourceRecords[]): Competitions {
    const named = namedLeagues(sources);
    const groups = new Map(named.map((each) => [each, { members: [each], reasons: [] as string[] }]));

    for (const { pair, reason } of linksAmong(named).sort((one, other) => other.weight - one.weight)) {
        const [kept, joined] = pair.map((each) => groups.get(each)!);
        if (kept === joined || anyPair(kept.members, joined.members, areApart)) continue;
        kept.members.push(...joined.members);
        kept.reasons.push(...joined.reasons, `"${pair[1].league.name}" is "${pair[0].league.name}": ${reason}`);
        joined.members.forEach((member) => groups.set(member, kept));
    }

    const competitions = new Map<string, Competition>();
    for (const { members, reasons } of new Set(groups.values())) {
        const leagues = named.filter((each) => members.includes(each)).map(({ league }) => league);
        const [first] = leagues;
        const tier = first.kind === 'cup' ? null : (leagues.find((league) => league.tier !== null)?.tier ?? null);
        const competition = { league: { ...first, tier }, leagueIds: leagues.map(({ id }) => id), reasons };
        leagues.forEach(({ id }) => competitions.set(id, competition));
    }
    return competitions;
}

function linksAmong(named: NamedLeague[]): Link[] {
    return named.flatMap((other, position) =>
        named.slice(0, other.isListed ? 0 : position).flatMap((one): Link[] => {
            if (haveSameProviderId(one, other))
                return [{ pair: [one, other], reason: "the provider's id", weight: Number.MAX_SAFE_INTEGER }];
            const evidence = areApart(one, other) ? undefined : evidenceFor(one, other);
            return evidence ? [{ pair: [one, other], ...evidence }] : [];
        })
    );
}

function haveSameProviderId(one: NamedLeague, other: NamedLeague): boolean {
    return one.providerIds.some((providerId) => other.providerIds.includes(providerId));
}

function areApart(one: NamedLeague, other: NamedLeague): boolean {
    if (one.isListed && other.isListed) return true;
    if (haveSameProviderId(one, other)) return false;
    const [a, b] = [one.league, other.league];
    return (
        a.countryCode !== b.countryCode ||
        a.category !== b.category ||
        (a.tier !== null && b.tier !== null && a.tier !== b.tier) ||
        (one.group !== '' && other.group !== '' && one.group !== other.group) ||
        anyPair(one.providerIds, other.providerIds, (x, y) => providerOf(x) === providerOf(y)) ||
        one.providerIds.some((providerId) => hasOtherProviderId(b.id, providerId)) ||
        other.providerIds.some((providerId) => hasOtherProviderId(a.id, providerId)) ||
        [...one.sourceSeasons].some((sourceSeason) => other.sourceSeasons.has(sourceSeason))
    );
}
