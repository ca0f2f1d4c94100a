import { DAY, historyCutoff, MAX_DAYS_AHEAD } from '@football-filter/shared';
import type { CatalogueLeague } from '../catalogue';
import { newBatch, type Batch, type MatchRecord } from '../ingest/records';
import { cupFixtures } from './knockout';
import { traitsOf } from './leagueTraits';
import { play } from './play';
import { playersOf } from './players';
import { UPDATE_DELAY, progressAt, recordOf } from './progress';
import { leagueFixtures } from './roundRobin';
import { seasonAt, seasonsDuring, type Fixture, type Period } from './seasons';

const SOURCE = 'sample';
const MINOR_ARCHIVE = 40 * 7 * DAY;

export const startOfDay = (time: number): number => time - (time % DAY);

/** Fixtures are announced a day at a time, far enough ahead for a phone that synced yesterday. */
const horizonAt = (time: number): number => startOfDay(time) + (MAX_DAYS_AHEAD + 2) * DAY;

/** Major competitions go back to the cut-off. The others have their whole season, and at least some months. */
function archiveStart(league: CatalogueLeague, now: number): number {
    if (traitsOf(league).major) return historyCutoff(now);
    return Math.min((seasonAt(league, now).firstDay - 1) * DAY, startOfDay(now) - MINOR_ARCHIVE);
}

function fixturesDuring(league: CatalogueLeague, period: Period): Fixture[] {
    return seasonsDuring(league, period)
        .flatMap((season) => (league.kind === 'cup' ? cupFixtures(season) : leagueFixtures(season, period)))
        .filter(({ kickoff }) => kickoff >= period.from && kickoff < period.to);
}

function matchesOf(league: CatalogueLeague, now: number, since: number | undefined): MatchRecord[] {
    const from = since === undefined ? archiveStart(league, now) : Math.max(since - UPDATE_DELAY, historyCutoff(now));
    return fixturesDuring(league, { from, to: horizonAt(now) }).flatMap((fixture) => {
        const story = play(fixture);
        const progress = progressAt(fixture, story, now);
        const before = since !== undefined && fixture.kickoff < horizonAt(since) ? progressAt(fixture, story, since) : null;
        return before?.status === progress.status && before.minute === progress.minute ? [] : [recordOf(fixture, story, progress)];
    });
}

function numbered<Item extends { line: number }>(records: Item[]): Item[] {
    records.forEach((record, position) => (record.line = position + 1));
    return records;
}

/**
 * The leagues' matches as they stand at `now`; or, given `since`, only those that have appeared or moved on since then.
 * A match depends on its league and date alone, so a later time adds to an earlier one and never contradicts it.
 */
export function sampleMatches(leagues: readonly CatalogueLeague[], now: number, since?: number): Batch {
    return newBatch(SOURCE, { matches: numbered(leagues.flatMap((league) => matchesOf(league, now, since))) });
}

/** The players' figures as they stood when the day began. */
export function samplePlayers(leagues: readonly CatalogueLeague[], now: number): Batch {
    return newBatch(SOURCE, { players: numbered(leagues.flatMap((league) => playersOf(league, startOfDay(now)))) });
}
