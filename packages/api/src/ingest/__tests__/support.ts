import { createIngestService, readLeagueRecords, readLeagues, readMatchStates } from '..';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { batchOf, matchOn, storeBatch } from '../../__tests__/support/football';
import type { Database } from '../../db/database';
import type { Batch, MatchRecord, SourceKind } from '../records';

export const NOW = Date.parse('2026-07-01T12:00:00Z');

type Row = string | MatchRecord;

/** `2025-08-16 Home v Away 2-1 (1-0)`. Without a score it is a fixture. The season is the one that the date is in. */
export function match(text: string, more: Partial<MatchRecord> = {}): MatchRecord {
    const [, date, home, away, ...goals] = /^(\S+) (.+) v (.+?)(?: (\d+)-(\d+))?(?: \((\d+)-(\d+)\))?$/.exec(text)!;
    const [homeGoals, awayGoals, homeGoalsHT, awayGoalsHT] = goals.map((figure) => (figure ? Number(figure) : null));
    const year = parseInt(date) - Number(date.slice(5) < '07');
    return matchOn(date, 'Home v Away', {
        ...{ homeGoals, awayGoals, homeGoalsHT, awayGoalsHT },
        season: `${year}/${String(year + 1).slice(2)}`,
        home: { name: home },
        away: { name: away },
        status: homeGoals === null ? 'scheduled' : 'finished',
        ...more,
    });
}

export function batch(kind: SourceKind, rows: Row[], more: Partial<Batch> = {}): Batch {
    return batchOf(
        rows.map((row) => (typeof row === 'string' ? match(row) : row)),
        { kind, ...more }
    );
}

/** Each club is its name and then its aliases. */
export function aliasList(...clubs: string[][]): Batch {
    return batch('csv', [], {
        aliases: clubs.map(([name, ...aliases], index) => ({ line: index + 1, countryCode: 'GB-ENG', name, aliases })),
    });
}

/** A match as `match` reads it. */
export function lineOf(
    { kickoff, homeGoals, awayGoals, homeGoalsHT, awayGoalsHT }: Omit<MatchRecord, 'home' | 'away' | 'line' | 'minute' | 'group'>,
    home: string,
    away: string
): string {
    const score = homeGoals === null ? '' : ` ${homeGoals}-${awayGoals}`;
    const halfTime = homeGoalsHT === null ? '' : ` (${homeGoalsHT}-${awayGoalsHT})`;
    return `${new Date(kickoff).toISOString().slice(0, 10)} ${home} v ${away}${score}${halfTime}`;
}

/** Every league's records, with the teams' names beside their ids. */
export async function servedBy(database: Database) {
    const leagues = (await readLeagues(database)).sort((one, other) => one.league.id.localeCompare(other.league.id));
    const all = [];
    for (const { league } of leagues) {
        const records = (await readLeagueRecords(database, league.id, 0))!;
        const nameOf = (id: string) => records.teams.find((team) => team.id === id)!.name;
        const matches = records.matches.map((each) => ({
            ...each,
            leagueId: league.id,
            homeName: nameOf(each.home),
            awayName: nameOf(each.away),
        }));
        all.push({ ...records, league, matches, nameOf });
    }
    return all;
}

/** The ingest service on a real database that is emptied before each test. */
export function ingestOnTestDatabase() {
    const database = sharedTestDatabase();
    const ingest = createIngestService({ database, clock: () => NOW });
    const matches = async () => (await servedBy(database)).flatMap((league) => league.matches);

    return {
        database,
        ingest,
        matches,
        /** A new version of the one file of this kind. */
        store: (kind: SourceKind, rows: Row[], more?: Partial<Batch>) => storeBatch(ingest, batch(kind, rows, more), `/${kind}`),
        feed: (...rows: Row[]) => ingest.takeFeedCall(batch('feed', rows), { everyMatch: false }),
        forget: (path: string) => ingest.forget((each) => each === path),
        lines: async () => (await matches()).map((each) => lineOf(each, each.homeName, each.awayName)).sort(),
        ids: async () => (await matches()).map(({ id }) => id),
        states: (...ids: string[]) => readMatchStates(database, ids),
        revisions: async () =>
            Object.fromEntries((await readLeagues(database)).map(({ league, revision }) => [league.id, revision])),
    };
}
