import { isInPlay, MATCH_FIGURES } from '@football-filter/shared';
import type { LeagueMatch, LeagueRecords } from './leagueRecords';

const NO_FIGURES = Object.fromEntries(MATCH_FIGURES.map((figure) => [figure, null]));

/** The records as they stood at a time: matches from then on are not yet played. */
export function rewind(records: LeagueRecords, time: number): LeagueRecords {
    const playedSince = ({ kickoff, status }: LeagueMatch): boolean =>
        kickoff >= time && (status === 'finished' || isInPlay(status));
    return {
        ...records,
        matches: records.matches.map((match) => (playedSince(match) ? { ...match, ...NO_FIGURES, status: 'scheduled' } : match)),
    };
}
