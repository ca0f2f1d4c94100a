import { rankOf } from '../../catalogue';
import { addTo, distinct, groupBy } from '../../utils/collections';
import { dayOf, isSameDay } from '../matches/match';
import { haveSameScore } from './calendars';
import type { ReportedMatch, SpellingIndex } from './spellings';
import type { Spelling } from './types';

/** Fewer clashes could come from moved matches that a file still lists on their old dates. */
const FEWEST_CLASHES = 5;

/**
 * A name that has different results in two leagues on the same days is two clubs, such as Spain's two `San Fernando`. Gives, for each
 * such spelling's id, the leagues in which it means another club than in the highest one.
 */
export function findNamesakes({ spellings, matches }: SpellingIndex): Map<string, string[]> {
    const suspects = new Map<Spelling, ReportedMatch[]>(spellings.filter(playsInTwoLeagues).map((spelling) => [spelling, []]));
    for (const match of suspects.size > 0 ? matches : []) {
        if (match.league.kind !== 'league') continue;
        suspects.get(match.home)?.push(match);
        suspects.get(match.away)?.push(match);
    }

    const namesakes = new Map<string, string[]>();
    suspects.forEach((played, spelling) => {
        const leagues = [...groupBy(played, ({ league }) => league)].sort(
            ([one], [other]) => rankOf(one) - rankOf(other) || (one.id < other.id ? -1 : 1)
        );
        leagues.forEach(([league, own], position) => {
            const isNamesake = leagues
                .slice(0, position)
                .some(([, higher]) => countClashes(spelling, own, higher) >= FEWEST_CLASHES);
            if (isNamesake) addTo(namesakes, spelling.id, league.id);
        });
    });
    return namesakes;
}

function playsInTwoLeagues({ vouchedBy, appearances }: Spelling): boolean {
    const regular = vouchedBy ? [] : appearances.filter((appearance) => appearance.regular);
    return [...groupBy(regular, ({ season }) => season).values()].some((ofSeason) =>
        ofSeason.some(({ leagueId }) => leagueId !== ofSeason[0].leagueId)
    );
}

function countClashes(team: Spelling, ones: ReportedMatch[], others: ReportedMatch[]): number {
    const byDay = groupBy(others, ({ record }) => dayOf(record));
    const opponentOf = ({ home, away }: ReportedMatch): Spelling => (home === team ? away : home);
    const clashing = ones.filter((one) => {
        const nearby = [-1, 0, 1]
            .flatMap((offset) => byDay.get(dayOf(one.record) + offset) ?? [])
            .filter(({ record }) => isSameDay(one.record, record));
        const differs = (other: ReportedMatch): boolean =>
            opponentOf(one) !== opponentOf(other) &&
            haveSameScore(one.record, other.record, (one.home === team) !== (other.home === team)) === false;
        return nearby.length > 0 && nearby.every(differs);
    });
    return distinct(clashing.map(({ record }) => dayOf(record))).length;
}
