import { addTo } from '../../utils/collections';
import type { LeagueMatch } from '../leagueSource';

/** By team, the opponent in each of its matches. */
export function opponentsOf(matches: LeagueMatch[]): Map<string, string[]> {
    const opponents = new Map<string, string[]>();
    for (const { home, away } of matches) {
        addTo(opponents, home, away);
        addTo(opponents, away, home);
    }
    return opponents;
}

/** In order of first match. */
export function teamsOf(matches: LeagueMatch[]): string[] {
    const teamIds = new Set<string>();
    for (const { home, away } of matches) teamIds.add(home).add(away);
    return [...teamIds];
}

export const pairOf = ({ home, away }: LeagueMatch): string => (home < away ? `${home} ${away}` : `${away} ${home}`);

/** The sets of teams that these matches link, directly or through others. */
export function linkedTeams(matches: LeagueMatch[]): string[][] {
    const opponents = opponentsOf(matches);
    const sets: string[][] = [];
    for (const first of opponents.keys()) {
        const linked = new Set([first]);
        for (const team of linked) {
            opponents.get(team)!.forEach((opponent) => linked.add(opponent));
            opponents.delete(team);
        }
        sets.push([...linked]);
    }
    return sets;
}
