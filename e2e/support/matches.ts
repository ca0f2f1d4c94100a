const match = (home: string, away: string, kickoff: string) => ({ leagueId: 'eng.1', season: '2026/27', home, away, kickoff });

/** For the feed: five home wins of each host, in December 2026. */
export function homeWins(hosts: string[]) {
    const won = { status: 'finished', homeGoals: 1, awayGoals: 0 };
    const days = [10, 13, 16, 19, 22];
    return hosts.flatMap((host) =>
        days.map((day) => ({ ...match(host, `${host} Guest ${day}`, `2026-12-${day}T15:00:00Z`), ...won }))
    );
}

/** For the feed: each host's next home match. */
export const nextMatches = (hosts: string[], kickoff: string, state: object) =>
    hosts.map((host) => ({ ...match(host, `${host} Rival`, kickoff), ...state }));
