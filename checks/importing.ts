import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import type { Database } from '../packages/api/src/db/database';
import { openDatabase } from '../packages/api/src/db/open';
import type { ReadOptions } from '../packages/api/src/importers';
import { describeOutcome } from '../packages/api/src/importers/files/describeImport';
import { createImportService, type FileOutcome } from '../packages/api/src/importers/files/importFiles';
import { createIngestService, readLeagueRecords, readLeagues } from '../packages/api/src/ingest';
import type { LeagueMatch, LeagueTeam } from '../packages/api/src/ingest/served/leagueRecords';
import { dataFile, scratchFolder } from './support';

export type ServedMatch = LeagueMatch & { leagueId: string; homeTeam: LeagueTeam; awayTeam: LeagueTeam };

interface Importing {
    matches(): Promise<ServedMatch[]>;
    /** One import of these files and folders, which must refuse none. */
    take(names: string[], options?: ReadOptions): Promise<Exclude<FileOutcome, { state: 'refused' }>[]>;
}

export async function servedMatches(database: Database): Promise<ServedMatch[]> {
    const leagues = (await readLeagues(database)).map(async ({ league }) => {
        const { matches, teams } = (await readLeagueRecords(database, league.id, Date.UTC(1800, 0)))!;
        const byId = new Map(teams.map((team) => [team.id, team]));
        return matches.map((match) => ({
            ...match,
            leagueId: league.id,
            homeTeam: byId.get(match.home)!,
            awayTeam: byId.get(match.away)!,
        }));
    });
    return (await Promise.all(leagues)).flat();
}

/** The import service on an empty database, open for the enclosing `describe` block. */
export function importing(): Importing {
    let database: Database;
    before(async () => {
        database = await openDatabase(scratchFolder());
    });
    after(() => database.close());

    return {
        matches: () => servedMatches(database),
        async take(names, options) {
            const imports = createImportService(createIngestService({ database, clock: Date.now }), Date.now);
            const outcomes = await imports.importPaths(names.map(dataFile), options);
            assert(outcomes.length > 0);
            return outcomes.map((outcome) => (outcome.state === 'refused' ? assert.fail(describeOutcome(outcome)[0]) : outcome));
        },
    };
}
