import { addTo, distinct } from '../../utils/collections';
import { partsOf, spellingKey } from './names';
import type { Spelling } from './spelling';

/** What this many names share, such as `Real`, singles out none of them. */
const MAX_BUCKET = 100;

/** The pairs whose names share the start or end of a word. Only those can be alike, which spares comparing all with all. */
export function neighbouringPairs<Item>(items: Item[], spellingOf: (item: Item) => Spelling): [Item, Item][] {
    const buckets = new Map<string, number[]>();
    items.forEach((item, position) => bucketsOf(spellingOf(item)).forEach((bucket) => addTo(buckets, bucket, position)));

    const pairs = new Map<number, [Item, Item]>();
    for (const positions of buckets.values()) {
        if (positions.length > MAX_BUCKET) continue;
        positions.forEach((one, index) => {
            for (const other of positions.slice(index + 1)) pairs.set(one * items.length + other, [items[one], items[other]]);
        });
    }
    return [...pairs.values()];
}

function bucketsOf(spelling: Spelling): string[] {
    const { words, form } = partsOf(spelling);
    const pieces = [...words, words.join('')].flatMap((word) => [word, word.slice(0, 3), word.slice(-5)]);
    return distinct([...pieces, spellingKey(spelling.name), form.length > 2 ? form : '']).filter(Boolean);
}
