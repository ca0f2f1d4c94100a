import {
    FIGURES,
    historyCutoff,
    MATCH_STATUSES,
    MINUTE,
    type FigureName,
    type ListedLeague,
    type Snapshot,
} from '@football-filter/shared';
import { countrySearchNamesOf, rankOf, searchNamesOf, type CatalogueLeague } from '../catalogue';
import { distinct } from '../utils/collections';

/** What the list of leagues says of a snapshot. Times are in milliseconds since 1970. */
export interface Listing {
    season: string;
    latestResult: number | null;
    /** The kick-offs of the matches not yet played, in order. */
    fixtures: number[];
    figures: FigureName[];
}

export function listingOf({ league, matches }: Snapshot, now: number): Listing {
    const kickoffOf = (match: number): number => matches.kickoff[match] * MINUTE;
    const withStatus = (status: string): number[] =>
        [...matches.id.keys()].filter((match) => MATCH_STATUSES[matches.status[match]] === status);
    const results = withStatus('finished');
    const cutoff = historyCutoff(now);
    const history = results.filter((match) => matches.inSeason[match] || kickoffOf(match) >= cutoff);
    const figures = FIGURES.filter(
        ({ home, ending }) => !ending && history.some((match) => (matches[home]?.[match] ?? null) !== null)
    );
    return {
        season: league.season,
        latestResult: results.length > 0 ? kickoffOf(results.at(-1)!) : null,
        fixtures: distinct(withStatus('scheduled').map(kickoffOf)).filter((kickoff) => kickoff >= cutoff),
        figures: figures.map(({ name }) => name),
    };
}

export function listedLeague(league: CatalogueLeague, version: string, listing: Listing, now: number): ListedLeague {
    const { id, name, countryCode, kind } = league;
    const { season, latestResult, fixtures, figures } = listing;
    const searchNames = distinct([...searchNamesOf(league), ...countrySearchNamesOf(countryCode)]);
    const nextFixture = fixtures.find((kickoff) => kickoff > now) ?? null;
    return { id, name, countryCode, season, version, kind, rank: rankOf(league), searchNames, latestResult, nextFixture, figures };
}
