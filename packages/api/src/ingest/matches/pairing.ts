import { DAY } from '@football-filter/shared';
import { distinct } from '../../utils/collections';
import { dayOf, isSameDay, type Match } from './match';

type Coverage = (match: Match) => boolean;

/** What else is known when a report and a stored match have the same teams but not the same day. */
interface Circumstances {
    /** Whether the batch lists the league's matches around this one's date, and so would have listed it. */
    batchCovers: Coverage;
    /** Whether the stored results do. */
    resultsCover: Coverage;
    /** Whether the league's teams meet at the same ground more than once in a season. */
    hasRepeats: boolean;
}

const SHORT_MOVE = 21 * DAY;
const DAYS_AROUND = 7;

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

function hasMoved(stored: Match, report: Match, { batchCovers, resultsCover, hasRepeats }: Circumstances): boolean {
    const sameSource = stored.source === report.source;
    const stagesDiffer = stored.stage !== null && report.stage !== null && stored.stage !== report.stage;
    if (stored.playOff !== report.playOff || (sameSource && stagesDiffer)) return false;

    const calledOff = [stored, report].some(({ status }) => status === 'postponed' || status === 'cancelled');
    const noOtherMeeting = batchCovers(stored) || !hasRepeats || calledOff || distance(stored, report) <= SHORT_MOVE;
    if (stored.status !== 'finished') return noOtherMeeting;

    // An older file, which still has the fixture on the date that was first planned.
    if (report.status !== 'finished') return report.kickoff < stored.kickoff ? noOtherMeeting : batchCovers(stored);

    // One result under two dates: a match that was interrupted and resumed, or a source that missed its postponement.
    if (!sameSource && !hasRepeats) return batchCovers(stored) || resultsCover(report);
    return batchCovers(stored) && stored.homeGoals === report.homeGoals && stored.awayGoals === report.awayGoals;
}

/** Takes the days on which a league's matches are listed. */
export function coverageOf(listedDays: number[]): Coverage {
    const days = distinct(listedDays);
    return (match) => {
        const gaps = days.map((day) => day - dayOf(match));
        return gaps.some((gap) => gap <= 0) && gaps.some((gap) => gap >= 0) && gaps.some((gap) => Math.abs(gap) <= DAYS_AROUND);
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
