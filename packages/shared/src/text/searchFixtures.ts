import { foldText } from './fold';
import { searchableText, testFor, type Search } from './search';

export interface FixtureNames {
    home: string;
    away: string;
    /** Whatever else finds it, such as its league and country. */
    others: readonly string[];
}

/** Between two teams, in each language. At the end it is a query still being typed. */
const VERSUS = / (?:vs?\.?|x|[-–—]|versus|gegen|contra|contre)(?: |$)/;

function remembered<Value>(compute: (key: string) => Value): (key: string) => Value {
    const values = new Map<string, Value>();
    return (key) => {
        if (!values.has(key)) values.set(key, compute(key));
        return values.get(key)!;
    };
}

/** Gives a search of fixtures by team, league or "A vs B", either way round. They keep their order. */
export function searchFixtures<Item>(items: readonly Item[], namesOf: (item: Item) => FixtureNames): Search<Item> {
    const textOf = remembered((name) => searchableText([name]));
    let texts: Record<'home' | 'away' | 'all', string>[] | undefined;

    return (typed) => {
        const [one, other] = foldText(typed).split(VERSUS);
        if (one === '') return items;
        const folded = (texts ??= items.map(namesOf).map(({ home, away, others }) => ({
            home: textOf(home),
            away: textOf(away),
            all: [home, away, ...others].map(textOf).join(''),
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
