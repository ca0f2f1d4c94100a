import { DAY, type Kickoff } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import type { MatchRecord } from '../records';
import { haveSameScore } from './figures';
import { dayOf, isCalledOff, isResult, timeBetween } from './match';

/** Whether a source lists a league's matches around this date, and so would have listed one more. */
type Coverage = (date: Kickoff) => boolean;

interface MoveEvidence {
    /** Whether the source of one date covers the other date, and has no such match there. */
    isContradicted: boolean;
    /** Whether the league's teams meet at the same ground more than once in a season. */
    hasRepeats: boolean;
}

const SHORT_MOVE = 21 * DAY;
const DAYS_AROUND = 7;
/** A stray repeat or two, such as a replayed match, does not count. */
const LEAST_SHARE_OF_REPEATS = 0.03;

/** Whether two dates for the same home and away team are one match that moved, rather than two meetings. */
export function hasMoved(known: MatchRecord, candidate: MatchRecord, { isContradicted, hasRepeats }: MoveEvidence): boolean {
    if (known.season !== candidate.season || known.playOff !== candidate.playOff || haveOwnIds(known, candidate)) return false;
    if (known.stage !== null && candidate.stage !== null && known.stage !== candidate.stage) return false;

    // One result under two dates: a match that was interrupted and resumed, or a source that missed its postponement.
    if (isResult(known) && isResult(candidate)) return isContradicted && (!hasRepeats || haveSameScore(known, candidate));
    if (isResult(known) && candidate.kickoff > known.kickoff) return isContradicted;
    return isContradicted || !hasRepeats || [known, candidate].some(isCalledOff) || timeBetween(known, candidate) <= SHORT_MOVE;
}

function haveOwnIds({ providerId: one }: MatchRecord, { providerId: other }: MatchRecord): boolean {
    return one !== undefined && other !== undefined && one !== other && one.split(':')[0] === other.split(':')[0];
}

export function coverageOf(matches: Kickoff[]): Coverage {
    const days = [...new Set(matches.map(dayOf))];
    return (date) => {
        const gaps = days.map((day) => day - dayOf(date));
        return gaps.some((gap) => gap <= 0) && gaps.some((gap) => gap >= 0) && gaps.some((gap) => Math.abs(gap) <= DAYS_AROUND);
    };
}

/** Takes one league's matches, each of them once. */
export function showsRepeats<Match extends Pick<MatchRecord, 'season' | 'playOff' | 'status'>>(
    matches: Match[],
    pairingOf: (match: Match) => string
): boolean {
    const regular = matches.filter((match) => !match.playOff && !isCalledOff(match));
    return [...groupBy(regular, ({ season }) => season).values()].some(
        (season) => season.length - new Set(season.map(pairingOf)).size > LEAST_SHARE_OF_REPEATS * season.length
    );
}
