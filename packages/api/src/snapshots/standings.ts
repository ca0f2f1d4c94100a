import { foldText, type Standing } from '@football-filter/shared';
import type { CatalogueLeague, TieBreak } from '../catalogue';
import type { LeagueMatch, LeagueRecords } from './leagueRecords';

type Result = LeagueMatch & { homeGoals: number; awayGoals: number };

interface TeamRecord {
    played: number;
    points: number;
    goalDiff: number;
    goals: number;
    awayGoals: number;
}

/** Given teams that are level so far, and their results against each other, says how to score them. Higher is better. */
type TieBreaker = (teamIds: string[], meetings: Result[]) => (teamId: string, overall: TeamRecord) => number[];

const overall =
    (...figures: (keyof TeamRecord)[]): TieBreaker =>
    () =>
    (_teamId, record) =>
        figures.map((figure) => record[figure]);

const amongThemselves =
    (...figures: (keyof TeamRecord)[]): TieBreaker =>
    (teamIds, meetings) => {
        const tallies = teamRecords(teamIds, meetings);
        return (teamId) => figures.map((figure) => tallies[teamId][figure]);
    };

const onceAllMetTwice =
    (tieBreaker: TieBreaker): TieBreaker =>
    (teamIds, meetings) => {
        const timesMet = (one: string, other: string): number =>
            meetings.filter(({ home, away }) => (home === one && away === other) || (home === other && away === one)).length;
        const allMetTwice = teamIds.every((one) => teamIds.every((other) => one === other || timesMet(one, other) >= 2));
        return allMetTwice ? tieBreaker(teamIds, meetings) : () => [];
    };

const RANKINGS: Record<TieBreak, TieBreaker[]> = {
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
    const tallies = teamRecords(teamIds, results);
    for (const { teamId, points } of deductions) if (playing.has(teamId)) tallies[teamId].points += points;

    return rank(teamIds, results, tallies, RANKINGS[league.tieBreak]).map((teamId, index) => {
        const { played, points, goalDiff } = tallies[teamId];
        return { leagueId: league.id, teamId, position: index + 1, played, points, goalDiff };
    });
}

function rank(
    teamIds: string[],
    results: Result[],
    tallies: Record<string, TeamRecord>,
    [tieBreaker, ...rest]: TieBreaker[]
): string[] {
    if (teamIds.length < 2 || !tieBreaker) return teamIds;

    const involved = new Set(teamIds);
    const meetings = results.filter(({ home, away }) => involved.has(home) && involved.has(away));
    const scoreOf = tieBreaker(teamIds, meetings);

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

function teamRecords(teamIds: string[], results: Result[]): Record<string, TeamRecord> {
    const tallies = Object.fromEntries(teamIds.map((id) => [id, { played: 0, points: 0, goalDiff: 0, goals: 0, awayGoals: 0 }]));
    for (const { home, away, homeGoals, awayGoals } of results) {
        addResult(tallies[home], homeGoals, awayGoals);
        addResult(tallies[away], awayGoals, homeGoals);
        tallies[away].awayGoals += awayGoals;
    }
    return tallies;
}

function addResult(record: TeamRecord, scored: number, conceded: number): void {
    record.played += 1;
    record.points += scored > conceded ? 3 : Number(scored === conceded);
    record.goalDiff += scored - conceded;
    record.goals += scored;
}
