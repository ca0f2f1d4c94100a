import { createIngestService } from '..';
import { sharedTestDatabase } from '../../__tests__/support/database';
import { batchOf, matchOn } from '../../__tests__/support/football';
import { matchTable } from '../matches/matches.store';
import type { Batch, MatchRecord } from '../records';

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

export function batch(source: string, matches: (string | MatchRecord)[], more: Partial<Batch> = {}): Batch {
    const records = matches.map((each) => (typeof each === 'string' ? match(each) : each));
    return batchOf(records, { source, ...more });
}

/** Each club is its name and then its aliases. */
export function aliasList(...clubs: string[][]): Batch {
    return batch('list', [], {
        aliases: clubs.map(([name, ...aliases], line) => ({ line, countryCode: 'GB-ENG', name, aliases })),
    });
}

/** The ingest service on a real database that is emptied before each test. */
export function ingestOnTestDatabase() {
    const database = sharedTestDatabase();
    const ingest = createIngestService({ database, clock: () => 0 });
    const matches = () => matchTable.select(database, 'true ORDER BY kickoff, id', []);
    const teams = () => database.query<{ id: string; name: string }>('SELECT id, name FROM teams');

    return {
        database,
        ingest,
        matches,
        store: (...parts: Parameters<typeof batch>) => ingest.store(batch(...parts)),
        teamNames: async () => (await teams()).map(({ name }) => name).sort(),
        revisions: () => database.query('SELECT * FROM league_revisions ORDER BY league_id'),

        /** The stored matches, written as `match` reads them. */
        async lines(): Promise<string[]> {
            const names = new Map((await teams()).map(({ id, name }) => [id, name]));
            const lines = (await matches()).map((each) => {
                const score = each.homeGoals === null ? '' : ` ${each.homeGoals}-${each.awayGoals}`;
                const halfTime = each.homeGoalsHT === null ? '' : ` (${each.homeGoalsHT}-${each.awayGoalsHT})`;
                const date = new Date(each.kickoff).toISOString().slice(0, 10);
                return `${date} ${names.get(each.homeTeamId)} v ${names.get(each.awayTeamId)}${score}${halfTime}`;
            });
            return lines.sort();
        },
    };
}
