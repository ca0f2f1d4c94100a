import type { Queryable } from '../../db/database';
import { groupBy } from '../../utils/collections';
import { contentId } from '../ids';
import type { LineRemark } from '../records';
import { dayOf, pairingKey, type Match, type MatchChange, type ReportedMatch } from './match';
import { loadHabits, loadMeetings, matchTable } from './matches.store';
import { looksDifferent, mergeMatch } from './merging';
import { coverageOf, pairByDay, pairMoved } from './pairing';
import { groupRepeats, mostAdvanced } from './repeats';

interface StoredMatches {
    changes: MatchChange[];
    unchanged: number;
    remarks: LineRemark[];
}

/** Stores the reports, each as a new match or as news of a stored one, and gives each report the id of its match. */
export async function storeMatches(database: Queryable, reports: ReportedMatch[]): Promise<StoredMatches> {
    const result: StoredMatches = { changes: [], unchanged: 0, remarks: [] };
    if (reports.length === 0) return result;

    const sets = groupRepeats(reports).map((repeats) => ({ repeats, report: mostAdvanced(repeats) }));
    const meetings = await loadMeetings(database, reports);
    const counterparts = await findCounterparts(
        database,
        sets.map(({ report }) => report),
        meetings
    );
    const takenIds = new Set(meetings.map(({ id }) => id));
    const added: Match[] = [];
    const updated: Match[] = [];

    for (const { repeats, report } of sets) {
        const before = counterparts.get(report);
        report.id = before?.id ?? freshId(report, takenIds);
        for (const repeat of repeats.filter((each) => each !== report)) {
            repeat.id = report.id;
            result.remarks.push({ line: repeat.line, reason: describeRepeat(repeat, report), skipped: true });
        }
        if (!before) {
            added.push(report);
            result.changes.push({ before: null, after: report });
            continue;
        }

        const { match: after, conflicts } = mergeMatch(before, report);
        result.remarks.push(...conflicts.map((reason) => ({ line: report.line, reason, skipped: false })));
        if (looksDifferent(before, after)) result.changes.push({ before, after });
        else result.unchanged++;
        if (looksDifferent(before, after) || before.source !== after.source || before.credits !== after.credits)
            updated.push(after);
    }

    await matchTable.insert(database, added);
    await matchTable.upsert(database, updated);
    return result;
}

async function findCounterparts(database: Queryable, reports: ReportedMatch[], meetings: Match[]): Promise<Map<Match, Match>> {
    const counterparts = new Map<Match, Match>();
    if (meetings.length === 0) return counterparts;

    const storedByPairing = groupBy(meetings, pairingKey);
    const leftOver = [...groupBy(reports, pairingKey)].flatMap(([key, given]) => {
        const stored = storedByPairing.get(key) ?? [];
        const pairs = pairByDay(given, stored);
        pairs.forEach((match, report) => counterparts.set(report, match));
        const paired = new Set(pairs.values());
        const unpaired = given.filter((report) => !pairs.has(report));
        const seasons = new Set(unpaired.map(({ season }) => season));
        const unlisted = stored.filter((match) => !paired.has(match) && seasons.has(match.season));
        return unlisted.length > 0 ? [{ unpaired, unlisted }] : [];
    });

    const leftOverByLeague = groupBy(leftOver, ({ unlisted }) => unlisted[0].leagueId);
    const reportsByLeague = groupBy(reports, ({ leagueId }) => leagueId);
    for (const { leagueId, hasRepeats, resultDays } of await loadHabits(database, [...leftOverByLeague.keys()])) {
        const batchCovers = coverageOf(reportsByLeague.get(leagueId)!.map(dayOf));
        const circumstances = { hasRepeats, batchCovers, resultsCover: coverageOf(resultDays) };
        for (const { unpaired, unlisted } of leftOverByLeague.get(leagueId)!) {
            pairMoved(unpaired, unlisted, circumstances).forEach((match, report) => counterparts.set(report, match));
        }
    }
    return counterparts;
}

/** From the teams and the date first given. A match that has since moved off that date still holds the plain id. */
function freshId(match: Match, takenIds: Set<string>): string {
    for (let attempt = 0; ; attempt++) {
        const id = contentId(match.leagueId, match.homeSpellingId, match.awaySpellingId, dayOf(match), attempt);
        if (!takenIds.has(id)) return id;
    }
}

function describeRepeat(repeat: ReportedMatch, kept: ReportedMatch): string {
    const disagrees = repeat.status === 'finished' && (repeat.homeGoals !== kept.homeGoals || repeat.awayGoals !== kept.awayGoals);
    return `repeats the match on line ${kept.line}${disagrees ? ', with another score' : ''}`;
}
