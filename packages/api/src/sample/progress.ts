import { DAY, MINUTE, type MatchState, type MatchStatus } from '@football-filter/shared';
import type { Fixture } from './seasons';
import type { SimulatedMatch } from './simulate';

/** How long before its kick-off a match is called off, and how long after it a late result comes in. */
export const UPDATE_DELAY = 3 * DAY;

const HALF = 45;
const BREAK = 15;
const STOPPAGE = 4;
const DURATION = 2 * HALF + BREAK + STOPPAGE;

type Progress = Pick<MatchState, 'status' | 'minute'>;

const untimed = (status: MatchStatus): Progress => ({ status, minute: null });

export function progressAt({ kickoff }: Fixture, { course }: SimulatedMatch, time: number): Progress {
    if (course === 'postponed' || course === 'cancelled') return untimed(time < kickoff - UPDATE_DELAY ? 'scheduled' : course);
    if (course === 'lateResult') return untimed(time < kickoff + UPDATE_DELAY ? 'scheduled' : 'finished');

    const elapsed = Math.floor((time - kickoff) / MINUTE);
    if (elapsed < 0) return untimed('scheduled');
    if (elapsed < HALF) return { status: 'live', minute: elapsed + 1 };
    if (elapsed < HALF + BREAK) return { status: 'halftime', minute: HALF };
    if (elapsed < DURATION) return { status: 'live', minute: Math.min(2 * HALF, elapsed - BREAK + 1) };
    return untimed('finished');
}

/** When the match is called off, kicks off or ends: the changes that a snapshot shows. */
export function changeTimes({ kickoff }: Fixture, { course }: SimulatedMatch): number[] {
    if (course === 'played') return [kickoff, kickoff + DURATION * MINUTE];
    return [course === 'lateResult' ? kickoff + UPDATE_DELAY : kickoff - UPDATE_DELAY];
}
