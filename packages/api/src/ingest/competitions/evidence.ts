import { addTo, distinct, groupBy } from '../../utils/collections';
import { dayOf, isSameDay } from '../matches/match';
import type { MatchRecord, TeamName } from '../records';
import { haveSameScore } from '../teams/calendars';
import { resemble } from '../teams/likeness';
import { readNameParts, type NameParts } from '../teams/names';
import type { NamedLeague } from './namedLeagues';

export interface Evidence {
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

const SHARE_OF_TEAMS = 0.6;
/** Fewer teams than these might be those that went up or down, or that also play in a regional league. */
const FEWEST_TEAMS = { sameTier: 2, sameSeason: 6, nextSeason: 8 };

const knownSeasons = new WeakMap<NamedLeague, Season[]>();

/**
 * What shows two named leagues to be one. Where both have matches in the same weeks, those must be the same matches. Otherwise they
 * must be leagues with the same teams, in one season or in two that follow each other.
 */
export function evidenceFor(one: NamedLeague, other: NamedLeague): Evidence | undefined {
    const pairs = seasonsOf(one).flatMap((a) =>
        seasonsOf(other)
            .filter((b) => Math.abs(a.year - b.year) <= 1)
            .map((b) => [a, b])
    );

    let [atOnce, shared] = [0, 0];
    for (const [a, b] of pairs) {
        const [ours, theirs] = [matchesDuring(a, b), matchesDuring(b, a)];
        atOnce += Math.min(ours.length, theirs.length);
        shared += ours.filter((match) => hasTwin(match, a, b)).length;
    }
    const nearest = pairs.some(([a, b]) => a.year === b.year) ? pairs.filter(([a, b]) => a.year === b.year) : pairs;
    if (nearest.some(([a, b]) => isPartOf(a, b) || isPartOf(b, a))) return undefined;
    if (atOnce > 0) return 2 * shared > atOnce ? { reason: 'the same matches', weight: shared } : undefined;
    if (one.league.kind !== 'league' || other.league.kind !== 'league') return undefined;

    const isSameTier = one.league.tier !== null && one.league.tier === other.league.tier;
    const counts = nearest.map(([a, b]) => {
        const [smaller, larger] = a.teams.size <= b.teams.size ? [a, b] : [b, a];
        const count = teamsFoundIn(smaller, larger);
        const fewest = FEWEST_TEAMS[isSameTier ? 'sameTier' : a.year === b.year ? 'sameSeason' : 'nextSeason'];
        return count >= Math.max(fewest, SHARE_OF_TEAMS * smaller.teams.size) ? count : 0;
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

/** A season that has shown all its teams, and has only half as many as the other, is at most one of the other's groups. */
function isPartOf(part: Season, whole: Season): boolean {
    return (
        part.matches.length >= 2 * part.teams.size &&
        2 * part.teams.size <= new Set(whole.matches.map(({ home }) => home.name)).size
    );
}
