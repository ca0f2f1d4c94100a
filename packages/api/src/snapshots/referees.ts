import { foldText, roundedQuotient, type MatchFigure, type Referee } from '@football-filter/shared';
import type { LeagueMatch } from './leagueSource';

interface RefereeList {
    referees: Referee[];
    /** By each spelling of a name, a position in `referees`. */
    positions: Map<string | null, number>;
}

/** The referees of these matches, with their cards per match this season. */
export function listReferees(countryCode: string, matches: LeagueMatch[], season: string): RefereeList {
    const positionsById = new Map<string, number>();
    const people: { id: string; name: string; finished: LeagueMatch[] }[] = [];
    const positions: RefereeList['positions'] = new Map();

    function positionOf(name: string): number {
        // The same in all of a country's competitions.
        const id = `${countryCode}:${foldText(name)}`;
        if (!positionsById.has(id)) positionsById.set(id, people.push({ id, name, finished: [] }) - 1);
        return positionsById.get(id)!;
    }

    for (const match of matches) {
        if (match.referee === null) continue;
        const position = positions.get(match.referee) ?? positionOf(match.referee);
        positions.set(match.referee, position);
        if (match.season === season && match.status === 'finished') people[position].finished.push(match);
    }

    const referees = people.map(({ id, name, finished }) => {
        const yellows = cardsShown(finished, 'homeYellowCards', 'awayYellowCards');
        const reds = cardsShown(finished, 'homeRedCards', 'awayRedCards');
        return { id, name, matches: yellows.length, avgYellow: average(yellows), avgRed: average(reds) };
    });
    return { referees, positions };
}

function cardsShown(matches: LeagueMatch[], toHome: MatchFigure, toAway: MatchFigure): number[] {
    return matches.flatMap(({ [toHome]: home, [toAway]: away }) => (home === null || away === null ? [] : [home + away]));
}

function average(counts: number[]): number {
    const total = counts.reduce((sum, count) => sum + count, 0);
    return roundedQuotient(total, counts.length || 1);
}
