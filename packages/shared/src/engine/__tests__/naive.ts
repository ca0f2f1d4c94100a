// The rules once more, as plainly as they can be written, sharing only the per-match formulas with the engine.
import type { Criterion, FilterQuery } from '../../filters';
import { DAY, historyCutoff, HOUR, meetingsCutoff, TEAM_FIGURES } from '../../football';
import { findMeasure, type MatchMeasure } from '../../measures';
import type { LeagueSketch, MatchSketch, RowSketch } from '../../testing';

export type Match = MatchSketch & { id: string; kickoff: number; season: string };
export type League = LeagueSketch & {
    id: string;
    season: string;
    matches: Match[];
    stages: { season: string; table: RowSketch[] }[];
};
type Side = 'home' | 'away';
type Reading = { value: number | null; read: string[]; unresolved?: number };

/** In the order of `FIGURES`. */
export const FIGURE_FIELDS = [
    ...['score', 'halfTime', 'corners', 'yellowCards', 'redCards', 'cornersHT', 'shots', 'shotsOnTarget', 'fouls', 'xg'],
    ...['earlyGoals', 'lateGoals', 'scoredFirst'],
] as const;

export const holds = (value: number | null, comparator: string | undefined, threshold: number) =>
    value !== null && (comparator === 'gte' ? value >= threshold : comparator === 'lte' ? value <= threshold : value === threshold);

/** Whole numbers only. Half goes away from zero. */
export const divide = (dividend: number, divisor: number) =>
    (Math.sign(dividend) * Math.floor((200 * Math.abs(dividend) + divisor) / (2 * divisor))) / 100 + 0;

const isOn = ({ status }: Match) => ['scheduled', 'live', 'halftime'].includes(status!);
const plays = (team: string) => (match: Match) => match.home === team || match.away === team;
const leagueOf = (world: League[], match: Match) => world.find(({ matches }) => matches.includes(match))!;

const chosenMatches = (world: League[], { leagueIds }: FilterQuery) =>
    world.filter(({ id }) => leagueIds.length === 0 || leagueIds.includes(id)).flatMap(({ matches }) => matches);

export function candidates(world: League[], query: FilterQuery, now: number): Match[] {
    return chosenMatches(world, query).filter(
        (match) => isOn(match) && match.kickoff >= now - 4 * HOUR && match.kickoff <= now + query.daysAhead * DAY
    );
}

export function pastCandidates(world: League[], query: FilterQuery, days: number, now: number): Match[] {
    return chosenMatches(world, query).filter(
        ({ status, kickoff }) => status === 'finished' && kickoff >= now - days * DAY && kickoff < now
    );
}

export function matchValue({ needs, formula, scale }: MatchMeasure, match: Match, side: Side): number | null {
    const figures = FIGURE_FIELDS.flatMap((field) => {
        const [home, away] = (match as any)[field] ?? [null, null];
        return side === 'home' ? [home, away] : [away, home];
    });
    const needed = needs.map((name) => figures[TEAM_FIGURES.indexOf(name)]);
    const value = needed.includes(null) ? null : formula(needed[0], needed[1], needed[2], needed[3]);
    return value === null ? null : Number(value) / scale;
}

/** From the results before a time: by points, goal difference, goals and name. */
function tableBefore({ stages, matches }: League, season: string, time: number): RowSketch[] {
    const results = matches.filter(
        (match) => match.season === season && match.status === 'finished' && match.kickoff < time && !match.score!.includes(null)
    );
    const rows = stages
        .find((stage) => stage.season === season)!
        .table.map(({ team, group }) => {
            const scores = results
                .filter(plays(team))
                .map(({ home, score }) => (home === team ? score! : [score![1], score![0]]) as number[]);
            const sum = (of: (score: number[]) => number) => scores.reduce((total, score) => total + of(score), 0);
            const points = sum(([own, other]) => (own > other ? 3 : own === other ? 1 : 0));
            return {
                team,
                group,
                played: scores.length,
                points,
                goalDiff: sum(([own, other]) => own - other),
                goalsFor: sum(([own]) => own),
            };
        });
    return rows.sort(
        (a, b) => b.points - a.points || b.goalDiff - a.goalDiff || b.goalsFor - a.goalsFor || (a.team < b.team ? -1 : 1)
    );
}

