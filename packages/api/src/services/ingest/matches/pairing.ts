import { DAY } from '@football-filter/shared';
import { isSameDay, type Match } from './match';

/** What else is known when a report and a stored match have the same teams but not the same day. */
export interface Circumstances {
    /** Whether the batch lists the league's matches around this one's date, and so would have listed it. */
    covers(match: Match): boolean;
    /** Whether the league's teams meet at the same ground more than once in a season. */
    hasRepeats: boolean;
}

const SHORT_MOVE = 21 * DAY;
const AROUND = 7 * DAY;

/** Pairs the reports of one home and away team with the stored matches that took place within a day of them. */
export function pairByDay<Report extends Match>(reports: Report[], stored: Match[]): Map<Report, Match> {
    return pairClosest(reports, stored, isSameDay);
}

/** Pairs the reports that are left with stored matches that the batch no longer lists on their old date. */
export function pairMoved<Report extends Match>(
    reports: Report[],
    stored: Match[],
    circumstances: Circumstances
): Map<Report, Match> {
    return pairClosest(
        reports,
        stored,
        (report, match) => report.season === match.season && hasMoved(match, report, circumstances)
    );
}

function hasMoved(stored: Match, report: Match, { covers, hasRepeats }: Circumstances): boolean {
    const sameSource = stored.source === report.source;
    const stagesDiffer = stored.stage !== null && report.stage !== null && stored.stage !== report.stage;
    if (stored.playOff !== report.playOff || (sameSource && stagesDiffer)) return false;

    const calledOff = [stored, report].some(({ status }) => status === 'postponed' || status === 'cancelled');
    const noOtherMeeting = covers(stored) || !hasRepeats || calledOff || distance(stored, report) <= SHORT_MOVE;
    if (stored.status !== 'finished') return noOtherMeeting;

    // An older file, which still has the fixture on the date that was first planned.
    if (report.status !== 'finished') return report.kickoff < stored.kickoff ? noOtherMeeting : covers(stored);

    // One result under two dates, as when a match was interrupted and resumed.
    const sameScore = stored.homeGoals === report.homeGoals && stored.awayGoals === report.awayGoals;
    return covers(stored) && (sameScore || (!sameSource && !hasRepeats));
}

/** Takes the kick-offs that a batch has for one league. */
export function coverageOf(kickoffs: number[]): Circumstances['covers'] {
    const days = new Set(kickoffs.map((kickoff) => Math.floor(kickoff / DAY)));
    const [first, last] = [Math.min(...days), Math.max(...days)];
    return ({ kickoff }) => {
        const day = Math.floor(kickoff / DAY);
        const nearby = Array.from({ length: (2 * AROUND) / DAY + 1 }, (_, index) => day - AROUND / DAY + index);
        return first <= day && day <= last && nearby.some((each) => days.has(each));
    };
}

function pairClosest<Report extends Match>(
    reports: Report[],
    stored: Match[],
    fits: (report: Report, match: Match) => boolean
): Map<Report, Match> {
    const pairs = new Map<Report, Match>();
    const taken = new Set<Match>();
    const options = reports.flatMap((report) => stored.filter((match) => fits(report, match)).map((match) => ({ report, match })));
    for (const { report, match } of options.sort(
        (one, other) => distance(one.report, one.match) - distance(other.report, other.match)
    )) {
        if (pairs.has(report) || taken.has(match)) continue;
        pairs.set(report, match);
        taken.add(match);
    }
    return pairs;
}

function distance(one: Match, other: Match): number {
    return Math.abs(one.kickoff - other.kickoff);
}
