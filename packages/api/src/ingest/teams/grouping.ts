import { addTo, anyPair, distinct, groupBy } from '../../utils/collections';
import {
    areContemporaries,
    areToldApart,
    cannotBeOne,
    isEntrantOf,
    shareSeason,
    shareSource,
    singleClubs,
    type Club,
    type ClubAlias,
} from './club';
import {
    differByPlace,
    endsFullName,
    haveClashingMarks,
    haveSameCore,
    haveSameWords,
    isShortened,
    resemble,
    spellsOutInitials,
} from './likeness';
import { spellingKey, type NameParts } from './names';
import { neighbouringPairs } from './neighbours';
import type { Spelling } from './spelling';

type Likeness = (one: Club, other: Club) => boolean;

/** Names count as alike only between clubs of the same years, and where no other name of theirs says otherwise. */
function byName(alike: (one: NameParts, other: NameParts) => boolean, fitting: Likeness = () => true): Likeness {
    return (one, other) =>
        anyPair(one.names, other.names, alike) &&
        !anyPair(one.names, other.names, haveClashingMarks) &&
        areContemporaries(one, other) &&
        fitting(one, other);
}

/** From the surest to the loosest. The looser the names, the more the circumstances must agree. */
const LIKENESSES: Likeness[] = [
    (one, other) => anyPair(one.spellings, other.spellings, (a, b) => spellingKey(a.name) === spellingKey(b.name)),
    byName(haveSameCore),
    byName(haveSameWords),
    byName(resemble, shareSeason),
    byName(differByPlace),
    byName(spellsOutInitials),
    byName(isShortened, (one, other) => !shareSource(one, other)),
    (one, other) => anyPair(one.names, other.names, endsFullName) && (isEntrantOf(one, other) || isEntrantOf(other, one)),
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
    const neighbours = neighbouringPairs(singles, (club) => club.spellings[0]).filter(([one, other]) => !areToldApart(one, other));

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
