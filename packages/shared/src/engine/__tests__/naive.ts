// The rules once more, as plainly as they can be written, sharing only the measures' formulas with the engine.
import type { Criterion, FilterQuery } from '../../filters';
import { DAY, historyCutoff, HOUR } from '../../football';
import { findMeasure, readTableMeasure, TEAM_FIGURES, type TableMeasure, type TeamFigures } from '../../measures';
import { readMatchMeasure } from '../../testing';
import type { LeagueSketch, MatchSketch } from '../../testing';

export type Match = MatchSketch & { id: string; kickoff: number };
export type League = LeagueSketch & { id: string; matches: Match[] };

export const holds = (value: number, comparator: string | undefined, threshold: number) =>
    comparator === 'gte' ? value >= threshold : comparator === 'lte' ? value <= threshold : value === threshold;

export function candidates(world: League[], { daysAhead, leagueIds }: FilterQuery, now: number): Match[] {
    return world
        .filter(({ id }) => leagueIds.length === 0 || leagueIds.includes(id))
        .flatMap(({ matches }) => matches)
        .filter(({ status }) => ['scheduled', 'live', 'halftime'].includes(status!))
        .filter(({ kickoff }) => kickoff >= now - 4 * HOUR && kickoff <= now + daysAhead * DAY);
}

function tableValue(world: League[], fixture: Match, { subject }: Criterion, measure: TableMeasure): number | null {
    const played = world.find(({ matches }) => matches.includes(fixture))!;
    const lastMatch = ({ matches }: League, team: string) =>
        Math.max(-1, ...matches.filter(({ home, away }) => home === team || away === team).map(({ kickoff }) => kickoff));
    const knows = (league: League, team: string) => lastMatch(league, team) >= 0 || league.table?.some((row) => row.team === team);
    const leagueOf = (team: string) =>
        played.kind === 'cup'
            ? world
                  .filter((league) => league.kind !== 'cup' && knows(league, team))
                  .sort((a, b) => lastMatch(b, team) - lastMatch(a, team))[0]
            : played;

    const [team, rival] = subject === 'home' ? [fixture.home, fixture.away] : [fixture.away, fixture.home];
    const table = (leagueOf(team)?.table ?? []).map((row, above) => ({
        ...row,
        leagueId: '',
        teamId: row.team,
        position: above + 1,
    }));
    const own = table.find((row) => row.team === team);
    const opponent = leagueOf(rival) === leagueOf(team) ? table.find((row) => row.team === rival) : undefined;
    const other = measure.comparedTo && { leader: table[0], last: table.at(-1), opponent }[measure.comparedTo];
    return own ? readTableMeasure(measure, { own, other: other ?? null, teamCount: table.length }) : null;
}

export function evaluate(
    world: League[],
    fixture: Match,
    criterion: Criterion,
    now: number
): { value: number | null; read: string[] } {
    const { subject, venue, window, aggregation } = criterion;
    const measure = findMeasure(criterion.measureKey)!;
    if (measure.kind === 'table') return { value: tableValue(world, fixture, criterion, measure), read: [] };

    const team = fixture[subject];
    const history = world
        .flatMap(({ matches }) => matches)
        .filter(({ status, kickoff }) => status === 'finished' && kickoff < fixture.kickoff && kickoff >= historyCutoff(now))
        .filter(({ home, away }) => (venue !== 'away' && home === team) || (venue !== 'home' && away === team))
        .sort((a, b) => b.kickoff - a.kickoff || (a.id < b.id ? -1 : 1));

    const read: string[] = [];
    const values: number[] = [];
    for (const match of history.slice(0, 2 * window)) {
        if (values.length === window) break;
        const figures = [match.score, match.halfTime, match.corners, match.yellowCards, match.redCards].flatMap(
            ([home, away] = [null, null]) => (match.home === team ? [home, away] : [away, home])
        );
        const value = readMatchMeasure(
            measure,
            Object.fromEntries(TEAM_FIGURES.map((name, at) => [name, figures[at]])) as TeamFigures
        );
        read.push(match.id);
        if (value !== null) values.push(value);
    }

    const sum = values.reduce((total, value) => total + value, 0);
    if (values.length < window) return { value: null, read };
    if (measure.kind === 'streak') return { value: [...values, 0].indexOf(0), read };
    if (aggregation === 'sum') return { value: sum, read };
    if (aggregation === 'avg')
        return { value: (Math.sign(sum) * Math.floor((200 * Math.abs(sum) + window) / (2 * window))) / 100, read };
    return { value: values.filter((value) => holds(value, criterion.perMatchComparator, criterion.perMatchValue!)).length, read };
}
