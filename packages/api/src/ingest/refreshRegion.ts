import { INTERNATIONAL } from '@football-filter/shared';
import type { Queryable } from '../db/database';
import { distinct } from '../utils/collections';
import { haveSameFields } from './compare';
import { derive, type DerivedRegion } from './derive';
import { saveLeagues } from './served/leagues.store';
import { matchTable, saveMatches, type MatchChange } from './served/matches.store';
import { loadDomesticClubs, loadRegistry, saveRegion } from './served/regions.store';
import { loadFeedOfRegion, saveFeedRows, type FeedRow } from './sources/feed.store';
import type { FeedRecord } from './sources/feedUpdates';
import { FEED_PATH, noRecords, type Source } from './sources/source';
import { loadSourcesOfRegion, withStatistics } from './sources/sources.store';

/** A transaction that holds the lock on football data. */
export interface Writer {
    database: Queryable;
    now: number;
    onMatchesChanged(changes: MatchChange[]): Promise<void>;
}

export type Write = <Result>(work: (writer: Writer) => Promise<Result>) => Promise<Result>;

/** A region as it is served now, and what is new in that. */
export interface RefreshedRegion extends DerivedRegion {
    addedMatchIds: Set<string>;
    changedMatchIds: Set<string>;
    newTeamIds: Set<string>;
    newLeagueIds: Set<string>;
}

/** Countries come before the competitions between them, which need their teams. */
export function inDerivingOrder(regions: string[]): string[] {
    return distinct(regions).sort((one, other) => Number(one === INTERNATIONAL) - Number(other === INTERNATIONAL));
}

/** Derives a region from its stored sources, and stores what differs. */
export async function refreshRegion({ database, onMatchesChanged }: Writer, region: string): Promise<RefreshedRegion> {
    const feedRows = await loadFeedOfRegion(database, region);
    const sources = await withStatistics(database, withFeed(await loadSourcesOfRegion(database, region), feedRows));
    const domestic = region === INTERNATIONAL ? await loadDomesticClubs(database) : undefined;
    const known = await matchTable.select(database, 'region = $1', [region]);

    const derived = derive(
        [...sources, ...(domestic?.aliasLists ?? [])],
        { ...(await loadRegistry(database, region)), matches: known },
        domestic?.teams
    );

    const { names, seasons, matches } = derived;
    const { newLeagueIds, before, after } = await saveLeagues(database, region, names.leagues, seasons);
    const changes = await saveMatches(database, region, known, derived);
    if (changes.length > 0) await onMatchesChanged(changes);
    await saveFeedRows(database, relinkedRows(feedRows, derived));
    await saveRegion(database, region, names.registry, {
        teams: [...names.teams.values()],
        aliasLists: domestic ? [] : aliasListsOf(derived.sources),
    });

    const wasServed = known.filter(({ servedAs }) => servedAs);
    const [matchIds, teamIds] = [
        new Set(wasServed.map(({ id }) => id)),
        new Set(wasServed.flatMap(({ homeId, awayId }) => [homeId, awayId])),
    ];
    domestic?.teams.forEach(({ id }) => teamIds.add(id));
    const earlier = new Map(before.map((match) => [match.id, match]));
    return {
        ...derived,
        addedMatchIds: new Set(matches.map(({ match }) => match.id).filter((id) => !matchIds.has(id))),
        changedMatchIds: new Set(
            after.filter((match) => !earlier.has(match.id) || !haveSameFields(match, earlier.get(match.id)!)).map(({ id }) => id)
        ),
        newTeamIds: new Set([...names.teams.keys()].filter((id) => !teamIds.has(id))),
        newLeagueIds: new Set(newLeagueIds),
    };
}

/** The feed's matches are stored apart from the rest of what it has said. */
function withFeed(sources: Source[], rows: FeedRow[]): Source[] {
    if (rows.length === 0) return sources;
    const rest = sources.find(({ path }) => path === FEED_PATH);
    const feed: Source = { ...noRecords(), path: FEED_PATH, kind: 'feed', statistics: [], storedAt: 0, ...rest };
    return [...sources.filter((source) => source !== rest), { ...feed, matches: rows.map(({ record }) => record) }];
}

/** The feed's rows whose match has another id now. */
function relinkedRows(rows: FeedRow[], { matches }: DerivedRegion): FeedRow[] {
    if (rows.length === 0) return [];
    const ids = new Map(
        matches.flatMap(({ match, statements }) => statements.map(({ record }) => [(record as FeedRecord).key, match.id]))
    );
    return rows
        .map((row) => ({ ...row, matchId: ids.get(row.key) ?? null }))
        .filter(({ matchId }, index) => matchId !== rows[index].matchId);
}

function aliasListsOf(sources: Source[]): Source[] {
    return sources
        .filter(({ aliases }) => aliases.length > 0)
        .map(({ path, kind, aliases }) => ({ ...noRecords(), path, kind, aliases, statistics: [], storedAt: 0 }));
}
