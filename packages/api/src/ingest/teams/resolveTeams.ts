import { distinct, groupBy } from '../../utils/collections';
import type { Competitions, SourceRecords } from '../competitions';
import { indexAliases } from './aliases';
import { cannotBeOne, haveDifferentIds } from './apart';
import { Clubs, type Club } from './clubs';
import { findDoubts } from './findDoubts';
import { joinByKickoff } from './joinByKickoff';
import { joinByName } from './joinByName';
import { joinBySharedMatches } from './sharedMatches';
import { indexSpellings } from './spellings';
import type { ResolvedTeam, Spelling, TeamResolution } from './types';
import { stillUnpaired, unpairedMatches } from './unpaired';

/** Clubs from lower down all but never play between countries, and have many namesakes. */
const LOWEST_ENTRANTS_TIER = 2;

/**
 * Decides which names of a region are one team: by provider's ids, then shared matches, alias lists and likeness. It starts afresh
 * each time, so a join that later data disproves comes apart again. For the region `INT`, `domesticTeams` are those of all the others.
 */
export function resolveTeams(
    sources: SourceRecords[],
    competitions: Competitions,
    domesticTeams: ResolvedTeam[] = []
): TeamResolution {
    const { spellings, matches, spellingOf } = indexSpellings(sources, competitions);
    const clubs = new Clubs(indexAliases(sources));
    spellings.forEach((spelling) => clubs.add([spelling]));
    matches.forEach((match) => clubs.addMatch(match));
    possibleEntrants(domesticTeams, spellings).forEach((team) => clubs.add(team.spellings, team));

    joinByProviderId(clubs);
    const unpaired = joinBySharedMatches(clubs, unpairedMatches(clubs, matches));
    joinByAlias(clubs);
    joinByName(clubs);
    const leftUnpaired = joinByKickoff(clubs, joinBySharedMatches(clubs, stillUnpaired(clubs, unpaired)));

    const teams = new Map(
        [...groupBy(spellings, (spelling) => clubs.of(spelling))].map(([club, own]) => [club, describeTeam(club, own)])
    );
    return {
        teams: [...teams.values()],
        teamOf: ({ kind }, leagueId, team) => teams.get(clubs.of(spellingOf(kind, leagueId, team)))!,
        doubts: findDoubts(clubs, matches, leftUnpaired, (club) => teams.get(club)!),
    };
}

/** In the order of their keys, since callers gather them from region after region. */
function possibleEntrants(domesticTeams: ResolvedTeam[], spellings: Spelling[]): ResolvedTeam[] {
    const marksOf = ({ providerId, region, names }: Spelling): string[] =>
        [providerId ?? [], names.map((name) => region + name)].flat();
    const named = new Set(spellings.flatMap(marksOf));
    const mightEnter = (spelling: Spelling): boolean =>
        spelling.appearances.some(({ regular, tier }) => regular && (tier ?? 1) <= LOWEST_ENTRANTS_TIER) ||
        marksOf(spelling).some((mark) => named.has(mark));
    return domesticTeams.filter((team) => team.spellings.some(mightEnter)).sort((one, other) => (one.key < other.key ? -1 : 1));
}

function joinByProviderId(clubs: Clubs): void {
    const spellings = clubs.all().flatMap((club) => club.spellings.filter(({ providerId }) => providerId));
    for (const [first, ...rest] of groupBy(spellings, ({ providerId }) => providerId).values()) {
        rest.forEach((spelling) => clubs.join([clubs.of(first), clubs.of(spelling)], "the provider's id", () => false));
    }
}

/** The operator's word outranks a provider's ids, and a published list does not. */
function joinByAlias(clubs: Clubs): void {
    const listed = clubs.all().flatMap((club) => club.listings.map((listing) => ({ club, listing })));
    for (const [listing, entries] of groupBy(listed, (entry) => entry.listing)) {
        const areApart = (one: Club, other: Club): boolean =>
            cannotBeOne(one, other) || (!listing.isOperators && haveDifferentIds(one, other));
        for (const alike of groupBy(entries, ({ club }) => club.spellings[0].category).values()) {
            // A line that fits two teams of a country, such as `FCSB` and `Steaua`, does not say which of them plays abroad.
            if (distinct(alike.flatMap(({ club }) => club.domestic ?? [])).length > 1) continue;
            const [first, ...rest] = alike;
            rest.forEach(({ club }) => clubs.join([first.club, club], `the alias list ${listing.list}`, areApart));
        }
    }
}

/** `own` are the club's spellings in this region, the highest source's first. */
function describeTeam({ domestic, listings, reasons }: Club, own: Spelling[]): ResolvedTeam {
    const spellings = [...(domestic?.spellings ?? []), ...own];
    const name = domestic?.name ?? listings.find(({ isOperators }) => isOperators)?.name ?? own[0].names[0];
    return { key: spellings[0].id, name, spellings, reasons };
}
