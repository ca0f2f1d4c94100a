import { addTo, anyPair, groupBy } from '../../utils/collections';
import { dayOf, isSameDay } from '../matches/match';
import { haveDifferentIds } from './apart';
import { areTwoMatches, haveSameScore, sharedDays } from './calendars';
import { isDated, type Club, type ClubPair, type Clubs, type TeamMatch } from './clubs';
import { resemble } from './likeness';
import type { ReportedMatch } from './spellings';

/** One match with the same opponent and score weighs this much, as do three that agree in only one of them. */
const PROOF = 3;

/** Joins the clubs that played on the same days, at the same ground, against the same teams and to the same scores. */
export function joinBySharedMatches(clubs: Clubs, matches: ReportedMatch[]): void {
    const unpaired = unpairedMatches(clubs, matches);
    // Each club that is joined adds weight to its opponents' matches.
    for (let joining = true; joining;) {
        const weighed = candidatesAmong(clubs, unpaired)
            .map((pair) => ({ pair, weight: weigh(clubs, pair) }))
            .filter(({ weight }) => weight > 0)
            .sort((one, other) => other.weight - one.weight);
        const rivals = new Map<Club, { club: Club; weight: number }[]>();
        for (const { pair, weight } of weighed) pair.forEach((club, side) => addTo(rivals, club, { club: pair[1 - side], weight }));

        const isContested = (club: Club, partner: Club, weight: number): boolean =>
            rivals.get(club)!.some((rival) => rival.club !== partner && 2 * rival.weight > weight && clash(rival.club, partner));
        const proven = weighed.filter(
            ({ pair: [one, other], weight }) =>
                weight >= PROOF && !isContested(one, other, weight) && !isContested(other, one, weight)
        );

        const isDisproven = (one: Club, other: Club): boolean => haveDifferentIds(one, other) || weigh(clubs, [one, other]) === 0;
        joining = proven.filter(({ pair }) => clubs.join(pair, 'the same dates and scores', isDisproven)).length > 0;
    }
}

/** Pairs of matches that two sources have in one competition on one day, where neither has the other's as far as is known. */
export function unpairedMatches(clubs: Clubs, matches: ReportedMatch[]): [ReportedMatch, ReportedMatch][] {
    const pairs: [ReportedMatch, ReportedMatch][] = [];
    for (const ofLeague of groupBy(matches.filter(isDated), ({ league }) => league).values()) {
        if (ofLeague.every(({ source }) => source === ofLeague[0].source)) continue;
        const days = new Map([...groupBy(ofLeague, ({ record }) => dayOf(record))].map(([day, ofDay]) => [day, bySource(ofDay)]));

        days.forEach((ofDay, day) =>
            ofDay.forEach((ones, position) => {
                for (const others of [...ofDay.slice(position + 1), ...(days.get(day + 1) ?? [])]) {
                    if (others[0].source === ones[0].source) continue;
                    const open = lackedBy(others[0], ones);
                    for (const other of open.length > 0 ? lackedBy(ones[0], others) : []) {
                        for (const one of open) if (isSameDay(one.record, other.record)) pairs.push([one, other]);
                    }
                }
            })
        );
    }
    return pairs;

    /** A match that several sources have alike is kept once, so that copies of a file cost nothing. */
    function bySource(ofDay: ReportedMatch[]): ReportedMatch[][] {
        const alike = groupBy(ofDay, ({ home, away }) => clubs.of(home).spellings[0].id + clubs.of(away).spellings[0].id);
        return [
            ...groupBy(
                [...alike.values()].map(([first]) => first),
                ({ source }) => source
            ).values(),
        ];
    }

    function lackedBy({ source }: ReportedMatch, ofDay: ReportedMatch[]): ReportedMatch[] {
        return ofDay.filter(({ home, away, record }) => {
            const nearby = [-1, 0, 1].flatMap((offset) => clubs.of(home).matchesByDay.get(dayOf(record) + offset) ?? []);
            return !nearby.some(({ match, opponent }) => match.source === source && clubs.of(opponent) === clubs.of(away));
        });
    }
}

function candidatesAmong(clubs: Clubs, unpaired: [ReportedMatch, ReportedMatch][]): ClubPair[] {
    const pairs = new Map<string, ClubPair>();
    for (const [one, other] of unpaired) {
        const sides = (['home', 'away'] as const).map((side): ClubPair => [clubs.of(one[side]), clubs.of(other[side])]);
        if (haveSameScore(one.record, other.record) === false && sides.every(([a, b]) => a !== b)) continue;
        for (const [a, b] of sides) if (a !== b) pairs.set([a.spellings[0].id, b.spellings[0].id].sort().join(), [a, b]);
    }
    return [...pairs.values()].filter(([one, other]) => !haveDifferentIds(one, other));
}

function weigh(clubs: Clubs, [one, other]: ClubPair): number {
    const weighMatches = ([a, b]: [TeamMatch, TeamMatch]): number => {
        if (a.atHome !== b.atHome || a.match.source === b.match.source || a.match.league !== b.match.league) return 0;
        const sameScore = haveSameScore(a.match.record, b.match.record);
        const [opponent, otherOpponent] = [clubs.of(a.opponent), clubs.of(b.opponent)];
        if (opponent === otherOpponent) return sameScore ? PROOF : 1;
        return Number(sameScore ?? areAlike(opponent, otherOpponent));
    };

    let [weight, agreeing, clashing] = [0, 0, 0];
    for (const pairs of sharedDays(one, other)) {
        const ofDay = Math.max(...pairs.map(weighMatches));
        const isInOneSource = pairs.some(([a, b]) => a.match.source === b.match.source && areTwoMatches(a, b));
        if (ofDay > 0 && !isInOneSource) [weight, agreeing] = [weight + ofDay, agreeing + 1];
        else if (isInOneSource || pairs.some(([a, b]) => a.atHome !== b.atHome || areTwoMatches(a, b))) clashing++;
    }
    if (agreeing <= PROOF * clashing) return 0;
    return areAlike(one, other) ? weight + PROOF - 1 : weight;
}

function clash(one: Club, other: Club): boolean {
    return sharedDays(one, other).some((pairs) => pairs.some(([a, b]) => a.match.source === b.match.source && areTwoMatches(a, b)));
}

function areAlike(one: Club, other: Club): boolean {
    return anyPair(one.names, other.names, resemble);
}
