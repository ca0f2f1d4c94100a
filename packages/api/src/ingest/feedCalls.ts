import type { Queryable } from '../db/database';
import { distinct } from '../utils/collections';
import { checkBatch } from './checks';
import { foldRepeats } from './matches/repeats';
import type { Statement } from './matches/statement';
import type { Batch, MatchRecord } from './records';
import { inDerivingOrder, refreshRegion, type Write, type Writer } from './refreshRegion';
import { finishReport, reportMatches, startReport, type IngestReport } from './report';
import { readLeaguesWithRepeats } from './served/leagues.store';
import { readMatchStates, saveLiveScores, type FollowedMatch } from './served/matches.store';
import { markStale } from './served/regions.store';
import { loadFeedAtKickoffs, loadFeedOfLeagues, saveFeedRows, type FeedRow } from './sources/feed.store';
import { updateFeed, type FeedRecord, type FeedUpdate } from './sources/feedUpdates';
import { FEED_PATH, joinRegions, leagueRegions, splitByRegion } from './sources/source';
import { loadRegionsOfSource, saveRecords, saveStatistics, versionTable } from './sources/sources.store';
import { addedTo } from './sources/versions';

type Entry = FeedUpdate & Pick<FeedRow, 'region' | 'matchId'>;

/** A call that is stored, and whose regions have yet to be derived. */
interface SavedCall {
    batch: Batch;
    /** For the line of each repeat, the line that stands for it. */
    keptLines: Map<number, number>;
    entries: Entry[];
    regions: string[];
}

export interface FeedResult {
    report: IngestReport;
    /** By line. A match that is not served has none. */
    ids: Map<number, string>;
}

/** A call had to be taken whole, and one of its matches could not be. */
export class RefusedCall extends Error {}

export async function takeFeedCall(write: Write, batch: Batch, everyMatch: boolean): Promise<FeedResult> {
    const { call, result } = await write(async (writer) => {
        const call = await saveCall(writer, batch);
        const mayBeRefused = everyMatch && call.entries.filter(({ matchId }) => matchId).length < batch.matches.length;
        // Unless the call may have to be undone, each region gets a transaction of its own, which lets requests in between.
        if (call.regions.length > 1 && !mayBeRefused) return { call };

        const result = await deriveCall(call, (work) => work(writer));
        if (everyMatch) requireEveryMatch(batch, result);
        return { call, result };
    });
    return result ?? deriveCall(call, write);
}

function requireEveryMatch({ matches }: Batch, { ids, report }: FeedResult): void {
    const leftOut = matches.find(({ line }) => !ids.has(line));
    if (!leftOut) return;
    const reason = report.remarks.find(({ line, skipped }) => skipped && line === leftOut.line)?.reason;
    throw new RefusedCall(`Match ${leftOut.line}: ${reason}`);
}

/** A call that only brings the minutes and scores of matches in play leaves nothing to derive. */
async function saveCall({ database, now }: Writer, unchecked: Batch): Promise<SavedCall> {
    const { batch, keptLines } = foldRepeats(checkBatch(unchecked));
    await versionTable.upsert(database, [
        { path: FEED_PATH, kind: 'feed', storedAt: now, contentHash: null, reading: null, report: null },
    ]);

    const { updates, rows } = await findUpdates(database, batch.matches);
    const regionOf = leagueRegions(batch);
    const entries = updates.map((update) => ({
        ...update,
        region: regionOf(update.sent.leagueId),
        matchId: rows.get(update.after.key)?.matchId ?? null,
    }));
    await saveFeedRows(database, entries.filter(({ change }) => change !== 'none').map(rowOf));
    await saveLiveScores(
        database,
        entries.flatMap(({ change, matchId, after: { status, minute, homeGoals, awayGoals } }) =>
            change === 'liveScore' && matchId ? { id: matchId, status, minute, homeGoals, awayGoals } : []
        )
    );

    const changed = entries.filter(({ change }) => change === 'match');
    const changedRegions = distinct(changed.flatMap(({ after, region }) => [region, rows.get(after.key)?.region ?? region]));
    const regions = inDerivingOrder([...changedRegions, ...(await saveOtherRecords(database, batch, changedRegions))]);
    await markStale(database, regions);
    return { batch, keptLines, entries, regions };
}

