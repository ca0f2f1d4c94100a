import { distinct, groupBy } from '../../utils/collections';
import { areKnownApart } from './apart';
import { haveSameScore } from './calendars';
import { nameOf, type Club, type ClubPair, type Clubs } from './clubs';
import { seasonKeyOf, showsAllTeams, type ReportedMatch } from './spellings';
import type { Doubt, ResolvedTeam } from './types';
import { isSwapped, openSidesOf, type MatchPair } from './unpaired';

/** A competition with more has no set of teams that another source would have to keep to. */
const MOST_TEAMS_IN_LEAGUE = 100;

/** Two clubs that might be one, each with a match in which its source names it. */
interface Suspicion {
    clubs: ClubPair;
    matches: MatchPair;
}

/** Finds the names that might be another source's teams, once aliases, shared matches and likeness have done what they can. */
export function findDoubts(
    clubs: Clubs,
    matches: ReportedMatch[],
    unpaired: MatchPair[],
    teamOf: (club: Club) => ResolvedTeam
): Doubt[] {
    const ranks = new Map(distinct(matches.map(({ source }) => source)).map((source, rank) => [source, rank]));
    const suspicions = [...mightRepeatMatches(clubs, unpaired), ...mightBeRenamed(clubs, matches)].map((suspicion) =>
        ranks.get(suspicion.matches[0].source)! < ranks.get(suspicion.matches[1].source)! ? suspicion : reversed(suspicion)
    );

    const groups = groupBy(suspicions, ({ matches: [higher, lower] }) =>
        [seasonKeyOf(lower), higher.source.path, lower.source.path].join('\n')
    );
    return [...groups.values()].map((group) => {
        const { league, record } = group[0].matches[1];
        const [higher, lower] = [0, 1].map((side) => {
            const doubted = distinct(group.map((suspicion) => suspicion.clubs[side]));
            const names = doubted.map((club) => `"${nameOf(club)}"`).sort();
            return { path: group[0].matches[side].source.path, teams: doubted.map(teamOf), names: names.join(', ') };
        });
        return {
            leagueId: league.id,
            season: record.season,
            message: `In ${league.id} ${record.season}, ${lower.names} of ${lower.path} might be ${higher.names} of ${higher.path}.`,
            sides: [
                { path: higher.path, teams: higher.teams },
                { path: lower.path, teams: lower.teams },
            ],
        };
    });
}

function reversed({ clubs, matches }: Suspicion): Suspicion {
    return { clubs: [clubs[1], clubs[0]], matches: [matches[1], matches[0]] };
}

/** Two sources have a match on the same day, and nothing says that their teams are different ones. */
function mightRepeatMatches(clubs: Clubs, unpaired: MatchPair[]): Suspicion[] {
    return unpaired.flatMap(([one, other]) => {
        const open = openSidesOf(clubs, [one, other]);
        const sameScore = haveSameScore(one.record, other.record, isSwapped(clubs, [one, other]));
        // Sources of one kind are trusted to spell their teams alike, unless they seem to repeat a result.
        const looksRepeated =
            one.source.kind === other.source.kind
                ? open.length === 1 && sameScore === true
                : open.length === 1 || sameScore !== false;
        if (!looksRepeated || open.some(([a, b]) => areKnownApart(a, b))) return [];
        return open.map((pair) => ({ clubs: pair, matches: [one, other] }));
    });
}

/** One source has shown all of a league's teams, and another has a further one while it lacks one of those. */
function mightBeRenamed(clubs: Clubs, matches: ReportedMatch[]): Suspicion[] {
    const regular = matches.filter(({ league, record }) => league.kind === 'league' && !record.playOff);
    return [...groupBy(regular, seasonKeyOf).values()].flatMap((season) => {
        const bySource = groupBy(season, ({ source }) => source);
        const whole = bySource.size > 1 ? [...bySource.values()].find(showsAllTeams) : undefined;
        if (!whole) return [];

        const clubsIn = (ofSource: ReportedMatch[]): Set<Club> =>
            new Set(ofSource.flatMap(({ home, away }) => [clubs.of(home), clubs.of(away)]));
        const known = clubsIn(whole);
        if (known.size > MOST_TEAMS_IN_LEAGUE) return [];
        return [...bySource.values()].flatMap((ofSource) => {
            const own = clubsIn(ofSource);
            const lacked = [...known].filter((club) => !own.has(club));
            return [...own]
                .filter((club) => !known.has(club))
                .flatMap((further) =>
                    lacked.filter((club) => !areKnownApart(club, further)).map((club): ClubPair => [club, further])
                )
                .map((pair): Suspicion => ({ clubs: pair, matches: [whole[0], ofSource[0]] }));
        });
    });
}
