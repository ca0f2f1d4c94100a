import { groupBy } from '../../utils/collections';
import type { SourceRecords } from '../competitions';
import { dayOf, isSameDay } from '../matches/match';
import { isDated, type ClubPair, type Clubs } from './clubs';
import type { ReportedMatch } from './spellings';

export type MatchPair = [ReportedMatch, ReportedMatch];

/** Beyond the first round of a large cup. On a busier day, only matches that have a club in common are paired. */
const MOST_PAIRS_A_DAY = 300 * 300;

/** Pairs of matches that two sources have in one competition on one day, where neither has the other's as far as is known. */
export function unpairedMatches(clubs: Clubs, matches: ReportedMatch[]): MatchPair[] {
    const pairs: MatchPair[][] = [];
    for (const ofLeague of groupBy(matches.filter(isDated), ({ league }) => league).values()) {
        const days = groupBy(ofLeague, ({ record }) => dayOf(record));
        days.forEach((ofDay, day) => {
            const nextDay = days.get(day + 1) ?? [];
            if ([...ofDay, ...nextDay].every(({ source }) => source === ofDay[0].source)) return;

            const [today, tomorrow] = [bySource(clubs, ofDay), bySource(clubs, nextDay)];
            today.forEach((ones, position) => {
                for (const others of [...today.slice(position + 1), ...tomorrow]) pairs.push(pairUp(clubs, ones, others));
            });
        });
    }
    return pairs.flat();
}

function pairUp(clubs: Clubs, ones: ReportedMatch[], others: ReportedMatch[]): MatchPair[] {
    const open = ones.filter((match) => !has(clubs, others[0].source, match));
    const otherOpen = open.length > 0 ? others.filter((match) => !has(clubs, ones[0].source, match)) : [];
    const groups =
        open.length * otherOpen.length <= MOST_PAIRS_A_DAY
            ? [() => true]
            : [({ home }: ReportedMatch) => clubs.of(home), ({ away }: ReportedMatch) => clubs.of(away)];
    return groups.flatMap((groupOf: (match: ReportedMatch) => unknown) => {
        const grouped = groupBy(open, groupOf);
        return otherOpen.flatMap((other) =>
            (grouped.get(groupOf(other)) ?? [])
                .filter((one) => isSameDay(one.record, other.record))
                .map((one): MatchPair => [one, other])
        );
    });
}

/** The pairs of matches that are still unpaired after more clubs have been joined. */
export function stillUnpaired(clubs: Clubs, pairs: MatchPair[]): MatchPair[] {
    return pairs.filter(([one, other]) => !has(clubs, other.source, one) && !has(clubs, one.source, other));
}

/** Sources may differ on who is at home, at a neutral ground or after a cup tie was turned round. */
export function isSwapped(clubs: Clubs, [one, other]: MatchPair): boolean {
    return clubs.of(one.home) === clubs.of(other.away) || clubs.of(one.away) === clubs.of(other.home);
}

/** The clubs that would be one if the matches were, leaving out any that are one already. */
export function openSidesOf(clubs: Clubs, pair: MatchPair): ClubPair[] {
    const [one, other] = pair;
    const [home, away] = isSwapped(clubs, pair) ? [other.away, other.home] : [other.home, other.away];
    const sides: ClubPair[] = [
        [clubs.of(one.home), clubs.of(home)],
        [clubs.of(one.away), clubs.of(away)],
    ];
    return sides.filter(([a, b]) => a !== b);
}

/** A match that several sources have alike is kept once, so that copies of a file cost little. */
function bySource(clubs: Clubs, ofDay: ReportedMatch[]): ReportedMatch[][] {
    const alike = groupBy(ofDay, ({ home, away }) => clubs.of(home).spellings[0].id + clubs.of(away).spellings[0].id);
    const once = [...alike.values()].map(([first]) => first);
    return [...groupBy(once, ({ source }) => source).values()];
}

function has(clubs: Clubs, source: SourceRecords, wanted: ReportedMatch): boolean {
    if (wanted.source === source) return true;
    const [{ matchesByDay }, away, day] = [clubs.of(wanted.home), clubs.of(wanted.away), dayOf(wanted.record)];
    for (let near = day - 1; near <= day + 1; near++) {
        if (matchesByDay.get(near)?.some(({ match, opponent }) => match.source === source && clubs.current(opponent) === away))
            return true;
    }
    return false;
}
