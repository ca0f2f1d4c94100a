import { addTo, distinct, groupBy } from '../../utils/collections';
import { dayOf, isSameDay } from '../matches/match';
import type { MatchRecord, TeamName } from '../records';
import { haveSameScore } from '../teams/calendars';
import { resemble } from '../teams/likeness';
import { readNameParts, type NameParts } from '../teams/names';
import type { NamedLeague } from './namedLeagues';

interface Evidence {
    reason: string;
    /** How many matches or teams bear it out. */
    weight: number;
}

/** One season of a named league. */
interface Season {
    year: number;
    matches: MatchRecord[];
    byDay: Map<number, MatchRecord[]>;
    teams: Map<string, NameParts>;
    byOpening: Map<string, NameParts[]>;
}

type SeasonPair = [Season, Season];

interface TwinCount {
    matches: number;
    twins: number;
}

/** How many of a season's matches are compared. Spread over the season, they tell as much as all would. */
const MOST_MATCHES_TRIED = 30;
/** How many of the smaller season's teams the other must have. Fewer might have gone up or down, or also play in a regional league. */
const TEAMS_NEEDED = {
    sameTier: { count: 1, share: 0.5 },
    sameSeason: { count: 6, share: 0.6 },
    nextSeason: { count: 8, share: 0.6 },
};

const knownSeasons = new WeakMap<NamedLeague, Season[]>();

/**
 * What shows two named leagues to be one. Where both have matches in the same weeks, those must be the same matches. Otherwise they
 * must be leagues with the same teams, in one season or in two that follow each other.
 */
export function evidenceFor(one: NamedLeague, other: NamedLeague): Evidence | undefined {
    const pairs = seasonsOf(one).flatMap((a) =>
        seasonsOf(other)
            .filter((b) => Math.abs(a.year - b.year) <= 1)
            .map((b): SeasonPair => [a, b])
    );
    const [ours, theirs] = [countTwins(pairs), countTwins(pairs.map(([a, b]) => [b, a]))];
    if (ours.matches === 0 || theirs.matches === 0) return sharedTeams(one, other, pairs);

    // A league that has only some of the other's matches, although it has shown all its teams, is one of the other's groups.
    const isSameGroup = one.title.group !== '' && one.title.group === other.title.group;
    const isWithin = ({ matches, twins }: TwinCount): boolean => 2 * twins > matches;
    const isSampleOf = (named: NamedLeague, count: TwinCount): boolean =>
        isWithin(count) && (isSameGroup || !seasonsOf(named).some(showsAllTeams));
    const areOne = (isWithin(ours) && isWithin(theirs)) || isSampleOf(one, ours) || isSampleOf(other, theirs);
    return areOne ? { reason: 'the same matches', weight: Math.min(ours.twins, theirs.twins) } : undefined;
}

/** Counts the first seasons' matches in the weeks that the second ones cover, and how many of them the second ones have too. */
function countTwins(pairs: SeasonPair[]): TwinCount {
    const count = { matches: 0, twins: 0 };
    for (const [own, other] of pairs) {
        const during = matchesDuring(own, other);
        const step = Math.ceil(during.length / MOST_MATCHES_TRIED);
        for (let position = 0; position < during.length; position += step) {
            count.matches += step;
            if (hasTwin(during[position], own, other)) count.twins += step;
        }
    }
    return count;
}

function sharedTeams({ league: one }: NamedLeague, { league: other }: NamedLeague, pairs: SeasonPair[]): Evidence | undefined {
    if (one.kind !== 'league' || other.kind !== 'league') return undefined;
    const sameYear = pairs.filter(([a, b]) => a.year === b.year);
    const isSameTier = one.tier !== null && one.tier === other.tier;
    const needed = TEAMS_NEEDED[isSameTier ? 'sameTier' : sameYear.length > 0 ? 'sameSeason' : 'nextSeason'];

    const counts = (sameYear.length > 0 ? sameYear : pairs).map((pair) => {
        const [smaller, larger] = pair.toSorted((a, b) => a.teams.size - b.teams.size);
        const count = teamsFoundIn(smaller, larger);
        const isGroup = showsAllTeams(smaller) && 2 * teamsFoundIn(larger, smaller) <= larger.teams.size;
        return !isGroup && count >= Math.max(needed.count, needed.share * smaller.teams.size) ? count : 0;
    });
    return counts.some(Boolean) ? { reason: 'the same teams', weight: Math.max(...counts) } : undefined;
}

function seasonsOf(named: NamedLeague): Season[] {
    if (!knownSeasons.has(named)) {
        const { countryCode, category } = named.league;
        const seasons = [...groupBy(named.matches, ({ season }) => parseInt(season))].map(([year, matches]): Season => {
            const names = distinct(matches.flatMap(({ home, away }) => [home.name, away.name]));
            const teams = new Map(
                names.map((name) => [name, readNameParts(name, countryCode, category === 'men' ? '' : category)])
            );
            const byOpening = new Map<string, NameParts[]>();
            teams.forEach((parts) => openingsOf(parts).forEach((opening) => addTo(byOpening, opening, parts)));
            return {
                year,
                matches: matches.toSorted((a, b) => a.kickoff - b.kickoff),
                byDay: groupBy(matches, dayOf),
                teams,
                byOpening,
            };
        });
        knownSeasons.set(named, seasons);
    }
    return knownSeasons.get(named)!;
}

function openingsOf({ words }: NameParts): string[] {
    return words.map((word) => word.slice(0, 3));
}

function matchesDuring({ matches }: Season, other: Season): MatchRecord[] {
    const [first, last] = [dayOf(other.matches[0]), dayOf(other.matches.at(-1)!)];
    return matches.filter((match) => dayOf(match) >= first && dayOf(match) <= last);
}

function hasTwin(match: MatchRecord, own: Season, other: Season): boolean {
    const isAlike = (ours: TeamName, theirs: TeamName): boolean =>
        resemble(own.teams.get(ours.name)!, other.teams.get(theirs.name)!);
    return [-1, 0, 1].some((offset) =>
        other.byDay.get(dayOf(match) + offset)?.some((twin) => {
            const sameScore = haveSameScore(match, twin);
            if (sameScore === false || !isSameDay(match, twin)) return false;
            return Number(isAlike(match.home, twin.home)) + Number(isAlike(match.away, twin.away)) + Number(sameScore ?? 0) >= 2;
        })
    );
}

function teamsFoundIn(season: Season, other: Season): number {
    const isFound = (team: NameParts): boolean =>
        openingsOf(team).some((opening) => other.byOpening.get(opening)?.some((candidate) => resemble(team, candidate)));
    return [...season.teams.values()].filter(isFound).length;
}

function showsAllTeams({ matches, teams }: Season): boolean {
    return matches.length >= 2 * teams.size;
}
