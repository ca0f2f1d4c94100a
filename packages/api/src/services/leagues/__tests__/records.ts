import { MATCH_FIGURES, type MatchFigures } from '@football-filter/shared';
import type { LeagueMatch, LeagueRecords } from '../leagueRecords';

const NO_FIGURES = Object.fromEntries(MATCH_FIGURES.map((figure) => [figure, null])) as MatchFigures;

/** `A 2-1 B` is a result and `A v B` a fixture. */
export function match(text: string, { on = '2025-09-01', ...rest }: Partial<LeagueMatch> & { on?: string } = {}): LeagueMatch {
    const [home, score, away] = text.split(' ');
    const [homeGoals, awayGoals] = score.split('-').map(Number);
    return {
        ...NO_FIGURES,
        id: `${text} ${on}`,
        season: '2025/26',
        stage: null,
        playOff: false,
        kickoff: Date.parse(on),
        timeKnown: true,
        home,
        away,
        referee: null,
        ...(score === 'v' ? { status: 'scheduled' } : { status: 'finished', homeGoals, awayGoals }),
        ...rest,
    };
}

export function recordsOf(matches: LeagueMatch[], rest: Partial<LeagueRecords> = {}): LeagueRecords {
    const teams = [...new Set(matches.flatMap(({ home, away }) => [home, away]))].map((id) => ({ id, name: id }));
    return { revision: 1, season: '2025/26', seasonHandovers: [], teams, matches, players: [], deductions: [], ...rest };
}
