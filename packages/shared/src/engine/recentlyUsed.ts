import { MAX_CRITERIA } from '../filters';

/** Room for a full filter about both teams, and a few edits. */
const CAPACITY = 2 * MAX_CRITERIA + 4;

/** A cache in which the least recently used entry makes way. */
export class RecentlyUsed<Value> {
    private readonly entries = new Map<string, Value>();

    get(key: string, create: () => Value): Value {
        const { entries } = this;
        const value = entries.get(key) ?? create();
        entries.delete(key);
        entries.set(key, value);
        if (entries.size > CAPACITY) entries.delete(entries.keys().next().value!);
        return value;
    }
}
