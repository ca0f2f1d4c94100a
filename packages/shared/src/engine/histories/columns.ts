import type { StoredLeague } from '../../football';
import type { FixtureColumns } from '../fixtureColumns';
import type { History } from './segments';
import type { HistoryColumns, Twins } from './types';

export function emptyColumns({ matches: { length } }: FixtureColumns): HistoryColumns {
    const column = (): Int32Array => new Int32Array(length);
    return { list: null, from: column(), to: column(), olderAt: column(), older: [null], listNumbers: null, twins: null };
}

export function copyOf({ list, from, to, olderAt, older }: HistoryColumns): HistoryColumns {
    return {
        list,
        from: from.slice(),
        to: to.slice(),
        olderAt: olderAt.slice(),
        older: [...older],
        listNumbers: null,
        twins: null,
    };
}

/** Puts a chain of segments at a position. */
export function setHistory(columns: HistoryColumns, position: number, league: StoredLeague, history: History): void {
    const first = history?.league === league ? history : null;
    const older = first ? first.older : history;
    columns.from[position] = first ? first.from : 0;
    columns.to[position] = first ? first.to : 0;
    columns.olderAt[position] = older ? columns.older.push(older) - 1 : 0;
}

export function findTwins({ from, to, olderAt, older }: HistoryColumns, { ranges }: FixtureColumns): Twins {
    const firstOf = new Int32Array(from.length);
    const firsts: number[] = [];
    // A history with no run in its fixture's league can be shared across leagues. The others are told apart by where they start.
    const byChain = new Map<History | number, number>();
    for (const { start, end } of ranges) {
        const byStart = new Map<History | number, number>();
        for (let position = start; position < end; position++) {
            const chain = older[olderAt[position]];
            const hasRun = from[position] < to[position];
            const known = hasRun ? byStart : byChain;
            const key = hasRun ? from[position] : chain;
            const first = known.get(key) ?? -1;
            const isTwin = first >= 0 && older[olderAt[first]] === chain && (!hasRun || to[first] === to[position]);
            firstOf[position] = isTwin ? first : position;
            if (!isTwin) {
                known.set(key, position);
                firsts.push(position);
            }
        }
    }
    return { firstOf, firsts: Int32Array.from(firsts) };
}
