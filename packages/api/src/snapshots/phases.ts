import { DAY, MAX_DAYS_AHEAD, type Kickoff } from '@football-filter/shared';

/** How long before its first match a phase becomes current: as far as a filter looks ahead, plus a week for phones that sync late. */
const LEAD_TIME = (MAX_DAYS_AHEAD + 7) * DAY;

/** A season, or a stage of one. */
interface Phase {
    firstKickoff: number;
    lastKickoff: number;
}

/** The matches must be in order of kick-off. */
export const phaseOf = (matches: Kickoff[]): Phase => ({ firstKickoff: matches[0].kickoff, lastKickoff: matches.at(-1)!.kickoff });

/**
 * The time at which each of some phases, but the first, takes over from the one before it.
 *
 * Fixtures are often loaded months early. They take over shortly before they begin, and not while the phase
 * before them is still being played.
 */
export function handoversOf(phases: Phase[]): number[] {
    return phases
        .slice(1)
        .map(({ firstKickoff }, before) =>
            Math.min(firstKickoff, Math.max(firstKickoff - LEAD_TIME, phases[before].lastKickoff + DAY))
        );
}
