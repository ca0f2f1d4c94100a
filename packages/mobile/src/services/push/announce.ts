import type { MatchSummary } from '@football-filter/shared';
import { NoticeLog } from './noticeLog';
import { noticeOf, type Notice } from './notices';
import { osNotifications } from './osNotifications';

/** iOS keeps no more. The soonest get the places, and the rest move up as those pass. */
const MAX_SCHEDULED = 64;

/**
 * Brings the system's notifications in line with the followed matches, and gives those that it posted about.
 * What `isKnown` accepts is noted as told without being shown. Calls must not overlap.
 */
export async function announce(
    matches: MatchSummary[],
    now: number,
    isKnown: (match: MatchSummary) => boolean
): Promise<MatchSummary[]> {
    const noticeLog = await NoticeLog.open(now);
    const pending = new Map((await osNotifications.pending()).map((request) => [request.id, request]));
    const untold = matches
        .flatMap((match) => noticeOf(match, now) ?? [])
        .filter((notice) => pending.has(notice.id) || !noticeLog.hasTold(notice));

    // Android may fire a little late, so one that is still pending for the right time is left to it.
    const upcoming = untold
        .filter(({ id, at }) => at !== null && (at > now || pending.get(id)?.at === at))
        .sort((a, b) => a.match.kickoff - b.match.kickoff)
        .slice(0, MAX_SCHEDULED);
    const isInPlace = ({ id, at, text }: Notice): boolean => pending.get(id)?.at === at && pending.get(id)?.text === text;

    for (const id of pending.keys()) {
        if (upcoming.some((notice) => notice.id === id)) continue;
        await osNotifications.cancel(id);
        await noticeLog.strike(id);
    }

    const due = untold.filter(({ at }) => at === null);
    for (const notice of [...due, ...upcoming.filter((notice) => notice.match.kickoff > now && !isInPlace(notice))]) {
        if (!isKnown(notice.match)) await osNotifications.post(notice);
        await noticeLog.note(notice);
    }
    return due.map(({ match }) => match).filter((match) => !isKnown(match));
}
