import {
    applyChanges,
    leagueListSchema,
    liveScoresSchema,
    MAX_LIVE_IDS,
    parseSnapshot,
    snapshotChangesSchema,
    snapshotText,
    unpackSnapshot,
    VERSION_PATTERN,
    versionOfHash,
    type LeagueList,
    type MatchState,
    type ParsedSnapshot,
    type StoredLeague,
} from '@football-filter/shared';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { sha256 } from '@/db/checksum';
import { readAnswer } from './http';

/** With its version, where the answer tells it. It may be newer than the one in the list. */
export type DownloadedSnapshot = ParsedSnapshot & { version?: string };

interface HeldVersion {
    version: string;
    data: StoredLeague;
}

/** The backend's football data. A call that fails rejects with a `BackendFailure`. */
export interface FootballClient {
    leagues(): Promise<LeagueList>;
    /** Given what the phone holds, it downloads only the changes where it can. */
    snapshot(leagueId: string, held?: HeldVersion): Promise<DownloadedSnapshot>;
    /** Takes any number of ids. Matches that the backend does not know are left out. */
    live(matchIds: readonly string[]): Promise<MatchState[]>;
}

function readWhole({ data, headers }: AxiosResponse): DownloadedSnapshot {
    // A proxy may have made the ETag weak, or put one of its own there.
    const tag = String(headers.etag).replace(/^W\/|"/g, '');
    return { ...parseSnapshot(data), version: VERSION_PATTERN.test(tag) ? tag : undefined };
}

/** `null` on any doubt that the outcome is the backend's snapshot, to the byte. */
async function readChanges(body: unknown, held: HeldVersion): Promise<DownloadedSnapshot | null> {
    try {
        const changes = snapshotChangesSchema.parse(body);
        const parsed = parseSnapshot(applyChanges(unpackSnapshot(held.data), changes));
        if (parsed.status !== 'ok') return null;
        const version = versionOfHash(await sha256(new TextEncoder().encode(snapshotText(parsed.snapshot))));
        return version === changes.version ? { ...parsed, version } : null;
    } catch {
        return null;
    }
}

export function createFootballClient(http: AxiosInstance): FootballClient {
    return {
        leagues: async () => readAnswer(leagueListSchema, await http.get('/leagues')),

        async snapshot(leagueId, held) {
            const path = `/leagues/${encodeURIComponent(leagueId)}/snapshot`;
            const answer = await http.get(path, { params: { since: held?.version } });
            if (!held || !('since' in Object(answer.data))) return readWhole(answer);
            return (await readChanges(answer.data, held)) ?? readWhole(await http.get(path));
        },

        async live(matchIds) {
            const states: MatchState[] = [];
            for (let from = 0; from < matchIds.length; from += MAX_LIVE_IDS) {
                const ids = matchIds.slice(from, from + MAX_LIVE_IDS).join(',');
                states.push(...readAnswer(liveScoresSchema, await http.get('/live', { params: { ids } })).matches);
            }
            return states;
        },
    };
}
