import type { StoredLeague } from '../football';
import { TEAM_FIGURES } from '../measures';
import { NO_DATA, type Scorer } from './scoring';

/**
 * Scores by the figures that they came from. Thousands of matches end 2–1, and a look-up is much quicker than a formula.
 * Only one criterion is evaluated at a time, so one table serves them all.
 */
interface ScoreTable {
    scoreOf: Scorer['scoreOf'];
    /** The scores of `league.histories` from `from` up to `to`, added up; `UNCERTAIN` or more unless all are in the table and have data. */
    sum(league: StoredLeague, from: number, to: number): number;
}

/** Above any real total, and below any total with a `NO_DATA` in it. */
export const UNCERTAIN = NO_DATA / 2;

const UNSCORED = NO_DATA + 1;
const table = new Int16Array(2 * 2 ** 16);

/** A key is a match's pair of figures, and which side they are seen from. */
function overOneColumn({ scoreOf }: Scorer, column: number): ScoreTable {
    return {
        scoreOf(league, side) {
            const key = 2 * league.figurePairs[column][side >> 1] + (side & 1);
            return table[key] === UNSCORED ? (table[key] = scoreOf(league, side)) : table[key];
        },
        sum({ histories, figurePairs }, from, to) {
            const pairs = figurePairs[column];
            const scores = table;
            let total = 0;
            for (let at = from; at < to; at++) {
                const side = histories[at];
                total += scores[2 * pairs[side >> 1] + (side & 1)];
            }
            return total;
        },
    };
}

/** Two pairs share a key of the same size as long as each figure fits four bits. A larger or missing one has these bits. */
const OVERFLOW = 0xf0f0;

function overTwoColumns({ scoreOf }: Scorer, one: number, other: number): ScoreTable {
    return {
        scoreOf(league, side) {
            const first = league.figurePairs[one][side >> 1];
            const second = league.figurePairs[other][side >> 1];
            if ((first | second) & OVERFLOW) return scoreOf(league, side);
            const key = 2 * first + 32 * second + (side & 1);
            return table[key] === UNSCORED ? (table[key] = scoreOf(league, side)) : table[key];
        },
        sum({ histories, figurePairs }, from, to) {
            const firsts = figurePairs[one];
            const seconds = figurePairs[other];
            const scores = table;
            let total = 0;
            for (let at = from; at < to; at++) {
                const side = histories[at];
                const first = firsts[side >> 1];
                const second = seconds[side >> 1];
                if ((first | second) & OVERFLOW) return UNCERTAIN;
                total += scores[2 * first + 32 * second + (side & 1)];
            }
            return total;
        },
    };
}

/** Empties the table, so the one made before must no longer be used. */
export function newScoreTable(scorer: Scorer): ScoreTable {
    table.fill(UNSCORED);
    const [one, other] = new Set(scorer.needs.map((figure) => TEAM_FIGURES.indexOf(figure) >> 1));
    return other === undefined ? overOneColumn(scorer, one) : overTwoColumns(scorer, one, other);
}
