import { changesBetween, type Snapshot, type SnapshotChanges } from '@football-filter/shared';
import type { CachedSnapshot } from './cachedSnapshot';
import { decodeJson, encodeJson, type EncodedJson } from './encodedJson';
import type { SnapshotStore } from './snapshotStore';

/** What to send to a phone that holds the version `since`: the changes, or the whole snapshot if they are unknown or no smaller. */
type PartialDownloads = (current: CachedSnapshot, since: string) => Promise<EncodedJson>;

export function createPartialDownloads(store: SnapshotStore): PartialDownloads {
    const made = new WeakMap<CachedSnapshot, Map<string, Promise<EncodedJson | undefined>>>();

    async function make(current: CachedSnapshot, since: string): Promise<EncodedJson | undefined> {
        const held = await store.gzipped(current.leagueId, since);
        if (!held) return undefined;
        const [earlier, later] = await Promise.all([held, current.gzipped].map(decodeJson<Snapshot>));
        const changes: SnapshotChanges = { since, version: current.version, ...changesBetween(earlier, later) };
        const encoded = await encodeJson(JSON.stringify(changes));
        return encoded.gzipped.length < current.gzipped.length ? encoded : current;
    }

    return async (current, since) => {
        const answers = made.get(current) ?? new Map<string, Promise<EncodedJson | undefined>>();
        made.set(current, answers);
        if (!answers.has(since)) answers.set(since, make(current, since));

        let answer: EncodedJson | undefined;
        try {
            return (answer = await answers.get(since)) ?? current;
        } finally {
            // Only answers for known versions are remembered, so that made-up ones cannot fill the memory.
            if (!answer) answers.delete(since);
        }
    };
}
