import type { FilterQuery, FootballIndex, League } from '@football-filter/shared';

/** What a run lacked, because it was not on the phone yet. */
export interface LeagueGaps {
    /** No league at all was there. */
    everything: boolean;
    /** How many of the filter's own leagues were not. With none, only teams' matches in other competitions can be missing. */
    chosen: number;
}

/** `null` where every listed league is downloaded. */
export function findLeagueGaps(index: FootballIndex, listed: readonly League[], { leagueIds }: FilterQuery): LeagueGaps | null {
    const held = new Set(index.leagues.map(({ id }) => id));
    const missing = listed.filter(({ id }) => !held.has(id));
    if (held.size > 0 && missing.length === 0) return null;
    const chosen = missing.filter(({ id }) => leagueIds.length === 0 || leagueIds.includes(id));
    return { everything: held.size === 0, chosen: chosen.length };
}
