import { findLeague, leagueFor } from '../../catalogue';
import type { Competition, Competitions, SourceRecords } from './types';

/** Decides which of a region's league ids mean one competition. */
export function resolveCompetitions(sources: SourceRecords[]): Competitions {
    const competitions = new Map<string, Competition>();
    for (const source of sources) {
        const named = new Map(source.competitions.map((record) => [record.leagueId, record]));
        for (const { leagueId } of [...source.matches, ...source.standings, ...source.players, ...source.deductions]) {
            if (competitions.has(leagueId)) continue;
            const league = findLeague(leagueId) ?? { ...leagueFor(named.get(leagueId)!), id: leagueId };
            competitions.set(leagueId, { league, leagueIds: [leagueId], reasons: [] });
        }
    }
    return competitions;
}
