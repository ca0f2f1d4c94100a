import type { TableSection } from '@football-filter/shared';
import type { SectionFormat } from '../../catalogue';
import { groupBy } from '../../utils/collections';
import type { LeagueMatch } from '../leagueSource';
import { isSectionName } from './inferStages';
import { linkedTeams, pairOf } from './teamsOf';

interface Section extends Omit<TableSection, 'size'> {
    teamIds: string[];
    /** How often its teams meet, where the format says. Any further meeting is a play-off. */
    meetings?: number;
}

/** Counts what it is given, and says whether each is still within its limit. */
function limiter(): (key: string, limit: number) => boolean {
    const counts = new Map<string, number>();
    return (key, limit) => counts.set(key, (counts.get(key) ?? 0) + 1).get(key)! <= limit;
}

/** The format gives the sizes. Teams that have met go together, in case a deduction or tie-break that we lack decided the line. */
function sectionsByFormat(ranking: string[], matches: LeagueMatch[], split: SectionFormat[]): Section[] {
    const shortest = Math.min(...split.map(({ size, meetings }) => meetings * (size - 1)));
    const isWithin = limiter();
    const early = matches.filter(({ home, away }) => [isWithin(home, shortest), isWithin(away, shortest)].every(Boolean));
    const linked = linkedTeams(early);
    const byPlace = split.flatMap((section) => Array<SectionFormat>(section.size).fill(section));
    const sectionOf = (teamId: string): SectionFormat => {
        const together = linked.find((teamIds) => teamIds.includes(teamId)) ?? [teamId];
        const places = together.map((id) => ranking.indexOf(id)).sort((one, other) => one - other);
        return byPlace[places[places.length >> 1]];
    };
    const asTheyMet = groupBy(ranking, sectionOf);
    const fits = split.every((section) => asTheyMet.get(section)?.length === section.size);
    const members = fits ? asTheyMet : groupBy(ranking, (teamId) => byPlace[ranking.indexOf(teamId)]);
    return split.map((section) => ({ ...section, teamIds: members.get(section)! }));
}

/** A team with no match yet is in the section that surrounds it in the table, or else in a nameless one with its neighbours. */
function sectionsByName(ranking: string[], matches: LeagueMatch[]): Section[] {
    const names = new Map(matches.toReversed().flatMap(({ home, away, stage }) => [home, away].map((teamId) => [teamId, stage])));
    const nearest = (teamIds: string[]): string | null => names.get(teamIds.find((teamId) => names.has(teamId))!) ?? null;

    const sections = new Map<string, Section>();
    ranking.forEach((teamId, place) => {
        const [above, below] = [nearest(ranking.slice(0, place + 1).reverse()), nearest(ranking.slice(place))];
        const name = above === below ? above : null;
        const key = name ?? `between ${above} and ${below}`;
        sections.set(key, { name, teamIds: [...(sections.get(key)?.teamIds ?? []), teamId] });
    });
    return [...sections.values()];
}

/**
 * How a table is divided when its league splits, and which of its teams' later matches count.
 * `ranking` is the table before the split. With no later match that counts, there is no split.
 */
export function splitTable(
    ranking: string[],
    later: LeagueMatch[],
    split?: SectionFormat[]
): { sections: Section[]; matches: LeagueMatch[] } {
    const among = later.filter(({ home, away }) => ranking.includes(home) && ranking.includes(away));
    const fits = split?.reduce((total, { size }) => total + size, 0) === ranking.length;
    const matches = fits ? among : among.filter(({ stage }) => isSectionName(stage));
    const sections = fits ? sectionsByFormat(ranking, matches, split) : sectionsByName(ranking, matches);

    const isWithin = limiter();
    const counts = (match: LeagueMatch): boolean => {
        const { teamIds, meetings = Infinity } = sections.find((section) => section.teamIds.includes(match.home))!;
        return teamIds.includes(match.away) && isWithin(pairOf(match), meetings);
    };
    return { sections, matches: matches.filter(counts) };
}