/** Derives the call's regions, and tells what has become of each of its matches. */
async function deriveCall({ batch, keptLines, entries, regions }: SavedCall, write: Write): Promise<FeedResult> {
    const report = startReport(batch);
    const ids = new Map<number, string>();
    const doubts = new Map<number | undefined, string>();
    const lines = new Map(entries.map(({ sent, after }) => [after.key, sent.line]));
    const lineOf = ({ record }: Statement): number | undefined => lines.get((record as FeedRecord).key);

    for (const code of regions) {
        const region = await write((writer) => refreshRegion(writer, code));
        for (const { match, statements } of region.matches) {
            for (const line of statements.flatMap((statement) => lineOf(statement) ?? [])) ids.set(line, match.id);
        }
        for (const { withheld, message } of region.disputes)
            withheld.statements.forEach((each) => doubts.set(lineOf(each), message));
        reportMatches(region, (statement) => (lineOf(statement) ? { report, line: lineOf(statement)! } : undefined));
    }
    for (const { sent, region, matchId } of entries) {
        if (matchId === null || regions.includes(region)) continue;
        ids.set(sent.line, matchId);
        report.matches.unchanged++;
    }

    // Snapshots hold no live scores, so up to here such a match has counted as unchanged.
    const liveScores = entries.filter(({ change, sent }) => change === 'liveScore' && ids.has(sent.line)).length;
    report.matches.changed += liveScores;
    report.matches.unchanged -= liveScores;

    const states = await write(({ database }) => readMatchStates(database, [...ids.values()]));
    const served = new Map(states.map((state) => [state.id, state]));
    for (const entry of entries) {
        const { line } = entry.sent;
        const state = served.get(ids.get(line)!);
        const reason = state ? whyNotTaken(entry, state) : (doubts.get(line) ?? whyWithheld(entry));
        if (reason) report.remarks.push({ line, reason, skipped: !state });
    }
    for (const [line, kept] of keptLines) if (ids.has(kept)) ids.set(line, ids.get(kept)!);
    return { report: finishReport(report), ids };
}

function whyNotTaken({ sent, whyIgnored }: Entry, { status }: FollowedMatch): string | undefined {
    return (
        whyIgnored ??
        (status === sent.status ? undefined : `another source has the match as ${status}, so "${sent.status}" is not taken`)
    );
}

function whyWithheld({ sent: { home, away } }: Entry): string {
    return `the match is withheld until an alias list says which two teams "${home.name}" and "${away.name}" are`;
}

function rowOf({ after, region, matchId }: Entry): FeedRow {
    const { key, leagueId, kickoff, providerId = null } = after;
    return { key, region, leagueId, kickoff, providerId, matchId, record: after };
}

/** Most calls repeat the kick-offs of the call before, and need not read a whole season to find their matches. */
async function findUpdates(
    database: Queryable,
    call: MatchRecord[]
): Promise<{ updates: FeedUpdate[]; rows: Map<string, FeedRow> }> {
    const compareWith = (
        stored: FeedRow[],
        leaguesWithRepeats: Set<string>
    ): { updates: FeedUpdate[]; rows: Map<string, FeedRow> } => ({
        updates: updateFeed(
            stored.map(({ record }) => record),
            call,
            leaguesWithRepeats
        ),
        rows: new Map(stored.map((row) => [row.key, row])),
    });
    const quick = compareWith(await loadFeedAtKickoffs(database, call), new Set());
    if (quick.updates.every(({ before, sent }) => before?.kickoff === sent.kickoff)) return quick;
    return compareWith(await loadFeedOfLeagues(database, call), await readLeaguesWithRepeats(database));
}

/** Saves a call's tables, players and statistics, and the competitions of the regions to derive. Returns the regions concerned. */
async function saveOtherRecords(database: Queryable, batch: Batch, changedRegions: string[]): Promise<string[]> {
    const parts = [...splitByRegion({ ...batch, matches: [] })].filter(
        ([region, { standings, players }]) =>
            changedRegions.includes(region) || batch.matches.length === 0 || standings.length + players.length > 0
    );
    const stored = parts.length > 0 ? await loadRegionsOfSource(database, FEED_PATH) : [];
    for (const [region, part] of parts) {
        await saveRecords(database, FEED_PATH, region, addedTo(joinRegions(stored.filter((each) => each.region === region)), part));
    }
    return [...parts.map(([region]) => region), ...(await saveStatistics(database, FEED_PATH, batch.statistics))];
}
