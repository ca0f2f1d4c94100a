import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import { isResult } from '../matches/match';
import type { SourceKind } from '../records';
import { loadLeagueIds } from '../served/regions.store';
import { loadWholeFeed } from './feed.store';
import { FEED_PATH, joinRegions } from './source';
import { countStatistics, loadRegionsOfSource, versionTable } from './sources.store';

/** What a source holds, earlier versions included. Plain JSON. */
export interface SourceSummary {
    path: string;
    kind: SourceKind;
    storedAt: number;
    leagueIds: string[];
    results: number;
    fixtures: number;
    /** The first and the last kick-off. */
    period: [number, number] | null;
    statistics: number;
    tables: number;
    players: number;
    deductions: number;
    clubs: number;
}

export async function summariseSources(database: Queryable): Promise<SourceSummary[]> {
    const servedIds = await loadLeagueIds(database);
    const statistics = await countStatistics(database);
    const summaries: SourceSummary[] = [];
    for (const { path, kind, storedAt } of await versionTable.select(database, 'true ORDER BY path COLLATE "C"', [])) {
        const { standings, players, deductions, aliases, ...records } = joinRegions(await loadRegionsOfSource(database, path));
        const matches = path === FEED_PATH ? (await loadWholeFeed(database)).map(({ record }) => record) : records.matches;
        const kickoffs = matches.map(({ kickoff }) => kickoff).sort((one, other) => one - other);
        const results = matches.filter(isResult).length;
        summaries.push({
            ...{ path, kind, storedAt, results },
            leagueIds: distinct(
                [...matches, ...standings, ...players, ...deductions].map(({ leagueId }) => servedIds.get(leagueId) ?? leagueId)
            ),
            fixtures: matches.length - results,
            period: matches.length > 0 ? [kickoffs[0], kickoffs.at(-1)!] : null,
            statistics: statistics.get(path) ?? 0,
            tables: standings.length,
            players: players.length,
            deductions: deductions.length,
            clubs: aliases.length,
        });
    }
    return summaries;
}
