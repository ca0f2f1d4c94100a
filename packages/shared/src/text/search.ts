import { foldText } from './fold';

/**
 * Gives a search for the items whose text has every word of a query. An empty query finds them all.
 * The texts are folded once, at the first search.
 */
export function searchAmong<Item>(items: readonly Item[], textOf: (item: Item) => string): (query: string) => readonly Item[] {
    let texts: string[] | undefined;
    return (query) => {
        const words = foldText(query).split(' ').filter(Boolean);
        if (words.length === 0) return items;
        const folded = (texts ??= items.map((item) => foldText(textOf(item))));
        return items.filter((_item, at) => words.every((word) => folded[at].includes(word)));
    };
}
