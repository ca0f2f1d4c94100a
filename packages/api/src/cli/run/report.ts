import {
    FootballIndex,
    packLeague,
    unpackLeague,
    type LookBack,
    type MatchSummary,
    type NamedFilter,
    type Proof,
    type Snapshot,
} from '@football-filter/shared';

interface RunRequest {
    filter: NamedFilter;
    now: number;
    /** Also list the candidates that fail. */
    all: boolean;
    daysBack?: number;
}

export interface RunReport extends RunRequest {
    proofs: Proof[];
    candidateCount: number;
    back?: LookBack;
}

export function indexOf(snapshots: Snapshot[]): FootballIndex {
    return new FootballIndex(snapshots.map((snapshot) => unpackLeague(packLeague(snapshot))));
}

function lookBack(index: FootballIndex, filter: NamedFilter, days: number, now: number): LookBack {
    const steps = index.lookBack(filter, days, now);
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
}

export function runFilter(index: FootballIndex, request: RunRequest): RunReport {
    const { filter, now, all, daysBack } = request;
    const everything = { ...filter, criteria: [] };
    const prove = (matches: MatchSummary[]): Proof[] =>
        matches.flatMap(({ id, leagueId }) => index.proof(filter.criteria, id, now, leagueId) ?? []);

    if (daysBack === undefined) {
        const { matches, candidateCount } = index.run(all ? everything : filter, now);
        return { ...request, proofs: prove(matches), candidateCount };
    }
    const back = lookBack(index, filter, daysBack, now);
    const matches = (all ? lookBack(index, everything, daysBack, now) : back).latest(Infinity);
    return { ...request, proofs: prove(matches), candidateCount: back.all.matches, back };
}
