import { foldText } from './fold';

/** No name holds it, and folding leaves it be. */
const SEPARATOR = '\0';

/**
 * Gives a search for the items whose text has every word of a query. An empty query finds them all.
 * The texts are folded at the first search, and in one piece: thousands of small calls would hold up a key press.
 */
export function searchAmong<Item>(items: readonly Item[], textOf: (item: Item) => string): (query: string) => readonly Item[] {
    let texts: string[] | undefined;
    return (query) => {
        const words = foldText(query).split(' ').filter(Boolean);
        if (words.length === 0) return items;
        const folded = (texts ??= foldText(items.map(textOf).join(SEPARATOR)).split(SEPARATOR));
        return items.filter((_item, at) => words.every((word) => folded[at].includes(word)));
    };
}
