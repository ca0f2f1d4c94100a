import { hash } from 'node:crypto';
import type { CatalogueLeague } from '../../catalogue';
import type { Queryable } from '../../db/database';
import { distinct, groupBy } from '../../utils/collections';
import { bulkTable } from '../bulkTable';
import { fromColumns, toColumns } from '../columns';
import { showsRepeats } from '../matches/moves';
import type { LeagueSeason } from '../seasons/deriveSeasons';
import type { LeagueMatch, LeagueRecords, RevisedLeague } from './leagueRecords';

interface LeagueRow {
    id: string;
    region: string;
    revision: number;
    /** `null` once it has no matches left. */
    league: CatalogueLeague | null;
    hasRepeats: boolean;
}

interface SavedLeagues {
    newLeagueIds: string[];
    /** The matches of the seasons that changed, as they were and as they are. */
    before: LeagueMatch[];
    after: LeagueMatch[];
}

const leagueTable = bulkTable<LeagueRow>(
    'leagues',
    { id: 'text', region: 'text', revision: 'integer', league: 'json', hasRepeats: 'boolean' },
    ['id']
);

/** The leagues that have matches, in no particular order. */
export async function readLeagues(database: Queryable): Promise<RevisedLeague[]> {
    const rows = await leagueTable.select(database, 'league IS NOT NULL', []);
    return rows.map(({ league, revision }) => ({ league: league!, revision }));
}

/** Goes up with every change to any league. */
export async function readRevisionTotal(database: Queryable): Promise<number> {
    const [{ total }] = await database.query<{ total: number }>('SELECT coalesce(sum(revision), 0) AS total FROM leagues');
    return total;
}

export async function readLeaguesWithRepeats(database: Queryable): Promise<Set<string>> {
    const rows = await database.query<{ id: string }>('SELECT id FROM leagues WHERE has_repeats');
    return new Set(rows.map(({ id }) => id));
}

/** One consistent read of whole seasons: the last that began by `since`, if any did, and all that reach beyond that time. */
export async function readLeagueRecords(database: Queryable, leagueId: string, since: number): Promise<LeagueRecords | undefined> {
    const rows = await database.query<{ revision: number; records: string }>(
        `SELECT revision, records FROM seasons JOIN leagues ON leagues.id = league_id
         WHERE league_id = $1 AND (last_kickoff >= $2 OR first_kickoff = (
             SELECT max(first_kickoff) FROM seasons WHERE league_id = $1 AND first_kickoff <= $2))
         ORDER BY first_kickoff, season COLLATE "C"`,
        [leagueId, since]
    );
    if (rows.length === 0) return undefined;

    const seasons = rows.map(({ records }) => parseSeason(records));
    return {
        revision: rows[0].revision,
        teams: [...new Map(seasons.flatMap(({ teams }) => teams).map((team) => [team.id, team])).values()],
        matches: seasons.flatMap(({ matches }) => matches),
        players: seasons.flatMap(({ players }) => players),
        deductions: seasons.flatMap(({ deductions }) => deductions),
        publishedTables: seasons.flatMap(({ publishedTables }) => publishedTables),
    };
}

/** Makes these a region's seasons. Writes only those that differ, and raises the revisions of only their leagues. */
export async function saveLeagues(
    database: Queryable,
    region: string,
    leagues: Map<string, CatalogueLeague>,
    seasons: LeagueSeason[]
): Promise<SavedLeagues> {
    const encoded = seasons.map((season) => {
        const records = JSON.stringify({ ...season, matches: toColumns(season.matches) });
        return { ...season, records, digest: hash('sha1', records, 'base64url') };
    });
    const dropped = await database.query<{ leagueId: string; records: string }>(
        'DELETE FROM seasons WHERE region = $1 AND digest <> ALL($2) RETURNING league_id AS "leagueId", records',
        [region, encoded.map(({ digest }) => digest)]
    );
    const stored = await database.query<{ digest: string }>('SELECT digest FROM seasons WHERE region = $1', [region]);
    const digests = new Set(stored.map(({ digest }) => digest));
    const written = encoded.filter(({ digest }) => !digests.has(digest));
    for (const { leagueId, season, matches, digest, records } of written) {
        const values = [leagueId, season, region, matches[0].kickoff, matches.at(-1)!.kickoff, digest, records];
        await database.query('INSERT INTO seasons VALUES ($1, $2, $3, $4, $5, $6, $7)', values);
    }

    const before = new Map((await leagueTable.select(database, 'region = $1', [region])).map((row) => [row.id, row]));
    const seasonsOf = groupBy(seasons, ({ leagueId }) => leagueId);
    const redescribed = [...seasonsOf.keys()].filter(
        (id) => JSON.stringify(before.get(id)?.league) !== JSON.stringify(leagues.get(id))
    );
    const changedIds = distinct([...[...dropped, ...written].map(({ leagueId }) => leagueId), ...redescribed]);
    await leagueTable.upsert(
        database,
        changedIds.map((id) => ({
            id,
            region,
            revision: (before.get(id)?.revision ?? 0) + 1,
            league: seasonsOf.has(id) ? leagues.get(id)! : null,
            hasRepeats: showsRepeats(seasonsOf.get(id)?.flatMap(({ matches }) => matches) ?? [], ({ home, away }) => home + away),
        }))
    );
    return {
        newLeagueIds: [...seasonsOf.keys()].filter((id) => !before.get(id)?.league),
        before: dropped.flatMap(({ records }) => parseSeason(records).matches),
        after: written.flatMap(({ matches }) => matches),
    };
}

function parseSeason(text: string): LeagueSeason {
    const season = JSON.parse(text);
    return { ...season, matches: fromColumns<LeagueMatch>(season.matches, { stage: null, group: null, referee: null }) };
}
