import type { DayContext } from './context';
import { listFixtures, type FixtureColumns, type Period } from './fixtureColumns';
import { Histories } from './histories';
import { OutcomeCounter } from './outcomeTally';
import { positionsBetween } from './positions';
import type { OutcomeTally } from './types';

/** Listing this many matches, or finding one kind of their histories, takes a few milliseconds on Hermes. */
const MATCHES_PER_BATCH = 4000;

/** Puts whole items, in order, in groups of at most `capacity`. A larger item is a group by itself. */
export function inGroups<Item>(items: Item[], sizeOf: (item: Item) => number, capacity: number): Item[][] {
    const groups: Item[][] = [];
    let room = 0;
    for (const item of items) {
        const size = sizeOf(item);
        if (size > room) groups.push([]);
        room = (size > room ? capacity : room) - size;
        groups[groups.length - 1].push(item);
    }
    return groups;
}

/** A few leagues' finished matches. */
export interface Batch {
    fixtures: FixtureColumns;
    histories: Histories;
}

/** What a look-back needs that no filter decides: the finished matches of some periods, their histories, and the tally of all. */
export class PastMatches {
    readonly batchCount: number;
    private readonly groups: Period[][];
    private readonly batches: Batch[] = [];
    private readonly counter = new OutcomeCounter();
    private tallied?: OutcomeTally;

    /** No period is empty. */
    constructor(
        private readonly context: DayContext,
        private readonly periods: Period[]
    ) {
        this.groups = inGroups(periods, ({ from, to }) => to - from, MATCHES_PER_BATCH);
        this.batchCount = this.groups.length;
    }

    isOf(periods: Period[]): boolean {
        const isSame = ({ league, from, to }: Period, at: number): boolean =>
            league === periods[at].league && from === periods[at].from && to === periods[at].to;
        return periods.length === this.periods.length && this.periods.every(isSame);
    }

    batch(number: number): Batch {
        return (this.batches[number] ??= this.list(this.groups[number]));
    }

    /** Every batch must have been asked for. */
    tally(): OutcomeTally {
        return (this.tallied ??= this.counter.tally());
    }

    private list(periods: Period[]): Batch {
        const fixtures = listFixtures(this.context, periods, (status) => status === 'finished', true);
        this.counter.add(fixtures, positionsBetween(0, fixtures.matches.length));
        return { fixtures, histories: new Histories(fixtures) };
    }
}
