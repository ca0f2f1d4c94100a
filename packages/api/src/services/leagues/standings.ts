import { foldText, type Standing } from '@football-filter/shared';
import type { CatalogueLeague, TieBreak } from '../../catalogue';
import type { LeagueMatch, LeagueRecords } from './leagueRecords';

type Result = LeagueMatch & { homeGoals: number; awayGoals: number };

interface Tally {
    played: number;
    points: number;
    goalDiff: number;
    goals: number;
    awayGoals: number;
}

/** Given teams that are level so far, and their results against each other, says how to score them. Higher is better. */
type Separator = (teamIds: string[], meetings: Result[]) => (teamId: string, overall: Tally) => number[];

const overall =
    (...figures: (keyof Tally)[]): Separator =>
    () =>
    (_teamId, tally) =>
        figures.map((figure) => tally[figure]);

const amongThemselves =
    (...figures: (keyof Tally)[]): Separator =>
    (teamIds, meetings) => {
        const tallies = tallyUp(teamIds, meetings);
        return (teamId) => figures.map((figure) => tallies[teamId][figure]);
    };

const onceAllMetTwice =
    (separator: Separator): Separator =>
    (teamIds, meetings) => {
        const timesMet = (one: string, other: string): number =>
            meetings.filter(({ home, away }) => (home === one && away === other) || (home === other && away === one)).length;
        const allMetTwice = teamIds.every((one) => teamIds.every((other) => one === other || timesMet(one, other) >= 2));
        return allMetTwice ? separator(teamIds, meetings) : () => [];
    };

const RANKINGS: Record<TieBreak, Separator[]> = {
    goalDifference: [overall('points', 'goalDiff', 'goals')],
    headToHead: [overall('points'), onceAllMetTwice(amongThemselves('points', 'goalDiff')), overall('goalDiff', 'goals')],
    goalDifferenceThenHeadToHead: [
        overall('points', 'goalDiff'),
        amongThemselves('points', 'goalDiff', 'goals', 'awayGoals'),
        overall('goals'),
    ],
};

/** The table of some matches, with a row for every team in them. Teams that nothing separates are in order of name. */
export function computeStandings(
    league: Pick<CatalogueLeague, 'id' | 'tieBreak'>,
    { matches, teams, deductions }: Pick<LeagueRecords, 'matches' | 'teams' | 'deductions'>
): Standing[] {
    const playing = new Set(matches.flatMap(({ home, away }) => [home, away]));
    const teamIds = teams
        .filter(({ id }) => playing.has(id))
        .map(({ id, name }) => ({ id, name: foldText(name) }))
        .sort((one, other) => (one.name < other.name ? -1 : 1))
        .map(({ id }) => id);

    const results = matches.filter(hasResult);
    const tallies = tallyUp(teamIds, results);
    for (const { teamId, points } of deductions) if (playing.has(teamId)) tallies[teamId].points += points;

    return rank(teamIds, results, tallies, RANKINGS[league.tieBreak]).map((teamId, index) => {
        const { played, points, goalDiff } = tallies[teamId];
        return { leagueId: league.id, teamId, position: index + 1, played, points, goalDiff };
    });
}

function rank(teamIds: string[], results: Result[], tallies: Record<string, Tally>, [separator, ...rest]: Separator[]): string[] {
    if (teamIds.length < 2 || !separator) return teamIds;

    const involved = new Set(teamIds);
    const meetings = results.filter(({ home, away }) => involved.has(home) && involved.has(away));
    const scoreOf = separator(teamIds, meetings);

    const levels = new Map<string, { score: number[]; teamIds: string[] }>();
    for (const teamId of teamIds) {
        const score = scoreOf(teamId, tallies[teamId]);
        const level = levels.get(score.join()) ?? { score, teamIds: [] };
        level.teamIds.push(teamId);
        levels.set(score.join(), level);
    }
    return [...levels.values()]
        .sort((one, other) => other.score.map((figure, index) => figure - one.score[index]).find(Boolean) ?? 0)
        .flatMap((level) => rank(level.teamIds, meetings, tallies, rest));
}

function hasResult(match: LeagueMatch): match is Result {
    return match.status === 'finished' && match.homeGoals !== null && match.awayGoals !== null;
}

function tallyUp(teamIds: string[], results: Result[]): Record<string, Tally> {
    const tallies = Object.fromEntries(teamIds.map((id) => [id, { played: 0, points: 0, goalDiff: 0, goals: 0, awayGoals: 0 }]));
    for (const { home, away, homeGoals, awayGoals } of results) {
        addResult(tallies[home], homeGoals, awayGoals);
        addResult(tallies[away], awayGoals, homeGoals);
        tallies[away].awayGoals += awayGoals;
    }
    return tallies;
}

function addResult(tally: Tally, scored: number, conceded: number): void {
    tally.played += 1;
    tally.points += scored > conceded ? 3 : Number(scored === conceded);
    tally.goalDiff += scored - conceded;
    tally.goals += scored;
}
