import { HOUR, EVENT_LIFETIME } from '@football-filter/shared';
import { z } from 'zod';
import { readStored, writeStored } from '../storage';
import type { Notice } from './notices';

const STORAGE_KEY = 'notices';

/** A match that moves by more than this has a new kick-off to announce. By less, it is only running late. */
const REARRANGED = 12 * HOUR;

const entriesSchema = z.record(z.string(), z.object({ kickoff: z.number(), at: z.number().nullable() }));
type Entries = z.infer<typeof entriesSchema>;

/** What has been handed to the system, so that nothing shows twice, also after a restart. */
export class NoticeLog {
    private constructor(
        private readonly entries: Entries,
        private readonly now: number
    ) {}

    static async open(now: number): Promise<NoticeLog> {
        const stored = Object.entries((await readStored(STORAGE_KEY, entriesSchema)) ?? {});
        return new NoticeLog(Object.fromEntries(stored.filter(([, { kickoff }]) => now - kickoff < 2 * EVENT_LIFETIME)), now);
    }

    wasShown({ id, kind, match }: Notice): boolean {
        const entry = this.entries[id];
        if (!entry || (entry.at !== null && entry.at > this.now)) return false;
        return kind === 'fullTime' || match.kickoff - entry.kickoff < REARRANGED;
    }

    record({ id, match, at }: Notice): Promise<void> {
        this.entries[id] = { kickoff: match.kickoff, at };
        return writeStored(STORAGE_KEY, this.entries);
    }

    remove(id: string): Promise<void> {
        delete this.entries[id];
        return writeStored(STORAGE_KEY, this.entries);
    }
}
