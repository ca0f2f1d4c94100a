import { MINUTE, type MatchSummary } from '@football-filter/shared';
import { NoticeLog } from './noticeLog';
import { noticeOf, type Notice } from './notices';
import { osNotifications } from './osNotifications';

/** iOS keeps no more. The soonest get the places, and the rest move up as those pass. */
const MAX_SCHEDULED = 64;

/** A kick-off that the system is late with is shown by the app: once the system has had its chance, and while it is still true. */
const LATE = { from: MINUTE / 2, until: 20 * MINUTE };

interface AnnounceOptions {
    now: number;
    /** Whether the user knows this already. Its notice is then recorded as shown, without being shown. */
    isKnown(match: MatchSummary): boolean;
    /** Android still lists the notifications whose alarms a force-stop has cleared, so each start of the app sets them anew. */
    scheduleAnew: boolean;
}

/** Brings the system's notifications in line with the followed matches, and gives those that it posted about. Calls must not overlap. */
export async function announce(matches: MatchSummary[], { now, isKnown, scheduleAnew }: AnnounceOptions): Promise<MatchSummary[]> {
    const noticeLog = await NoticeLog.open(now);
    const pending = new Map((await osNotifications.pending()).map((request) => [request.id, request]));
    const notShown = matches
        .flatMap((match) => noticeOf(match, now) ?? [])
        .filter((notice) => pending.has(notice.id) || !noticeLog.wasShown(notice));

    const isPendingOnTime = ({ id, at }: Notice): boolean => pending.get(id)?.at === at;
    const isInPlace = (notice: Notice): boolean => isPendingOnTime(notice) && pending.get(notice.id)?.text === notice.text;
    const delayOf = ({ match }: Notice): number => now - match.kickoff;

    const timed = notShown.filter((notice) => notice.at !== null && (notice.at > now || isPendingOnTime(notice)));
    const upcoming = timed
        .filter((notice) => delayOf(notice) < LATE.from)
        .sort((a, b) => a.match.kickoff - b.match.kickoff)
        .slice(0, MAX_SCHEDULED);
    const late = timed.filter((notice) => delayOf(notice) >= LATE.from && delayOf(notice) < LATE.until);

    for (const id of pending.keys()) {
        if (upcoming.some((notice) => notice.id === id)) continue;
        await osNotifications.cancel(id);
        await noticeLog.remove(id);
    }

    const due = [...notShown.filter(({ at }) => at === null), ...late.map((notice) => ({ ...notice, at: null }))];
    const toSchedule = upcoming.filter((notice) => delayOf(notice) < 0 && (scheduleAnew || !isInPlace(notice)));
    for (const notice of [...due, ...toSchedule]) {
        if (!isKnown(notice.match)) await osNotifications.post(notice);
        await noticeLog.record(notice);
    }
    return due.map(({ match }) => match).filter((match) => !isKnown(match));
}
