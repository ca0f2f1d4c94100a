import type { CatalogueLeague } from '../catalogue';
import type { MatchRecord } from '../services/ingest/records';
import { type Season, seasonLabel, seasonsByDate } from './fields/seasons';

type MatchLine = Omit<MatchRecord, 'leagueId' | 'season'>;

/** Gathers a file's matches, then settles what only the whole file can tell: the seasons it does not write. */
export class MatchList {
    private readonly byLeague = new Map<CatalogueLeague, { match: MatchLine; season: Season | undefined }[]>();

    add(league: CatalogueLeague, season: Season | undefined, match: MatchLine): void {
        const entries = this.byLeague.get(league) ?? [];
        this.byLeague.set(league, entries);
        entries.push({ match, season });
    }

    records(): MatchRecord[] {
        const records = [...this.byLeague].flatMap(([league, entries]) => {
            const kickoffs = entries.map(({ match }) => match.kickoff);
            const seasonOn = seasonsByDate(league, kickoffs);
            return entries.map(({ match, season }) =>
                Object.assign(match, { leagueId: league.id, season: season ? seasonLabel(season) : seasonOn(match.kickoff) })
            );
        });
        return records.sort((a, b) => a.line - b.line);
    }
}
