import type { Snapshot } from '@football-filter/shared';
import { FootballLibrary } from '@/services/footballLibrary';
import { writeStored } from '@/services/storage';
import { SYNC_STATE_KEY, type PersistedSyncState } from '@/state/sync/persistedSyncState';
import { WELCOMED_KEY } from '@/state/welcome/welcomeSlice';
import { FakeBackend, listOf, versionOf } from './fakeBackend';
import { FakeNetwork } from './fakeNetwork';
import { TestSqlFile } from './testSqlFile';

export interface TestFootballOptions {
    /** What the backend has. */
    snapshots?: Snapshot[];
    /** A fresh install, with nothing downloaded. Otherwise the first run is over and every snapshot is on the phone. */
    firstRun?: boolean;
}

class DownloadedLibrary extends FootballLibrary {
    constructor(
        private toDownload: Snapshot[],
        private readonly syncedAt: number
    ) {
        super(new TestSqlFile());
    }

    override async open() {
        await super.open();
        for (const snapshot of this.toDownload) await this.keep(snapshot, versionOf(snapshot), this.syncedAt);
        this.toDownload = [];
        return super.open();
    }
}

export function createTestFootball({ snapshots = [], firstRun = false }: TestFootballOptions, now: number) {
    if (!firstRun) {
        void writeStored(WELCOMED_KEY, true);
        void writeStored(SYNC_STATE_KEY, {
            list: listOf(snapshots),
            listedAt: now,
            syncedAt: now,
            setbacks: {},
        } satisfies PersistedSyncState);
    }
    return {
        backend: new FakeBackend(snapshots),
        network: new FakeNetwork(),
        football: new DownloadedLibrary(firstRun ? [] : snapshots, now),
    };
}