function tableValue(world: League[], fixture: Match, side: Side, measureKey: string): number | null {
    const dayStart = fixture.status === 'finished' ? Math.floor(fixture.kickoff / DAY) * DAY : null;
    const competition = leagueOf(world, fixture);
    function placeOf(team: string): { league: League; season: string } | undefined {
        if (competition.kind !== 'cup') return { league: competition, season: fixture.season };
        const known = (match: Match) => dayStart === null || (match.status === 'finished' && match.kickoff < dayStart);
        return world
            .filter((league) => league.kind !== 'cup')
            .map((league) => {
                const own = league.matches.filter(plays(team)).filter(known);
                const [latest] = own.sort((a, b) => b.kickoff - a.kickoff || (a.id < b.id ? -1 : 1));
                const isListed = dayStart === null && league.stages.some(({ table }) => table.some((row) => row.team === team));
                return { league, season: latest?.season, kickoff: latest?.kickoff ?? -1, isMember: !!latest || isListed };
            })
            .filter(({ isMember }) => isMember)
            .sort((a, b) => b.kickoff - a.kickoff)[0];
    }

    const [team, rival] = side === 'home' ? [fixture.home, fixture.away] : [fixture.away, fixture.home];
    const place = placeOf(team);
    if (!place) return null;
    const { league, season } = place;
    const rows =
        dayStart === null
            ? league.stages.find((stage) => stage.season === league.season)!.table
            : tableBefore(league, season, dayStart);
    const own = rows.find((row) => row.team === team);
    if (!own || (own.played === 0 && measureKey !== 'tablePlayed')) return null;

    const table = rows.filter(({ group }) => group === own.group);
    const opponent = placeOf(rival)?.league === league ? table.find((row) => row.team === rival) : undefined;
    const position = table.indexOf(own) + 1;
    const values: Record<string, number | undefined> = {
        tablePosition: position,
        tablePositionFromBottom: table.length + 1 - position,
        tablePlayed: own.played,
        tablePoints: own.points,
        tablePointsPerMatch: divide(own.points, own.played),
        tableGoalDifference: own.goalDiff,
        tableGoalDeficit: Math.max(0, -own.goalDiff),
        tableGoalDifferencePerMatch: divide(own.goalDiff, own.played),
        tablePointsBehindLeader: table[0].points - own.points,
        tablePointsAboveLast: own.points - table.at(-1)!.points,
        tablePlacesAboveOpponent: opponent && table.indexOf(opponent) + 1 - position,
        tablePointsGapToOpponent: opponent && Math.abs(own.points - opponent.points),
    };
    return values[measureKey] ?? null;
}

/** The side from which the subject reads a match, if it reads it at all. */
function sideRead(match: Match, fixture: Match, subject: string, venue: string): Side | undefined {
    if (subject === 'league') return 'home';
    if (subject === 'referee') return fixture.referee && match.referee === fixture.referee ? 'home' : undefined;
    if (subject === 'headToHead' && !plays(fixture.away)(match)) return undefined;
    const team = subject === 'away' ? fixture.away : fixture.home;
    return (['home', 'away'] as const).find((side) => match[side] === team && (venue === 'all' || venue === side));
}

function aggregate(values: number[], criterion: Criterion, measure: MatchMeasure): number {
    const hundredths = values.reduce((total, value) => total + Math.round(100 * value), 0);
    const count = values.filter((value) => holds(value, criterion.perMatchComparator, criterion.perMatchValue!)).length;
    if (measure.kind === 'streak') return [...values, 0].indexOf(0);
    const byAggregation = {
        sum: hundredths / 100,
        avg: divide(hundredths, 100 * values.length),
        count,
        share: divide(100 * count, values.length),
    };
    return byAggregation[criterion.aggregation];
}

function readPart(world: League[], fixture: Match, criterion: Criterion, subject: string, now: number): Reading {
    const { window, scope = 'all' } = criterion;
    const measure = findMeasure(criterion.measureKey)!;
    if (measure.kind === 'table') return { value: tableValue(world, fixture, subject as Side, criterion.measureKey), read: [] };

    const venue = criterion.venue === 'asFixture' ? subject : criterion.venue;
    const cutoff = subject === 'headToHead' ? meetingsCutoff(now) : historyCutoff(now);
    const earlier = (scope === 'all' ? world : [leagueOf(world, fixture)])
        .flatMap(({ matches }) => matches)
        .filter((match) => match.kickoff < fixture.kickoff && match.kickoff >= cutoff && sideRead(match, fixture, subject, venue))
        .filter((match) => scope !== 'season' || match.season === fixture.season)
        .sort((a, b) => b.kickoff - a.kickoff || (a.id < b.id ? -1 : 1));

    const read: Match[] = [];
    const values: number[] = [];
    const isDone = () => scope !== 'season' && (values.length === window || read.length === 2 * window);
    for (const match of earlier.filter(({ status }) => status === 'finished')) {
        if (isDone()) break;
        const value = matchValue(measure, match, sideRead(match, fixture, subject, venue)!);
        read.push(match);
        if (value !== null) values.push(value);
    }

    const isDue = ({ status, kickoff }: Match) =>
        subject === 'league' ? now > kickoff + 4 * HOUR : status !== 'scheduled' || now >= kickoff;
    const unresolved = earlier.filter(
        (match) => isOn(match) && isDue(match) && (!isDone() || match.kickoff > read.at(-1)!.kickoff)
    ).length;
    return {
        value: values.length < window ? null : aggregate(values, criterion, measure),
        read: read.map(({ id }) => id),
        unresolved,
    };
}

export function evaluate(
    world: League[],
    fixture: Match,
    criterion: Criterion,
    now: number
): { passed: boolean; parts: Reading[]; value?: number | null } {
    const { subject, comparator, threshold } = criterion;
    const passes = (value: number | null) => holds(value, comparator, threshold);
    if (['home', 'away', 'headToHead', 'referee', 'league'].includes(subject)) {
        const part = readPart(world, fixture, criterion, subject, now);
        return { passed: passes(part.value), parts: [part], value: part.value };
    }

    const parts = ['home', 'away'].map((side) => readPart(world, fixture, criterion, side, now));
    if (subject === 'both') return { passed: parts.every(({ value }) => passes(value)), parts };
    if (subject === 'either') return { passed: parts.some(({ value }) => passes(value)), parts };

    const [home, away] = parts.map(({ value }) => (value === null ? NaN : Math.round(100 * value)));
    const joined: Record<string, number> = {
        combined: (home + away) / 100,
        mean: divide(home + away, 200),
        homeLead: (home - away) / 100,
        awayLead: (away - home) / 100,
    };
    const value = Number.isNaN(joined[subject]) ? null : joined[subject];
    return { passed: passes(value), parts, value };
}
