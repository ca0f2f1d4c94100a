import { foldText } from './fold';
import { spellingsOf } from './spellings';

export type Search<Item> = (query: string) => readonly Item[];

const SEPARATORS = /[ .'-]/g;
/** Between the names of one item. Folding leaves none in a name or a query. */
const BREAK = '\n';

const withoutSeparators = (text: string): string => text.replace(SEPARATORS, '');

/** Several names as one text to search: each as it is written, and again run together, as in `laliga`. */
export function searchableText(names: readonly string[]): string {
    const folded = names.map(foldText).join(BREAK);
    return `${BREAK}${folded}${BREAK}${withoutSeparators(folded)}${BREAK}`;
}

const startsWord = (text: string, word: string): boolean =>
    text.includes(BREAK + word) || text.includes(` ${word}`) || text.includes(`-${word}`);

const hasWholeWord = (text: string, word: string): boolean => ` ${text.replace(/[\n-]/g, ' ')} `.includes(` ${word} `);

/** How well a text answers a query, from best to worst. */
const FIT = { wholeName: 0, wholeWords: 1, startOfName: 2, startsOfWords: 3, insideWords: 4, none: 5 };

function fitOf(spelling: string, isTyped: boolean): (text: string) => number {
    const words = spelling.split(' ');
    const opening = BREAK + withoutSeparators(spelling);
    return (text) => {
        if (!words.every((word) => text.includes(word))) return FIT.none;
        if (text.includes(opening + BREAK)) return FIT.wholeName;
        if (words.every((word) => hasWholeWord(text, word))) return FIT.wholeWords;
        // Another spelling counts only in whole words, or "Manchester" would find every name with "man" in it.
        if (!isTyped) return FIT.none;
        if (text.includes(opening)) return FIT.startOfName;
        return words.every((word) => startsWord(text, word)) ? FIT.startsOfWords : FIT.insideWords;
    };
}

function bestFitOf(query: string): (text: string) => number {
    const [typed, ...others] = spellingsOf(query).map((spelling, at) => fitOf(spelling, at === 0));
    return others.length === 0 ? typed : (text) => Math.min(typed(text), ...others.map((fit) => fit(text)));
}

/** Whether a `searchableText` has every word of a folded query, in any known spelling. */
export function testFor(query: string): (text: string) => boolean {
    const fit = bestFitOf(query);
    return (text) => fit(text) !== FIT.none;
}

/**
 * Gives a search for the items whose names have every word of a query, best match first. Equal matches keep their order,
 * and an empty query finds them all. The names are folded once, at the first search.
 */
export function rankAmong<Item>(items: readonly Item[], namesOf: (item: Item) => readonly string[]): Search<Item> {
    let texts: string[] | undefined;
    return (typed) => {
        const query = foldText(typed);
        if (query === '') return items;
        texts ??= items.map((item) => searchableText(namesOf(item)));
        const fit = bestFitOf(query);
        const byFit = Array.from({ length: FIT.none }, (): Item[] => []);
        texts.forEach((text, at) => byFit[fit(text)]?.push(items[at]));
        return byFit.flat();
    };
}
