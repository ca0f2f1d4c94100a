import { historyCutoff, meetingsCutoff, type Clock, type LeagueList, type Snapshot } from '@football-filter/shared';
import { buildSnapshot, type BuildContext } from '../snapshots/buildSnapshot';
import { encodeJson, type EncodedJson } from '../snapshots/encodedJson';
import type { LeagueSource, RevisedLeague } from '../snapshots/leagueSource';
import { listedLeague } from '../snapshots/listing';
import { createPartialDownloads } from '../snapshots/partialDownloads';
import { createSnapshotCache } from '../snapshots/snapshotCache';
import { memorySnapshotStore, type SnapshotStore } from '../snapshots/snapshotStore';
import { coalesce } from '../utils/coalesce';

export interface LeagueService {
    /** The leagues that have data: by country, and then by rank. */
    list(): Promise<LeagueList>;
    encodedList(): Promise<EncodedJson>;
    /** A league's snapshot, or only its changes if the version `since` is still known. */
    download(leagueId: string, since?: string): Promise<EncodedJson | undefined>;
    /** Every league's snapshot, as a phone would download it. */
    snapshots(): Promise<Snapshot[]>;
    /** The same as things stood at a time, with the matches from then on not yet played. */
    snapshotsAt(time: number): Promise<Snapshot[]>;
}

interface LeagueDependencies {
    source: LeagueSource;
    store?: SnapshotStore;
    clock: Clock;
}

/** The list, with what it was made from and the period in which it is fresh. */
interface CachedList {
    list: LeagueList;
    encoded: EncodedJson;
    leagues: ReadonlyMap<string, RevisedLeague>;
    from: number;
    until: number;
}

export function createLeagueService({ source, store = memorySnapshotStore(), clock }: LeagueDependencies): LeagueService {
    const { sample } = source;
    const cachedSnapshotsOf = createSnapshotCache(source, store);
    const partialDownload = createPartialDownloads(store);
    let cached: CachedList | undefined;

    function isFresh(list: CachedList | undefined, leagues: CachedList['leagues']): list is CachedList {
        const now = clock();
        return list?.leagues === leagues && list.from <= now && now < list.until && historyCutoff(now) === historyCutoff(list.from);
    }

    const buildList = coalesce(async (): Promise<CachedList> => {
        const leagues = await source.leagues();
        if (isFresh(cached, leagues)) return cached;

        const now = clock();
        const snapshots = await cachedSnapshotsOf([...leagues.values()], { now, sample });
        const listed = snapshots.map(({ leagueId, version, listing }) =>
            listedLeague(leagues.get(leagueId)!.league, version, listing, now)
        );
        const list = { sample, leagues: listed };
        const until = Math.min(
            ...snapshots.map(({ freshUntil }) => freshUntil),
            ...listed.map(({ nextFixture }) => nextFixture ?? Infinity)
        );
        return (cached = { list, encoded: await encodeJson(JSON.stringify(list)), leagues, from: now, until });
    });

    async function currentList(): Promise<CachedList> {
        const leagues = await source.leagues();
        return isFresh(cached, leagues) ? cached : buildList();
    }

    async function buildAll(context: BuildContext): Promise<Snapshot[]> {
        const snapshots: Snapshot[] = [];
        for (const { league } of (await source.leagues()).values()) {
            const records = await source.records(league.id, meetingsCutoff(context.now));
            if (records?.matches.length) snapshots.push(buildSnapshot(league, records, context).snapshot);
        }
        return snapshots;
    }

    return {
        list: async () => (await currentList()).list,
        encodedList: async () => (await currentList()).encoded,

        async download(leagueId, since) {
            const revised = (await source.leagues()).get(leagueId);
            const [current] = revised ? await cachedSnapshotsOf([revised], { now: clock(), sample }) : [];
            return current && since !== undefined ? partialDownload(current, since) : current;
        },

        snapshots: () => buildAll({ now: clock(), sample }),
        snapshotsAt: (time) => buildAll({ now: time, sample, rewound: true }),
    };
}
