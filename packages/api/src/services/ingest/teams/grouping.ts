import { addTo, anyPair, distinct, groupBy } from '../collections';
import {
    areContemporaries,
    areToldApart,
    cannotBeOne,
    shareSeason,
    shareSource,
    singleClubs,
    type Club,
    type ClubAlias,
} from './club';
import { differByPlace, haveSameCore, haveSameWords, isShortened, likenessBuckets, resemble } from './likeness';
import { spellingKey } from './names';
import type { Spelling } from './spelling';

type Likeness = (one: Club, other: Club) => boolean;

/** From the surest to the loosest. The looser the names, the more the circumstances must agree. */
const LIKENESSES: Likeness[] = [
    (one, other) => anyPair(one.spellings, other.spellings, (a, b) => spellingKey(a.name) === spellingKey(b.name)),
    (one, other) => anyPair(one.names, other.names, haveSameCore),
    (one, other) => anyPair(one.names, other.names, haveSameWords),
    (one, other) => anyPair(one.names, other.names, resemble) && shareSeason(one, other),
    (one, other) => anyPair(one.names, other.names, differByPlace) && areContemporaries(one, other),
    (one, other) => anyPair(one.names, other.names, isShortened) && areContemporaries(one, other) && !shareSource(one, other),
];

/**
 * Sorts one country's spellings into clubs: by shared matches, then by alias lists, then by likeness.
 *
 * It starts afresh each time, so the order of import does not matter, and a merge that later data disproves comes apart again.
 */
export function groupIntoClubs(spellings: Spelling[], aliases: ClubAlias[]): Club[] {
    const singles = singleClubs(
        spellings.toSorted((one, other) => (one.id < other.id ? -1 : 1)),
        aliases
    );
    const clubOf = new Map(singles.map((club) => [club.spellings[0].id, club]));
    const current = (club: Club): Club => clubOf.get(club.spellings[0].id)!;
    const join = (one: Club, other: Club, forbidden: Likeness): boolean => {
        const [kept, absorbed] = [current(one), current(other)];
        if (kept === absorbed || forbidden(kept, absorbed)) return false;
        absorb(kept, absorbed);
        absorbed.spellings.forEach(({ id }) => clubOf.set(id, kept));
        return true;
    };

    const listed = groupBy(
        singles.flatMap((club) => club.listings.map((listing) => ({ club, entry: `${listing.list}\n${listing.club}` }))),
        ({ entry }) => entry
    );
    const neighbours = pairsWorthComparing(singles);

    for (const { id, sameAs } of spellings) {
        for (const otherId of sameAs) if (clubOf.has(otherId)) join(clubOf.get(id)!, clubOf.get(otherId)!, () => false);
    }
    for (const [first, ...rest] of listed.values()) rest.forEach(({ club }) => join(first.club, club, cannotBeOne));

    for (const alike of LIKENESSES) {
        // Each merge can settle a choice that was open before it.
        for (let merging = true; merging;) {
            const candidates = candidatesAmong(
                neighbours.map(([one, other]) => [current(one), current(other)]),
                alike
            );
            const clear = new Set([...candidates].filter(([, others]) => !isAmbiguous(others, alike)).map(([club]) => club));
            merging = false;
            for (const club of clear) {
                for (const other of candidates.get(club)!) if (clear.has(other) && join(club, other, areToldApart)) merging = true;
            }
        }
    }
    return distinct(clubOf.values());
}

function absorb(kept: Club, absorbed: Club): void {
    kept.spellings.push(...absorbed.spellings);
    kept.names.push(...absorbed.names);
    kept.appearances.push(...absorbed.appearances);
    kept.listings.push(...absorbed.listings);
}

/** A word that this many of a country's names share, such as `Real`, singles out none of them. */
const MAX_BUCKET = 100;

function pairsWorthComparing(clubs: Club[]): [Club, Club][] {
    const buckets = new Map<string, number[]>();
    clubs.forEach(({ names, spellings }, position) => {
        const keys = [...likenessBuckets(names[0]), ...names[0].words, spellingKey(spellings[0].name)];
        distinct(keys).forEach((key) => addTo(buckets, key, position));
    });

    const pairs = new Map<number, [Club, Club]>();
    for (const positions of buckets.values()) {
        if (positions.length > MAX_BUCKET) continue;
        positions.forEach((one, index) => {
            for (const other of positions.slice(index + 1)) pairs.set(one * clubs.length + other, [clubs[one], clubs[other]]);
        });
    }
    return [...pairs.values()].filter(([one, other]) => !areToldApart(one, other));
}

function candidatesAmong(pairs: [Club, Club][], alike: Likeness): Map<Club, Club[]> {
    const candidates = new Map<Club, Club[]>();
    for (const [one, other] of pairs) {
        if (one === other || candidates.get(one)?.includes(other) || !alike(one, other) || areToldApart(one, other)) continue;
        addTo(candidates, one, other);
        addTo(candidates, other, one);
    }
    return candidates;
}

/** `Ibiza` is like both `UD Ibiza` and `CD Ibiza`, which are not like each other, and so it joins neither. */
function isAmbiguous(candidates: Club[], alike: Likeness): boolean {
    return anyPair(candidates, candidates, (one, other) => one !== other && (!alike(one, other) || areToldApart(one, other)));
}
