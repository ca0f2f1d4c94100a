import { compareText } from '@football-filter/shared';
import { CATALOGUE, rankOf } from '../catalogue';
import type { Database } from '../db/database';
import { readLeagueRecords, readLeagues, readRevisionTotal } from '../ingest';
import { coalesce } from '../utils/coalesce';
import type { LeagueSource, RevisedLeague } from './leagueSource';

const COUNTRIES = [...new Set(CATALOGUE.map(({ countryCode }) => countryCode))];
const COUNTRY_PLACES = new Map(COUNTRIES.map((countryCode, place) => [countryCode, place]));

/** Countries as in the catalogue, and each one's leagues by rank. */
function inListOrder(leagues: RevisedLeague[]): Map<string, RevisedLeague> {
    const placed = leagues.map((revised) => {
        const { id, countryCode } = revised.league;
        return {
            id,
            revised,
            countryCode,
            place: COUNTRY_PLACES.get(countryCode) ?? COUNTRIES.length,
            rank: rankOf(revised.league),
        };
    });
    placed.sort(
        (a, b) => a.place - b.place || compareText(a.countryCode, b.countryCode) || a.rank - b.rank || compareText(a.id, b.id)
    );
    return new Map(placed.map(({ id, revised }) => [id, revised]));
}

/** The leagues that have been imported. Every request asks for them, so they are read again only after a revision has changed. */
export function databaseSource(database: Database): LeagueSource {
    let known = { total: NaN, leagues: new Map<string, RevisedLeague>() };
    let writesSeen: number | undefined;

    const reload = coalesce(async () => {
        const writes = database.writeCount?.();
        const total = await readRevisionTotal(database);
        if (total !== known.total) known = { total, leagues: inListOrder(await readLeagues(database)) };
        writesSeen = writes;
        return known.leagues;
    });

    return {
        sample: false,
        leagues: async () => (writesSeen !== undefined && writesSeen === database.writeCount?.() ? known.leagues : reload()),
        records: (leagueId, since) => readLeagueRecords(database, leagueId, since),
    };
}
