import { historyCutoff, meetingsCutoff, SNAPSHOT_FORMAT, snapshotText } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import { BUILDER_VERSION, buildSnapshot, type BuildContext } from './buildSnapshot';
import { encodeJson, type EncodedJson } from './encodedJson';
import type { LeagueSource, RevisedLeague } from './leagueSource';
import { listingOf, type Listing } from './listing';

/** A league's snapshot, ready to send, with what `isFresh` needs. */
export interface CachedSnapshot extends EncodedJson {
    leagueId: string;
    revision: number;
    /** What it was made from, besides the league's records. */
    cacheKey: string;
    freshFrom: number;
    freshUntil: number;
    listing: Listing;
}

export function isFresh(cached: CachedSnapshot, { league, revision }: RevisedLeague, context: BuildContext): boolean {
    const { now } = context;
    return (
        cached.revision === revision &&
        cached.freshFrom <= now &&
        now < cached.freshUntil &&
        cached.cacheKey === cacheKeyOf(league, context)
    );
}

export async function buildCachedSnapshot(
    source: LeagueSource,
    league: CatalogueLeague,
    context: BuildContext
): Promise<CachedSnapshot | undefined> {
    const { now } = context;
    const records = await source.records(league.id, meetingsCutoff(now));
    if (!records?.matches.length) return undefined;

    const { snapshot, handovers } = buildSnapshot(league, records, context);
    return {
        leagueId: league.id,
        revision: records.revision,
        cacheKey: cacheKeyOf(league, context),
        freshFrom: Math.max(...handovers.filter((time) => time <= now)),
        freshUntil: Math.min(...handovers.filter((time) => time > now)),
        listing: listingOf(snapshot, now),
        ...(await encodeJson(snapshotText(snapshot))),
    };
}

function cacheKeyOf({ name, countryCode, kind, tieBreak }: CatalogueLeague, { now, sample }: BuildContext): string {
    return [SNAPSHOT_FORMAT, BUILDER_VERSION, historyCutoff(now), sample, name, countryCode, kind, tieBreak].join('|');
}
