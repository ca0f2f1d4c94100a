import { DAY, MAX_DAYS_AHEAD } from '@football-filter/shared';

/** Before a filter can reach a new season's first match, with a week to spare for phones that sync late. */
const NOTICE = (MAX_DAYS_AHEAD + 7) * DAY;

/** A season, or a stage of one. */
export interface Phase {
    firstKickoff: number;
    lastKickoff: number;
}

/**
 * Which of some phases, in order, is the current one, and the times at which that answer changes.
 *
 * Fixtures are often loaded months early. They take over shortly before they begin, and not while the phase
 * before them is still being played.
 */
export function currentPhase<Kind extends Phase>(phases: Kind[], now: number): { current: Kind; handovers: number[] } {
    const handovers = phases
        .slice(1)
        .map(({ firstKickoff }, before) =>
            Math.min(firstKickoff, Math.max(firstKickoff - NOTICE, phases[before].lastKickoff + DAY))
        );
    return { current: phases[handovers.findLastIndex((handover) => handover <= now) + 1], handovers };
}
