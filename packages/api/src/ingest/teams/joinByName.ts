import { addTo, anyPair } from '../../utils/collections';
import { areKnownApart } from './apart';
import type { Club, ClubPair, Clubs } from './clubs';
import { likelyPairs } from './likelyPairs';
import { mightBeOne, NAME_RULES, type ClubTest, type NameRule } from './nameRules';

/** Joins the clubs whose names are alike, where nothing tells them apart and no third club is as like one of them. */
export function joinByName(clubs: Clubs): void {
    const pairs = likelyPairs(clubs.all());
    // Each join can settle a choice that was open before it.
    for (const rule of NAME_RULES) while (applyRule(clubs, pairs, rule));
}

/** Says whether it joined any. */
function applyRule(clubs: Clubs, pairs: ClubPair[], { strength, reason, applies }: NameRule): boolean {
    const fits = unlessApart(applies);
    const candidates = candidatesAmong(clubs, pairs, fits);
    const mightFit = unlessApart(mightBeOne);
    const rivals = strength === 'loose' && candidates.size > 0 ? candidatesAmong(clubs, pairs, mightFit) : undefined;

    // `Ibiza` is like both `UD Ibiza` and `CD Ibiza`, which are not like each other, and so it joins neither.
    const areDistinct: ClubTest = (one, other) =>
        one !== other && (strength === 'exact' ? areKnownApart(one, other) : !fits(one, other));
    const isClear = (club: Club): boolean =>
        !anyPair(candidates.get(club)!, candidates.get(club)!, areDistinct) &&
        !anyPair(candidates.get(club)!, rivals?.get(club) ?? [], (one, rival) => one !== rival && !mightFit(one, rival));

    const clear = new Set([...candidates.keys()].filter(isClear));
    const joins = [...clear].flatMap((club) =>
        candidates.get(club)!.flatMap((other): ClubPair[] => (clear.has(other) ? [[club, other]] : []))
    );
    return joins.filter((pair) => clubs.join(pair, reason, (one, other) => !fits(one, other))).length > 0;
}

function unlessApart(test: ClubTest): ClubTest {
    return (one, other) => test(one, other) && !areKnownApart(one, other);
}

function candidatesAmong(clubs: Clubs, pairs: ClubPair[], fits: ClubTest): Map<Club, Club[]> {
    const candidates = new Map<Club, Club[]>();
    for (const pair of pairs) {
        const [one, other] = [clubs.current(pair[0]), clubs.current(pair[1])];
        if (one === other || candidates.get(one)?.includes(other) || !fits(one, other)) continue;
        addTo(candidates, one, other);
        addTo(candidates, other, one);
    }
    return candidates;
}
