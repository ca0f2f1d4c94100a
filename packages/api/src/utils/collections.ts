export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) addTo(groups, keyOf(item), item);
    return groups;
}

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
}

export function distinct<Item>(items: Iterable<Item>): Item[] {
    return [...new Set(items)];
}

/** Whether any item of the one list and any of the other pass the test together. */
export function anyPair<Item>(ones: Item[], others: Item[], test: (one: Item, other: Item) => boolean): boolean {
    return ones.some((one) => others.some((other) => test(one, other)));
}
