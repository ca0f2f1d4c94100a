import { isInPlay, NO_FIGURES } from '@football-filter/shared';
import type { LeagueMatch } from './leagueSource';

/** The matches as they stood at a time: those from then on are not yet played. */
export function rewind(matches: LeagueMatch[], time: number): LeagueMatch[] {
    const playedSince = ({ kickoff, status }: LeagueMatch): boolean =>
        kickoff >= time && (status === 'finished' || isInPlay(status));
    return matches.map((match) => (playedSince(match) ? { ...match, ...NO_FIGURES, status: 'scheduled' } : match));
}

/** What happens during a match is left to `/live`, so that it makes no new version. */
export function withoutLiveScore(match: LeagueMatch): LeagueMatch {
    return isInPlay(match.status) ? { ...match, ...NO_FIGURES, status: 'live' } : match;
}
