import { DAY, HOUR, type Kickoff, type MatchFigures, type MatchStatus } from '@football-filter/shared';

/** The operator's own word, which outranks every file. */
export const FEED_SOURCE = 'feed';

/** A match as it is stored, or as one source reports it. */
export interface Match extends Kickoff, MatchFigures {
    id: string;
    leagueId: string;
    season: string;
    stage: string | null;
    playOff: boolean;
    homeTeamId: string;
    awayTeamId: string;
    status: MatchStatus;
    minute: number | null;
    referee: string | null;
    homeSpellingId: string;
    awaySpellingId: string;
    source: string;
    /** The facts that came from another source than `source`, and from which. */
    credits: Record<string, string> | null;
    /** What has since been corrected, so that old content cannot bring it back. */
    superseded: string[] | null;
}

export interface ReportedMatch extends Match {
    line: number;
}

export interface MatchChange {
    /** `null` for a match that is new. */
    before: Match | null;
    after: Match;
}

/** Reaches from the noon that stands for an unknown time to the end of the next day. */
const SAME_DAY = 36 * HOUR;

export function isSameDay(one: Kickoff, other: Kickoff): boolean {
    return Math.abs(one.kickoff - other.kickoff) <= SAME_DAY;
}

export function dayOf({ kickoff }: Kickoff): number {
    return Math.floor(kickoff / DAY);
}

export function pairingKey({ leagueId, homeTeamId, awayTeamId }: Match): string {
    return leagueId + homeTeamId + awayTeamId;
}
