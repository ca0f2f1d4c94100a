import { foldText, roundedQuotient, type MatchFigure, type Referee } from '@football-filter/shared';
import type { LeagueMatch, LeagueRecords } from './leagueRecords';

/** The same in all of a country's competitions. */
export function refereeId(countryCode: string, name: string): string {
    return `${countryCode}:${foldText(name)}`;
}

/** Everyone who has charge of one of the matches, with their cards per match this season. */
export function listReferees(countryCode: string, { matches, season }: Pick<LeagueRecords, 'matches' | 'season'>): Referee[] {
    const referees = new Map<string, { name: string; finished: LeagueMatch[] }>();
    for (const match of matches) {
        if (match.referee === null) continue;
        const id = refereeId(countryCode, match.referee);
        const referee = referees.get(id) ?? { name: match.referee, finished: [] };
        if (match.season === season && match.status === 'finished') referee.finished.push(match);
        referees.set(id, referee);
    }

    return [...referees].map(([id, { name, finished }]) => {
        const yellows = cardsShown(finished, 'homeYellowCards', 'awayYellowCards');
        const reds = cardsShown(finished, 'homeRedCards', 'awayRedCards');
        return { id, name, matches: yellows.length, avgYellow: average(yellows), avgRed: average(reds) };
    });
}

function cardsShown(matches: LeagueMatch[], toHome: MatchFigure, toAway: MatchFigure): number[] {
    return matches.flatMap(({ [toHome]: home, [toAway]: away }) => (home === null || away === null ? [] : [home + away]));
}

function average(counts: number[]): number {
    const total = counts.reduce((sum, count) => sum + count, 0);
    return roundedQuotient(total, counts.length || 1);
}
