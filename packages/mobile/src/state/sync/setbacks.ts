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
export type Fault = (typeof FAULTS)[number];

const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE];

/** A run of failures: the last one's cause and time, and how many there have been. */
export const setbackSchema = z.object({ fault: z.enum(FAULTS), at: z.number(), count: z.int().min(1) });
export type Setback = z.infer<typeof setbackSchema>;

export function addSetback(before: Setback | null, fault: Fault, at: number): Setback {
    return { fault, at, count: (before?.count ?? 0) + 1 };
}

/** A league that has used up its three retries is left to the daily sync. */
export const leagueRetryDelay = ({ count }: Setback): number => RETRY_DELAYS[count - 1] ?? DAY;

/** The backend as a whole is never given up on. */
export const outageRetryDelay = ({ count }: Setback): number => RETRY_DELAYS[Math.min(count, RETRY_DELAYS.length) - 1];

/** A clock that was set back must not put things off for good, so a start in the future counts as long ago. */
export const hasElapsed = (delay: number, since: number, now: number): boolean => now - since >= delay || since - now > MINUTE;

export function faultOf(error: unknown): Fault {
    if (!(error instanceof BackendFailure)) return 'garbled';
    if (error.kind !== 'refused') return error.kind;
    if (error.code === 'tooManyRequests') return 'busy';
    return error.code === 'notFound' ? 'moved' : 'server';
}
