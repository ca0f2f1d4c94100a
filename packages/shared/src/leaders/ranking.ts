import type { StoredLeague } from '../football';
import { BOARD_LENGTH, leastOnBoard, type Board, type BoardMeasure } from './boards';
import { CONTENDERS, type Contender } from './contenders';

export interface Leader extends Contender {
    rank: number;
}

const byStanding = (a: Contender, b: Contender): number =>
    b.value - a.value || (b.matches ?? 0) - (a.matches ?? 0) || Number(a.name > b.name) - Number(a.name < b.name);

/** The top 50, highest first. Equal values share a rank, and are listed by the size of their sample, then by name. */
export function rankLeaders<Of extends Board>(leagues: readonly StoredLeague[], board: Of, key: BoardMeasure<Of>): Leader[] {
    const contenders = CONTENDERS[board](leagues, key);
    const floor = leastOnBoard(contenders.map(({ value }) => value));
    const top = contenders
        .filter(({ value }) => value >= floor)
        .sort(byStanding)
        .slice(0, BOARD_LENGTH);
    return top.map((leader) => ({ ...leader, rank: 1 + top.findIndex(({ value }) => value === leader.value) }));
}
