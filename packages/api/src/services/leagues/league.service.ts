import type { Clock, LeagueList, Snapshot } from '@football-filter/shared';
import { CATALOGUE, findLeague } from '../../catalogue';
import type { Database } from '../../db/database';
import { coalesce } from '../../utils/coalesce';
import { buildSnapshot } from './buildSnapshot';
import { unzipEdition, type Edition } from './editions';
import { createEditionShelf } from './editionShelf';
import { readLeagueRecords } from './leagueRecords';
import { rewind } from './rewind';

export interface LeagueService {
    /** The leagues that have data, in catalogue order. */
    list(): Promise<LeagueList>;
    edition(leagueId: string): Promise<Edition | undefined>;
    /** Every league's snapshot, as a phone would download it. */
    snapshots(): Promise<Snapshot[]>;
    /** The same as things stood at a time, with the matches from then on not yet played. */
    snapshotsAt(time: number): Promise<Snapshot[]>;
}

export function createLeagueService({
    database,
    clock,
    sample,
}: {
    database: Database;
    clock: Clock;
    sample: boolean;
}): LeagueService {
    const editionsOf = createEditionShelf(database, () => ({ now: clock(), sample }));

    return {
        list: coalesce(async () => {
            const editions = new Map((await editionsOf(CATALOGUE)).map((edition) => [edition.leagueId, edition]));
            const leagues = CATALOGUE.flatMap(({ id, name, countryCode }) => {
                const edition = editions.get(id);
                return edition ? { id, name, countryCode, season: edition.season, version: edition.version } : [];
            });
            return { sample, leagues };
        }),

        async edition(leagueId) {
            const league = findLeague(leagueId);
            return league && (await editionsOf([league]))[0];
        },

        async snapshots() {
            const editions = await editionsOf(CATALOGUE);
            return Promise.all(editions.map(async (edition) => JSON.parse((await unzipEdition(edition)).toString())));
        },

        async snapshotsAt(time) {
            const snapshots: Snapshot[] = [];
            for (const league of CATALOGUE) {
                const records = await readLeagueRecords(database, league.id, time);
                if (records) snapshots.push(buildSnapshot(league, rewind(records, time), time, sample).snapshot);
            }
            return snapshots;
        },
    };
}
