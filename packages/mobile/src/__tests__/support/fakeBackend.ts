import { createHash } from 'node:crypto';
import {
    parseSnapshot,
    snapshotText,
    versionOfHash,
    type LeagueList,
    type MatchState,
    type Snapshot,
} from '@football-filter/shared';
import type { FootballClient } from '@/services/footballClient';
import { BackendFailure } from '@/services/http';

export const versionOf = (snapshot: Snapshot) => versionOfHash(createHash('sha256').update(snapshotText(snapshot)).digest());

export function listOf(snapshots: Snapshot[]): LeagueList {
    return {
        sample: snapshots.some(({ sample }) => sample),
        leagues: snapshots.map((snapshot) => {
            const { id, name, countryCode, season } = snapshot.league;
            return { id, name, countryCode, season, version: versionOf(snapshot) };
        }),
    };
}

/** Answers with fixed snapshots and live states. A test changes them by assigning to its fields. */
export class FakeBackend implements FootballClient {
    liveStates: MatchState[] = [];
    /** While it is set, every call fails with it. */
    failure: BackendFailure | null = null;
    /** `leagues`, `snapshot eng.1`, `live a,b`. */
    readonly calls: string[] = [];

    constructor(public snapshots: Snapshot[] = []) {}

    async leagues() {
        this.answer('leagues');
        return listOf(this.snapshots);
    }

    async snapshot(leagueId: string) {
        this.answer(`snapshot ${leagueId}`);
        const snapshot = this.snapshots.find(({ league }) => league.id === leagueId);
        if (!snapshot) throw new BackendFailure('refused', 'notFound');
        return parseSnapshot(snapshot);
    }

    async live(matchIds: readonly string[]) {
        this.answer(`live ${matchIds.join(',')}`);
        return this.liveStates.filter(({ id }) => matchIds.includes(id));
    }

    private answer(call: string) {
        this.calls.push(call);
        if (this.failure) throw this.failure;
    }
}
