import { DAY, MINUTE } from '@football-filter/shared';
import { z } from 'zod';
import { BackendFailure } from '@/services/http';

/** Why a download failed, in the terms that the user is told. */
const FAULTS = [
    'timeout',
    'unreachable',
    'busy',
    'server',
    'garbled',
    'moved',
    'newerFormat',
    'noRoom',
    'noLeagues',
    'onlySample',
] as const;

export type Failure = Pick<RetryState, 'fault' | 'retryAfter'>;

const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE];

/** A run of failures: the last one's cause and time, any wait that it asked for, and how many there have been. */
export const retryStateSchema = z.object({
    fault: z.enum(FAULTS),
    at: z.number(),
    retryAfter: z.number().optional(),
    count: z.int().min(1),
});
export type RetryState = z.infer<typeof retryStateSchema>;

export function addFailure(before: RetryState | null, failure: Failure, at: number): RetryState {
    return { ...failure, at, count: (before?.count ?? 0) + 1 };
}

/** A league that has used up its three retries is left to the daily sync. */
export const leagueRetryDelay = ({ count, retryAfter = 0 }: RetryState): number =>
    Math.max(RETRY_DELAYS[count - 1] ?? DAY, retryAfter);

/** The backend as a whole is never given up on. */
export const outageRetryDelay = (outage: RetryState): number =>
    leagueRetryDelay({ ...outage, count: Math.min(outage.count, RETRY_DELAYS.length) });

/** A clock that was set back must not put things off for good, so a start in the future counts as long ago. */
export const hasElapsed = (delay: number, since: number, now: number): boolean => now - since >= delay || since - now > MINUTE;

export function failureOf(error: unknown): Failure {
    if (!(error instanceof BackendFailure)) return { fault: 'garbled' };
    const { kind, code, retryAfter } = error;
    if (kind !== 'refused') return { fault: kind };
    // Whatever it asks, the daily sync still comes.
    if (retryAfter) return { fault: 'busy', retryAfter: Math.min(retryAfter, DAY) };
    if (code === 'tooManyRequests') return { fault: 'busy' };
    return { fault: code === 'notFound' ? 'moved' : 'server' };
}
