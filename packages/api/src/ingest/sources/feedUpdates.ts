import { randomUUID } from 'node:crypto';
import { isInPlay, NO_FIGURES } from '@football-filter/shared';
import { addTo, groupBy } from '../../utils/collections';
import { haveSameFields } from '../compare';
import { fillFigures, hasHalfTimeAboveScore } from '../matches/figures';
import { isCalledOff, isResult, isSameDay, timeBetween } from '../matches/match';
import { hasMoved } from '../matches/moves';
import type { MatchRecord } from '../records';
import { pairingKey } from './names';
import { NO_LINE } from './source';

/** The latest that the feed has sent about one match. */
export interface FeedRecord extends MatchRecord {
    /** Stays the same when the match moves. */
    key: string;
}

export interface FeedUpdate {
    sent: MatchRecord;
    before: FeedRecord | undefined;
    after: FeedRecord;
    /** Only a change to the `match` needs deriving. */
    change: 'none' | 'updatedAt' | 'liveScore' | 'match';
    /** Why what was sent is not taken. */
    whyIgnored?: string;
}

/** What changes while a match is in play, and changes no snapshot. */
const LIVE_FIELDS = { status: null, minute: null, updatedAt: null, ...NO_FIGURES };

/** Finds the stored record of each sent match, and brings it up to date. */
export function updateFeed(stored: FeedRecord[], call: MatchRecord[], leaguesWithRepeats: Set<string>): FeedUpdate[] {
    const earlier = findEarlier(stored, call, leaguesWithRepeats);
    return call.map((sent): FeedUpdate => {
        const before = earlier.get(sent);
        const whyIgnored = before && reasonToIgnore(before, sent);
        if (whyIgnored) return { sent, before, after: before, change: 'none', whyIgnored };
        const after = { ...(before ? withGapsFilled(sent, before) : sent), line: NO_LINE, key: before?.key ?? randomUUID() };
        return { sent, before, after, change: before ? changeBetween(before, after) : 'match' };
    });
}

function feedKeyOf(match: MatchRecord): string {
    return `${match.leagueId} ${pairingKey(match)}`;
}

function changeBetween(before: FeedRecord, after: FeedRecord): FeedUpdate['change'] {
    if (haveSameFields(before, after, { updatedAt: null })) return before.updatedAt === after.updatedAt ? 'none' : 'updatedAt';
    const staysInPlay = isInPlay(before.status) && isInPlay(after.status);
    return staysInPlay && haveSameFields(before, after, LIVE_FIELDS) ? 'liveScore' : 'match';
}

function findEarlier(stored: FeedRecord[], call: MatchRecord[], leaguesWithRepeats: Set<string>): Map<MatchRecord, FeedRecord> {
    const candidates = groupBy(stored, feedKeyOf);
    for (const record of stored) if (record.providerId) addTo(candidates, record.providerId, record);

    const tests: ((record: FeedRecord, sent: MatchRecord) => boolean)[] = [
        (record, sent) => sent.providerId !== undefined && record.providerId === sent.providerId,
        isSameDay,
        (record, sent) => hasMoved(record, sent, { isContradicted: false, hasRepeats: leaguesWithRepeats.has(sent.leagueId) }),
    ];
    const earlier = new Map<MatchRecord, FeedRecord>();
    const taken = new Set<FeedRecord>();
    for (const isSameMatch of tests) {
        for (const sent of call.filter((each) => !earlier.has(each))) {
            const [closest] = [sent.providerId ?? '', feedKeyOf(sent)]
                .flatMap((key) => candidates.get(key) ?? [])
                .filter((record) => !taken.has(record) && isSameMatch(record, sent))
                .sort((one, other) => timeBetween(one, sent) - timeBetween(other, sent));
            if (!closest) continue;
            earlier.set(sent, closest);
            taken.add(closest);
        }
    }
    return earlier;
}

function reasonToIgnore(before: FeedRecord, sent: MatchRecord): string | undefined {
    if ((sent.updatedAt ?? Infinity) < (before.updatedAt ?? -Infinity)) {
        return `it is older than the stored update of ${new Date(before.updatedAt!).toISOString()}, and is not taken`;
    }
    const isTurnedBack = isResult(before) && !isResult(sent) && !(isCalledOff(sent) && isSameDay(before, sent));
    return isTurnedBack ? `the match is finished, so "${sent.status}" is not taken` : undefined;
}

/** A call need only send what has changed. */
function withGapsFilled(sent: MatchRecord, before: FeedRecord): MatchRecord {
    const match = {
        ...sent,
        stage: sent.stage ?? before.stage,
        group: sent.group ?? before.group,
        playOff: sent.playOff || before.playOff,
        referee: sent.referee ?? before.referee,
        providerId: sent.providerId ?? before.providerId,
        updatedAt: sent.updatedAt ?? before.updatedAt,
    };
    if (!sent.timeKnown && isSameDay(before, sent)) Object.assign(match, { kickoff: before.kickoff, timeKnown: before.timeKnown });
    if (!isResult(sent) && !isInPlay(sent.status)) return match;

    // A live score is no result, so only its half-time score outlasts the final whistle.
    if (isResult(before) === isResult(sent)) fillFigures(match, before);
    const withHalfTime = { ...match, homeGoalsHT: before.homeGoalsHT, awayGoalsHT: before.awayGoalsHT };
    return match.homeGoalsHT === null && !hasHalfTimeAboveScore(withHalfTime) ? withHalfTime : match;
}
