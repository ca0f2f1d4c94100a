import type { CatalogueLeague } from '../catalogue';
import type { MatchRecord } from '../ingest/records';
import { groupBy } from '../utils/collections';
import { type Season, seasonLabel, seasonsByDate } from './fields/seasons';
import { checkLimit } from './limits';

type MatchLine = Omit<MatchRecord, 'leagueId' | 'season'>;

/** Gathers a file's matches, then settles what only the whole file can tell: the seasons it does not write. */
export class MatchList {
    private readonly entries: { league: CatalogueLeague; season: Season | undefined; match: MatchLine }[] = [];

    add(league: CatalogueLeague, season: Season | undefined, match: MatchLine): void {
        checkLimit('records', this.entries.push({ league, season, match }));
    }

    records(): MatchRecord[] {
        const records = [...groupBy(this.entries, ({ league }) => league)].flatMap(([league, entries]) => {
            const kickoffs = entries.map(({ match }) => match.kickoff);
            const seasonOn = seasonsByDate(league, kickoffs);
            return entries.map(({ match, season }) =>
                Object.assign(match, { leagueId: league.id, season: season ? seasonLabel(season) : seasonOn(match.kickoff) })
            );
        });
        return records.sort((a, b) => a.line - b.line);
    }
}
