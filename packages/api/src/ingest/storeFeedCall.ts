import { isInPlay } from '@football-filter/shared';
import type { Queryable } from '../db/database';
import { distinct } from '../utils/collections';
import { SELF_PLAY } from './checks';
import type { Statement } from './matches/statement';
import type { Batch, MatchRecord } from './records';
import { refreshRegions, type Writer } from './refreshRegions';
import { finishReport, reportMatches, startReport, type IngestReport } from './report';
import { readLeaguesWithRepeats } from './served/leagues.store';
import { readMatchStates, saveLiveScores } from './served/matches.store';
import { loadFeedAtKickoffs, loadFeedOfLeagues, saveFeedRows, type FeedRow } from './sources/feed.store';
import { changesRecord, needsDeriving, updateFeed, type FeedRecord, type FeedUpdate } from './sources/feedUpdates';
import { FEED_PATH, joinRegions, leagueRegions, splitByRegion } from './sources/source';
import { loadRegionsOfSource, saveRecords, saveStatistics, versionTable } from './sources/sources.store';
import { addedTo } from './sources/versions';

export interface FeedResult {
    report: IngestReport;
    /** By line. A match that is not served has none. */
    ids: Map<number, string>;
    /** Whether more changed than the minutes and scores of matches in play. */
    derived: boolean;
}

/** Stores a checked call. One that only brings the minutes and scores of matches in play derives nothing. */
export async function storeFeedCall(writer: Writer, batch: Batch): Promise<FeedResult> {
    const { database, now } = writer;
    await versionTable.upsert(database, [
        { path: FEED_PATH, kind: 'feed', storedAt: now, contentHash: null, reading: null, report: null },
    ]);

    const { updates, rows } = await findUpdates(database, batch.matches);
    const regionOf = leagueRegions(batch);
    const rowOf = ({ sent, after }: FeedUpdate): FeedRow => ({
        key: after.key,
        region: regionOf(sent.leagueId),
        leagueId: after.leagueId,
        kickoff: after.kickoff,
        providerId: after.providerId ?? null,
        matchId: rows.get(after.key)?.matchId ?? null,
        record: after,
    });
    await saveFeedRows(database, updates.filter((update) => changesRecord(update)).map(rowOf));

    // A match that is withheld goes the long way too, to be told why.
    const news = updates.filter((update) => needsDeriving(update) || !rowOf(update).matchId).map(rowOf);
    const regions = distinct([
        ...news.flatMap(({ key, region }) => [region, rows.get(key)?.region ?? region]),
        ...(await saveOtherRecords(
            database,
            batch,
            news.map(({ region }) => region)
        )),
    ]);

    const report = startReport(batch);
    const ids = new Map<number, string>();
    const lines = new Map(updates.map(({ sent, after }) => [after.key, sent.line]));
    const lineOf = ({ record }: Statement): number | undefined => lines.get((record as FeedRecord).key);
    const reasons = new Map<number | undefined, string>();
    for await (const region of refreshRegions(writer, regions)) {
        for (const { match, statements } of region.matches) {
            for (const line of statements.flatMap((statement) => lineOf(statement) ?? [])) ids.set(line, match.id);
        }
        for (const { withheld, message } of region.disputes)
            withheld.statements.forEach((statement) => reasons.set(lineOf(statement), message));
        reportMatches(region, (statement) => (lineOf(statement) ? { report, line: lineOf(statement)! } : undefined));
    }

    const underived = updates.filter((update) => !regions.includes(rowOf(update).region));
    for (const update of underived) ids.set(update.sent.line, rowOf(update).matchId!);
    const scores = updates.filter(
        (update) => isInPlay(update.after.status) && changesRecord(update, { updatedAt: null }) && !needsDeriving(update)
    );
    await saveLiveScores(
        database,
        scores.map(({ sent, after: { status, minute, homeGoals, awayGoals } }) => ({
            id: ids.get(sent.line)!,
            status,
            minute,
            homeGoals,
            awayGoals,
        }))
    );
    report.matches.changed += scores.length;
    report.matches.unchanged += underived.length - scores.length;

    const served = new Map((await readMatchStates(database, [...ids.values()])).map((state) => [state.id, state]));
    for (const { sent, refusal } of updates) {
        const state = served.get(ids.get(sent.line)!);
        const overruled =
            state &&
            state.status !== sent.status &&
            `another source has the match as ${state.status}, so "${sent.status}" is not taken`;
        const reason = state ? (refusal ?? overruled) : (reasons.get(sent.line) ?? SELF_PLAY);
        if (reason) report.remarks.push({ line: sent.line, reason, skipped: !state });
    }
    return { report: finishReport(report), ids, derived: regions.length > 0 };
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
async function saveOtherRecords(database: Queryable, batch: Batch, regionsWithNews: string[]): Promise<string[]> {
    const parts = [...splitByRegion({ ...batch, matches: [] })].filter(
        ([region, { standings, players }]) =>
            regionsWithNews.includes(region) || batch.matches.length === 0 || standings.length + players.length > 0
    );
    const stored = parts.length > 0 ? await loadRegionsOfSource(database, FEED_PATH) : [];
    for (const [region, part] of parts) {
        await saveRecords(database, FEED_PATH, region, addedTo(joinRegions(stored.filter((each) => each.region === region)), part));
    }
    return [...parts.map(([region]) => region), ...(await saveStatistics(database, FEED_PATH, batch.statistics))];
}
