import { matchOn } from '../../__tests__/support/football';
import type { LeagueMatch, LeagueRecords } from '../leagueRecords';

/** A match as it is stored, with its teams' names for ids. */
export function match(text: string, { on = '2025-09-01', ...rest }: Partial<LeagueMatch> & { on?: string } = {}): LeagueMatch {
    const record = matchOn(on, text);
    return { ...record, id: `${text} ${on}`, home: record.home.name, away: record.away.name, ...rest };
}

export function recordsOf(matches: LeagueMatch[], rest: Partial<LeagueRecords> = {}): LeagueRecords {
    const teams = [...new Set(matches.flatMap(({ home, away }) => [home, away]))].map((id) => ({ id, name: id }));
    return { revision: 1, season: '2025/26', seasonHandovers: [], teams, matches, players: [], deductions: [], ...rest };
}
