import { addTo, groupBy } from '../../utils/collections';
import { haveDifferentIds } from './apart';
import { areTwoMatches, haveSameScore, sharedDays } from './calendars';
import { areAlike, type Club, type ClubPair, type Clubs, type TeamMatch } from './clubs';
import { openSidesOf, stillUnpaired, type MatchPair } from './unpaired';

/** One match with the same opponent and score weighs this much, as do three that agree in only one of them. */
const PROOF = 3;

/**
 * Joins the clubs that played on the same days, at the same ground, against the same teams and to the same scores. Returns the
 * matches that are left unpaired.
 */
export function joinBySharedMatches(clubs: Clubs, pairs: MatchPair[]): MatchPair[] {
    const weighed = candidatesAmong(clubs, pairs)
        .map((pair) => ({ pair, weight: weigh(clubs, pair) }))
        .filter(({ weight }) => weight > 0)
        .sort((one, other) => other.weight - one.weight);
    const rivals = new Map<Club, { club: Club; weight: number }[]>();
    for (const { pair, weight } of weighed) pair.forEach((club, side) => addTo(rivals, club, { club: pair[1 - side], weight }));

    const isContested = (club: Club, partner: Club, weight: number): boolean =>
        rivals.get(club)!.some((rival) => rival.club !== partner && 2 * rival.weight > weight && areRivals(rival.club, partner));
    const proven = weighed.filter(
        ({ pair: [one, other], weight }) => weight >= PROOF && !isContested(one, other, weight) && !isContested(other, one, weight)
    );

    // A club that has grown since it was weighed is weighed again.
    const grown = new Set<Club>();
    const isDisproven = (one: Club, other: Club): boolean =>
        (grown.has(one) || grown.has(other)) && (haveDifferentIds(one, other) || weigh(clubs, [one, other]) === 0);
    for (const { pair } of proven)
        if (clubs.join(pair, 'the same dates and scores', isDisproven)) grown.add(clubs.current(pair[0]));
    // Each club that is joined adds weight to its opponents' matches.
    return grown.size > 0 ? joinBySharedMatches(clubs, stillUnpaired(clubs, pairs)) : pairs;
}

/** Weighing is slow, so of the clubs whose matches might be a club's in another source, only the likeliest are taken. */
function candidatesAmong(clubs: Clubs, unpaired: MatchPair[]): ClubPair[] {
    const candidates = new Map<string, ClubPair>();
    for (const ofSources of groupBy(unpaired, ([one, other]) => one.source.path + other.source.path).values()) {
        const hints = ofSources.flatMap((matches) => {
            const open = openSidesOf(clubs, matches);
            if (open.length === 1) return { pair: open[0], weight: PROOF };
            return haveSameScore(matches[0].record, matches[1].record) === false ? [] : open.map((pair) => ({ pair, weight: 1 }));
        });
        groupBy(hints, ({ pair }) => pair[0]).forEach((ofClub) => {
            const partners = [...groupBy(ofClub, ({ pair }) => pair[1]).values()]
                .filter(([{ pair }]) => !haveDifferentIds(...pair))
                .map((same) => ({
                    pair: same[0].pair,
                    weight: same.reduce((sum, { weight }) => sum + weight, likenessBonus(...same[0].pair)),
                }));
            const most = Math.max(...partners.map(({ weight }) => weight));
            for (const { pair } of partners.filter(({ weight }) => 2 * weight > most)) candidates.set(keyOf(pair), pair);
        });
    }
    return [...candidates.values()];
}

function keyOf(pair: ClubPair): string {
    const ids = pair.map(({ spellings }) => spellings[0].id);
    return ids.sort().join();
}

function weighMatches(clubs: Clubs, [a, b]: [TeamMatch, TeamMatch]): number {
    if (a.match.source === b.match.source || a.match.league !== b.match.league) return 0;
    const sameScore = haveSameScore(a.match.record, b.match.record, a.atHome !== b.atHome);
    const [opponent, otherOpponent] = [clubs.current(a.opponent), clubs.current(b.opponent)];
    // A league's match may stand on a date from before it was moved. A cup's team has one opponent to a round.
    if (opponent === otherOpponent) return sameScore || a.match.league.kind === 'cup' ? PROOF : 1;
    return Number(a.atHome === b.atHome && (sameScore || areAlike(opponent, otherOpponent)));
}

function weigh(clubs: Clubs, [one, other]: ClubPair): number {
    let [weight, agreeing, clashing] = [0, 0, 0];
    for (const pairs of sharedDays(one, other)) {
        const ofDay = pairs.some(areTwoInOneSource) ? 0 : Math.max(...pairs.map((pair) => weighMatches(clubs, pair)));
        if (ofDay > 0) [weight, agreeing] = [weight + ofDay, agreeing + 1];
        else if (pairs.some(([a, b]) => a.atHome !== b.atHome || areTwoMatches(a, b))) clashing++;
    }
    return agreeing > PROOF * clashing ? weight + likenessBonus(one, other) : 0;
}

/** With like names, one match that agrees in anything is proof. */
function likenessBonus(one: Club, other: Club): number {
    return areAlike(one, other) ? PROOF - 1 : 0;
}

function areRivals(one: Club, other: Club): boolean {
    return sharedDays(one, other).some((pairs) => pairs.some(areTwoInOneSource));
}

function areTwoInOneSource([one, other]: [TeamMatch, TeamMatch]): boolean {
    return one.match.source === other.match.source && areTwoMatches(one, other);
}
