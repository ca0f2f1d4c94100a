import { NO_FIGURES } from '@football-filter/shared';
import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import { bulkTable } from '../bulkTable';
import type { MatchRecord } from '../records';
import type { FeedRecord } from './feedUpdates';
import { NULLABLE_FIELDS } from './source';

/** The feed's matches are a row each, so that a call reads and writes only its own. */
export interface FeedRow {
    key: string;
    region: string;
    leagueId: string;
    kickoff: number;
    providerId: string | null;
    /** `null` while the match is withheld. */
    matchId: string | null;
    record: FeedRecord;
}

const feedTable = bulkTable<FeedRow>(
    'feed_matches',
    { key: 'text', region: 'text', leagueId: 'text', kickoff: 'float8', providerId: 'text', matchId: 'text', record: 'json' },
    ['key']
);

async function loadRows(database: Queryable, condition: string, values: unknown[]): Promise<FeedRow[]> {
    const rows = await feedTable.select(database, `${condition} ORDER BY kickoff, key`, values);
    return rows.map((row) => ({
        ...row,
        record: { ...NO_FIGURES, ...NULLABLE_FIELDS, ...row.record },
    }));
}

export function loadFeedOfRegion(database: Queryable, region: string): Promise<FeedRow[]> {
    return loadRows(database, 'region = $1', [region]);
}

export function loadWholeFeed(database: Queryable): Promise<FeedRow[]> {
    return loadRows(database, 'true', []);
}

/** The rows of the same leagues and kick-offs, which is all that a call about matches in play needs. */
export function loadFeedAtKickoffs(database: Queryable, matches: MatchRecord[]): Promise<FeedRow[]> {
    return loadRows(database, '(league_id, kickoff) IN (SELECT * FROM unnest($1::text[], $2::float8[]))', [
        matches.map(({ leagueId }) => leagueId),
        matches.map(({ kickoff }) => kickoff),
    ]);
}

/** Every row that could be an earlier state of one of these matches. */
export function loadFeedOfLeagues(database: Queryable, matches: MatchRecord[]): Promise<FeedRow[]> {
    return loadRows(database, '(league_id = ANY($1) OR provider_id = ANY($2))', [
        distinct(matches.map(({ leagueId }) => leagueId)),
        matches.flatMap(({ providerId }) => providerId ?? []),
    ]);
}

export function saveFeedRows(database: Queryable, rows: FeedRow[]): Promise<void> {
    const withoutNulls = (record: FeedRecord): FeedRecord =>
        Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null)) as FeedRecord;
    return feedTable.upsert(
        database,
        rows.map((row) => ({ ...row, record: withoutNulls(row.record) }))
    );
}
