import { foldText } from './fold';
import { searchableText, testFor, type Search } from './search';

/** Each list is folded only once, so give the same one for the same team or league. */
export interface FixtureNames {
    /** Every spelling of the team. */
    home: readonly string[];
    away: readonly string[];
    /** Whatever else finds it, such as its league and country. */
    others: readonly string[];
}

/** Between two teams, in each language. At the end it is a query still being typed. */
const VERSUS = / (?:vs?\.?|x|[-–—]|versus|gegen|contra|contre)(?: |$)/;

/** Gives a search of fixtures by team, league or "A vs B", either way round. They keep their order. */
export function searchFixtures<Item>(items: readonly Item[], namesOf: (item: Item) => FixtureNames): Search<Item> {
    const textsOfLists = new Map<readonly string[], string>();
    function textOf(names: readonly string[]): string {
        const text = textsOfLists.get(names) ?? searchableText(names);
        textsOfLists.set(names, text);
        return text;
    }
    let texts: Record<'home' | 'away' | 'all', string>[] | undefined;

    return (typed) => {
        const [one, other] = foldText(typed).split(VERSUS);
        if (one === '') return items;
        const folded = (texts ??= items.map(namesOf).map(({ home, away, others }) => ({
            home: textOf(home),
            away: textOf(away),
            all: textOf(home) + textOf(away) + textOf(others),
        })));
        const isOne = testFor(one);
        if (!other) return items.filter((_item, at) => isOne(folded[at].all));

        const isOther = testFor(other);
        return items.filter((_item, at) => {
            const { home, away } = folded[at];
            return (isOne(home) && isOther(away)) || (isOne(away) && isOther(home));
        });
    };
}
