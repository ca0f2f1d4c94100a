import { findLeague, regionOf } from '../../catalogue';
import type { SourceRecords } from '../competitions';
import { lastResultOf } from '../matches/match';
import { SOURCE_KINDS, type Batch, type LineRemark, type SourceKind, type StatisticsRecord } from '../records';

/** The feed's name among the sources. It cannot clash with a file's path, which is absolute. */
export const FEED_PATH = 'feed';

/** What version 1.1 stored has no paths. It stands under such names as `release:csv/eng.1` until files take its place. */
export const RELEASE_PREFIX = 'release:';

/** The `line` of a record that the source's present version no longer lists. */
export const NO_LINE = 0;

/** The fields of a match record, besides its figures, that storage leaves out when they are `null`. */
export const NULLABLE_FIELDS = { stage: null, minute: null, referee: null };

export const RECORD_LISTS = ['competitions', 'matches', 'standings', 'players', 'deductions', 'aliases'] as const;

/** What one source says of one region. */
export type Records = Pick<Batch, (typeof RECORD_LISTS)[number]>;

export interface Source extends SourceRecords {
    statistics: StatisticsRecord[];
    /** When its present version came. */
    storedAt: number;
}

export interface RankedSource extends Source {
    /** 0 for the highest. */
    rank: number;
    lastResult: number;
}

export interface SourceRemark extends LineRemark {
    path: string;
}

export function noRecords(): Records {
    return { competitions: [], matches: [], standings: [], players: [], deductions: [], aliases: [] };
}

export function isFilePath(path: string): boolean {
    return path !== FEED_PATH && !path.startsWith(RELEASE_PREFIX);
}

/** Highest first: by kind, then by the later last result, then by the later path, as dated file names would have it. */
export function rankSources(sources: Source[]): RankedSource[] {
    const placeOf = (kind: SourceKind): number => SOURCE_KINDS.indexOf(kind);
    return sources
        .map((source) => ({ ...source, lastResult: lastResultOf(source.matches) }))
        .sort(
            (one, other) =>
                placeOf(one.kind) - placeOf(other.kind) ||
                Number(isFilePath(other.path)) - Number(isFilePath(one.path)) ||
                other.lastResult - one.lastResult ||
                (one.path < other.path ? 1 : -1)
        )
        .map((source, rank) => ({ ...source, rank }));
}

/** Each region is derived by itself, so what a source says is kept by region. */
export function splitByRegion(records: Records): Map<string, Records> {
    const regionOfLeague = leagueRegions(records);
    const regions = new Map<string, Records>();
    for (const list of RECORD_LISTS) {
        for (const record of records[list]) {
            const region = 'leagueId' in record ? regionOfLeague(record.leagueId) : regionOf(record.countryCode);
            if (!regions.has(region)) regions.set(region, noRecords());
            (regions.get(region)![list] as (typeof record)[]).push(record);
        }
    }
    return regions;
}

export function joinRegions(parts: Records[]): Records {
    const lists = RECORD_LISTS.map((list) => [list, parts.flatMap((part): unknown[] => part[list])]);
    return Object.fromEntries(lists);
}

export function leagueRegions({ competitions }: Records): (leagueId: string) => string {
    const countries = new Map(competitions.map(({ leagueId, countryCode }) => [leagueId, countryCode]));
    return (leagueId) => regionOf(findLeague(leagueId)?.countryCode ?? countries.get(leagueId)!);
}
