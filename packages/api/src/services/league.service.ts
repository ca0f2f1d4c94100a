import type { Clock, LeagueList, Snapshot } from '@football-filter/shared';
import { CATALOGUE, findLeague } from '../catalogue';
import type { Database } from '../db/database';
import { buildSnapshot } from '../snapshots/buildSnapshot';
import { unzipSnapshot, type CachedSnapshot } from '../snapshots/cachedSnapshot';
import { readLeagueRecords } from '../snapshots/leagueRecords';
import { rewind } from '../snapshots/rewind';
import { createSnapshotCache } from '../snapshots/snapshotCache';
import { coalesce } from '../utils/coalesce';

export interface LeagueService {
    /** The leagues that have data, in catalogue order. */
    list(): Promise<LeagueList>;
    cached(leagueId: string): Promise<CachedSnapshot | undefined>;
    /** Every league's snapshot, as a phone would download it. */
    snapshots(): Promise<Snapshot[]>;
    /** The same as things stood at a time, with the matches from then on not yet played. */
    snapshotsAt(time: number): Promise<Snapshot[]>;
}

export function createLeagueService({
    database,
    clock,
    sample,
}: {
    database: Database;
    clock: Clock;
    sample: boolean;
}): LeagueService {
    const cachedSnapshotsOf = createSnapshotCache(database, () => ({ now: clock(), sample }));

    return {
        list: coalesce(async () => {
            const cachedSnapshots = new Map((await cachedSnapshotsOf(CATALOGUE)).map((cached) => [cached.leagueId, cached]));
            const leagues = CATALOGUE.flatMap(({ id, name, countryCode }) => {
                const cached = cachedSnapshots.get(id);
                return cached ? { id, name, countryCode, season: cached.season, version: cached.version } : [];
            });
            return { sample, leagues };
        }),

        async cached(leagueId) {
            const league = findLeague(leagueId);
            return league && (await cachedSnapshotsOf([league]))[0];
        },

        async snapshots() {
            const cachedSnapshots = await cachedSnapshotsOf(CATALOGUE);
            return Promise.all(cachedSnapshots.map(async (cached) => JSON.parse((await unzipSnapshot(cached)).toString())));
        },

        async snapshotsAt(time) {
            const snapshots: Snapshot[] = [];
            for (const league of CATALOGUE) {
                const records = await readLeagueRecords(database, league.id, time);
                if (records) snapshots.push(buildSnapshot(league, rewind(records, time), time, sample).snapshot);
            }
            return snapshots;
        },
    };
}
