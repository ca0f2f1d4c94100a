import { MATCH_FIGURES } from '@football-filter/shared';
import { groupBy } from '../../utils/collections';
import { haveSameScore } from '../matches/figures';
import { dayOf, isCalledOff, isResult, isSameDay, lastResultOf, periodOf, periodsAround } from '../matches/match';
import { coverageOf, hasMoved, showsRepeats } from '../matches/moves';
import type { MatchRecord } from '../records';
import { pairingKey, teamKey } from './names';

/** How a new version of a file stands to the old one, in one league. */
interface Comparison {
    older: MatchRecord[];
    newer: MatchRecord[];
    /** For each old record that the new version repeats, the record that does. */
    repeats: Map<MatchRecord, MatchRecord>;
    /** The new records that repeat none. */
    additions: MatchRecord[];
}

export interface VersionChange {
    /** The old records that still hold. */
    kept: MatchRecord[];
    /** The new records that are only an earlier state of one that is kept. */
    outdated: Set<MatchRecord>;
    /** How many old records are gone without a new one of the same teams and day. */
    withdrawn: number;
}

/**
 * What a new version leaves of the old one's matches. Where it repeats `leastShare` of what the old one said of the days it
 * covers, it replaces that. So a correction takes effect, while a rolling window, another season under the same name, an older
 * copy and a half-downloaded file lose nothing.
 */
export function compareVersions(older: MatchRecord[], newer: MatchRecord[], leastShare: number): VersionChange {
    const findRepeat = repeatFinder(newer);
    const newerByLeague = groupBy(newer, ({ leagueId }) => leagueId);
    const change: VersionChange = { kept: [], outdated: new Set(), withdrawn: 0 };

    for (const [leagueId, ofLeague] of groupBy(older, (record) => record.leagueId)) {
        const repeats = new Map(ofLeague.flatMap((record) => findRepeat(record).map((repeat) => [record, repeat] as const)));
        // The league itself may be what was corrected.
        const successor = newerByLeague.has(leagueId) ? leagueId : [...repeats.values()][0]?.leagueId;
        const listed = newerByLeague.get(successor) ?? [];
        const repeating = new Set(repeats.values());
        const additions = listed.filter((record) => !repeating.has(record));
        compareLeague({ older: ofLeague, newer: listed, repeats, additions }, leastShare, change);
    }
    return change;
}

function repeatFinder(newer: MatchRecord[]): (record: MatchRecord) => MatchRecord[] {
    const byId = groupBy(newer, ({ providerId }) => providerId);
    const byPairing = groupBy(newer, (record) => `${pairingKey(record)} ${periodOf(record)}`);
    const onSameDay = (record: MatchRecord): MatchRecord[] =>
        periodsAround(record)
            .flatMap((period) => byPairing.get(`${pairingKey(record)} ${period}`) ?? [])
            .filter((other) => isSameDay(record, other));
    return (record) => {
        const meetings = (record.providerId && byId.get(record.providerId)) ?? onSameDay(record);
        return meetings.length > 1 ? [meetings.find(({ leagueId }) => leagueId === record.leagueId) ?? meetings[0]] : meetings;
    };
}

function compareLeague(comparison: Comparison, leastShare: number, change: VersionChange): void {
    const { older, repeats } = comparison;
    const replaced = replacedRecords(comparison, leastShare);
    const unlisted = older.filter((record) => !repeats.has(record) && !replaced.has(record));
    const successors = new Map([...findSuccessors(unlisted, comparison), ...repeats]);
    const isEarlierState = earlierStateTest(comparison);

    for (const record of older) {
        const successor = successors.get(record);
        if (successor ? isEarlierState(successor, record) : !replaced.has(record)) {
            change.kept.push(record);
            if (successor) change.outdated.add(successor);
        } else if (!repeats.has(record)) change.withdrawn++;
    }
}

