import { findLeague, leagueFor, readTitle, type CatalogueLeague, type Title } from '../../catalogue';
import { addTo, distinct, groupBy } from '../../utils/collections';
import type { CompetitionRecord, MatchRecord } from '../records';
import { readNameParts } from '../teams/names';
import type { SourceRecords } from './types';

/** All that the sources say under one league id. */
export interface NamedLeague {
    league: CatalogueLeague;
    isListed: boolean;
    providerIds: string[];
    title: Title;
    matches: MatchRecord[];
    /** Each is a source's path and a season in which that source has matches of it. */
    sourceSeasons: Set<string>;
}

/** The catalogue's come first, and then the highest source's. */
export function namedLeagues(sources: SourceRecords[]): NamedLeague[] {
    const ids = sources.flatMap(({ competitions, matches, standings, players, deductions }) =>
        distinct([...matches, ...standings, ...players, ...deductions, ...competitions].map(({ leagueId }) => leagueId)).sort()
    );
    const mentions = groupBy(
        sources.flatMap(({ competitions }) => competitions),
        ({ leagueId }) => leagueId
    );
    const parts = new Map<string, { path: string; matches: MatchRecord[] }[]>();
    for (const { path, matches } of sources) {
        groupBy(matches, ({ leagueId }) => leagueId).forEach((ofLeague, id) => addTo(parts, id, { path, matches: ofLeague }));
    }

    const named = distinct(ids).map((id): NamedLeague => {
        const [records, ofSources, listed] = [mentions.get(id) ?? [], parts.get(id) ?? [], findLeague(id)];
        const matches = ofSources.flatMap((part) => part.matches);
        const league = listed ?? describe(id, records, matches);
        return {
            league,
            isListed: listed !== undefined,
            providerIds: distinct(records.flatMap(({ providerId }) => providerId ?? [])),
            title: readTitle(league.name, league.countryCode),
            matches,
            sourceSeasons: new Set(
                ofSources.flatMap((part) =>
                    distinct(part.matches.map(({ season }) => season)).map((season) => `${part.path} ${season}`)
                )
            ),
        };
    });
    return named.toSorted((one, other) => Number(other.isListed) - Number(one.isListed));
}

/** Each fact comes from the highest source that states it. */
function describe(id: string, records: CompetitionRecord[], matches: MatchRecord[]): CatalogueLeague {
    const stated = <Fact extends keyof CompetitionRecord>(fact: Fact): CompetitionRecord[Fact] | undefined =>
        records.find((record) => record[fact] !== undefined)?.[fact];
    const league = leagueFor({
        ...records[0],
        providerId: stated('providerId'),
        tier: stated('tier'),
        kind: stated('kind'),
        seasonKind: stated('seasonKind'),
        women: stated('women') || hasWomensTeams(matches),
    });
    return { ...league, id };
}

/** Where a competition's name does not say that it is for women, its teams' names often do. */
function hasWomensTeams(matches: MatchRecord[]): boolean {
    const names = distinct(matches.map(({ home }) => home.name));
    return 2 * names.filter((name) => readNameParts(name, '', '').squad.includes('women')).length > names.length;
}
