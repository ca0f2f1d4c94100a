import { DAY, NO_FIGURES, parseSnapshot, type Snapshot } from '@football-filter/shared';
import { findLeague } from '../../catalogue';
import { buildSnapshot, type BuildContext } from '../buildSnapshot';
import type { LeagueMatch, LeagueRecords } from '../leagueSource';

/** `Ash 2-1 Birch` is a result and `Ash v Birch` a fixture, of 2025/26. Teams' names are their ids. */
export function match(text: string, { on = '2025-09-01', ...rest }: Partial<LeagueMatch> & { on?: string } = {}): LeagueMatch {
    const [home, score, away] = text.split(' ');
    const [homeGoals, awayGoals] = score.split('-').map(Number);
    const kickoff = rest.kickoff ?? Date.parse(`${on}T15:00Z`);
    return {
        ...NO_FIGURES,
        id: `${home}-${away}-${kickoff}`,
        season: '2025/26',
        stage: null,
        group: null,
        playOff: false,
        kickoff,
        timeKnown: true,
        home,
        away,
        referee: null,
        ...(score === 'v' ? { status: 'scheduled' } : { status: 'finished', homeGoals, awayGoals }),
        ...rest,
    };
}

/** Four matches a day. */
export const from = (day: string, lines: string[], rest: Partial<LeagueMatch> = {}) =>
    lines.map((line, position) => match(line, { kickoff: Date.parse(day) + (position * DAY) / 4, ...rest }));

export const teams = (count: number, prefix = 'T') => Array.from({ length: count }, (_, number) => `${prefix}${number + 10}`);

/** Each pair meets so many times, and the team that is named first wins. */
export const roundRobins = (names: string[], times: number) =>
    Array.from({ length: times }).flatMap(() =>
        names.flatMap((home, at) => names.slice(at + 1).map((away) => `${home} 1-0 ${away}`))
    );

export function recordsOf(matches: LeagueMatch[], rest: Partial<LeagueRecords> = {}): LeagueRecords {
    const published = rest.publishedTables?.flatMap(({ rows }) => rows.map(({ teamId }) => teamId)) ?? [];
    const ids = new Set([...matches.flatMap(({ home, away }) => [home, away]), ...published]);
    const named = [...ids].map((id) => ({ id, name: id, spellings: [] }));
    return { revision: 1, teams: named, matches, players: [], deductions: [], publishedTables: [], ...rest };
}

type Options = Partial<LeagueRecords> & Partial<Omit<BuildContext, 'now'>> & { now?: string; leagueId?: string };

/** By default in a league with no format, after its season. It fails unless a phone would accept the snapshot. */
export function build(matches: LeagueMatch[], options: Options = {}): Snapshot {
    const { now = '2026-06-30', leagueId = 'al.1', sample = false, rewound, ...rest } = options;
    const { snapshot } = buildSnapshot(findLeague(leagueId)!, recordsOf(matches, rest), { now: Date.parse(now), sample, rewound });
    expect(parseSnapshot(snapshot)).toEqual({ status: 'ok', snapshot });
    return snapshot;
}
