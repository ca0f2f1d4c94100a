import { contentId } from '../ids';

/** Each key that a team or a league has gone by, oldest first, with the id that it had last. */
export type IdRegistry = Map<string, string>;

interface Identifiable {
    keys: string[];
    /** The id that it must have, whatever it had before. */
    fixedId?: string;
}

interface StableIds<Item> {
    ids: Map<Item, string>;
    /** For the id of an item that has become part of another, the other's id. */
    successors: Map<string, string>;
}

/** Gives each item the id of its oldest key, or else its first key as a new id, and notes that in the registry. */
export function assignStableIds<Item>(
    items: Item[],
    identify: (item: Item) => Identifiable,
    registry: IdRegistry
): StableIds<Item> {
    const identities = new Map(items.map((item) => [item, identify(item)]));
    const owners = new Map([...identities].flatMap(([item, { keys }]) => keys.map((key) => [key, item] as const)));
    const ids = new Map<Item, string>();
    const taken = new Set<string>();
    function give(item: Item | undefined, id: string | undefined): void {
        if (item === undefined || id === undefined || ids.has(item) || taken.has(id)) return;
        ids.set(item, id);
        taken.add(id);
    }

    identities.forEach(({ fixedId }, item) => give(item, fixedId));
    registry.forEach((id, key) => give(owners.get(key), id));
    for (const [item, { keys }] of identities) {
        for (let attempt = 0; !ids.has(item); attempt++) give(item, keys[attempt] ?? contentId(keys[0], attempt));
    }

    const successors = new Map<string, string>();
    for (const [key, item] of owners) {
        const [before, id] = [registry.get(key), ids.get(item)!];
        if (before !== undefined && !taken.has(before)) successors.set(before, id);
        registry.set(key, id);
    }
    return { ids, successors };
}