/** The old records of the days that the new version covers, and that it no longer lists. */
function replacedRecords({ older, newer, repeats }: Comparison, leastShare: number): Set<MatchRecord> {
    const days = newer.map(dayOf).sort((one, other) => one - other);
    const lastResultDay = dayOf({ kickoff: lastResultOf(newer) });
    const daysToEdge = (record: MatchRecord): number =>
        Math.min(dayOf(record) - days[0], (isResult(record) ? lastResultDay : days.at(-1)!) - dayOf(record));

    const covered = older.filter((record) => daysToEdge(record) >= 0);
    const missing = covered.filter((record) => !repeats.has(record));
    if (covered.length - missing.length < leastShare * covered.length) return new Set();

    // Rows are missing from an end of the file, as far as the edge of its days: it was cut off there, perhaps in mid-day.
    const isRepeated = (record: MatchRecord): boolean => repeats.has(record);
    const ends = [older.slice(0, older.findIndex(isRepeated)), older.slice(older.findLastIndex(isRepeated) + 1)];
    const cutOff = new Set(ends.filter((rows) => rows.some((record) => daysToEdge(record) <= 0)).flat());
    return new Set(missing.filter((record) => !cutOff.has(record)));
}

/** The new records that give an unlisted match again, with another date, opponent or spelling. */
function findSuccessors(unlisted: MatchRecord[], { older, newer, repeats, additions }: Comparison): Map<MatchRecord, MatchRecord> {
    const successors = new Map<MatchRecord, MatchRecord>();
    if (unlisted.length === 0 || additions.length === 0) return successors;

    const byPairing = groupBy(additions, pairingKey);
    const byTeam = groupBy(additions.flatMap(sidesOf), ({ team }) => team);
    const [covers, hasRepeats] = [coverageOf(newer), [older, newer].some((version) => showsRepeats(version, pairingKey))];
    const meetingsOf = (record: MatchRecord): MatchRecord[] => byPairing.get(pairingKey(record)) ?? [];
    const redated = (result: MatchRecord): MatchRecord | undefined =>
        meetingsOf(result).find((other) => isResult(other) && haveSameScore(result, other));

    // The same score on a later date may be a new meeting, unless nothing else has left the file.
    const areAllRedated = unlisted.filter(isResult).every(redated);
    const lastResult = lastResultOf(older);
    const correctionOf = (result: MatchRecord): MatchRecord | undefined => {
        const other = redated(result);
        return other && (areAllRedated || (repeats.size > 0 && other.kickoff <= lastResult)) ? other : undefined;
    };
    const isMove = (record: MatchRecord, other: MatchRecord): boolean =>
        (!isResult(record) || (!isResult(other) && other.kickoff < record.kickoff)) &&
        hasMoved(record, other, { hasRepeats, isContradicted: covers(record) });

    for (const record of unlisted) {
        const ofItsTeams = sidesOf(record).flatMap(({ team }) => byTeam.get(team) ?? []);
        const successor =
            ofItsTeams.find(({ match }) => dayOf(match) === dayOf(record))?.match ??
            (isResult(record) ? correctionOf(record) : undefined) ??
            meetingsOf(record).find((other) => isMove(record, other));
        if (successor) successors.set(record, successor);
    }
    return successors;
}

function sidesOf(match: MatchRecord): { team: string; match: MatchRecord }[] {
    return [match.home, match.away].map((team) => ({ team: teamKey(team), match }));
}

/** Gives the test of whether a new record only knows less of a match than the old one did. */
function earlierStateTest({
    older,
    newer,
    repeats,
    additions,
}: Comparison): (successor: MatchRecord, record: MatchRecord) => boolean {
    const lastResultDay = dayOf({ kickoff: lastResultOf(newer) });
    const bringsResults =
        additions.some(isResult) || [...repeats].some(([record, repeat]) => isResult(repeat) && !isResult(record));
    const isCutOff = !repeats.has(older.at(-1)!);

    return (successor, record) => {
        if (!isResult(record)) return false;
        // A download can stop in the middle of a row.
        if (isResult(successor))
            return isCutOff && repeats.get(record) === newer.at(-1) && countFigures(successor) < countFigures(record);
        if (!repeats.has(record)) return true;
        // A fixture takes a result back only within the days of the version's own results.
        return !isCalledOff(successor) && (dayOf(record) > lastResultDay || (dayOf(record) === lastResultDay && !bringsResults));
    };
}

function countFigures(match: MatchRecord): number {
    return MATCH_FIGURES.filter((figure) => match[figure] !== null).length;
}
