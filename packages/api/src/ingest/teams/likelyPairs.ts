import { addTo, anyPair, distinct } from '../../utils/collections';
import type { Club, ClubPair } from './clubs';
import { haveSameWords, resemble } from './likeness';
import type { NameParts } from './names';

/** A word that more names share, such as `Real`, is too common to pair clubs by. */
const MAX_BUCKET = 100;

/** The pairs whose names could be alike. Only names that share the start or end of a word are compared, rather than all with all. */
export function likelyPairs(clubs: Club[]): ClubPair[] {
    const buckets = new Map<string, number[]>();
    clubs.forEach((club, position) => bucketsOf(club).forEach((bucket) => addTo(buckets, bucket, position)));

    const pairs = new Map<number, ClubPair>();
    for (const positions of buckets.values()) {
        if (positions.length > MAX_BUCKET) continue;
        positions.forEach((one, index) => {
            for (const other of positions.slice(index + 1)) {
                if (clubs[one].domestic && clubs[other].domestic) continue;
                pairs.set(one * clubs.length + other, [clubs[one], clubs[other]]);
            }
        });
    }
    return [...pairs.values()].filter(
        ([one, other]) => one.keys.some((key) => other.keys.includes(key)) || anyPair(one.names, other.names, haveAnythingInCommon)
    );
}

function haveAnythingInCommon(one: NameParts, other: NameParts): boolean {
    return one.words.some((word) => other.words.includes(word)) || resemble(one, other) || haveSameWords(one, other);
}

/** Whole names meet whatever their countries; parts of names only within a country, or within the region's own competitions. */
function bucketsOf({ keys, names, region, domestic }: Club): string[] {
    const wholeNames = [...keys, ...names.map(({ words }) => words.join(''))];
    const parts = names.flatMap(({ words, form }) => [
        ...[...words, words.join('')].flatMap((word) => [word, word.slice(0, 3), word.slice(-5)]),
        form.length > 2 ? form : '',
    ]);
    const scopes = domestic ? [region] : [region, 'own'];
    return distinct([...wholeNames, ...scopes.flatMap((scope) => parts.filter(Boolean).map((part) => `${scope}:${part}`))]).filter(
        Boolean
    );
}
