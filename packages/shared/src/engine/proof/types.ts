import type { MatchSummary } from '../../football';
import type { Evaluation } from '../evaluation';
import type { Fixture } from '../fixtureColumns';
import type { PartProof, PartVerdict } from '../types';

/** One match to be judged, with an evaluation that holds it alone. */
export interface Question {
    fixture: Fixture;
    evaluation: Evaluation;
    now: number;
}

/** What a part read. Its evidence is put together only when a proof is opened. */
export interface PartFindings extends Pick<
    PartVerdict,
    'missing' | 'available' | 'skipped' | 'fillsWindow' | 'unresolvedInStreak'
> {
    unresolvedMatches: MatchSummary[];
    evidence(): Pick<PartProof, 'rows' | 'calculation' | 'table'>;
}

export const NOTHING_READ: Omit<PartFindings, 'missing'> = {
    available: 0,
    skipped: 0,
    fillsWindow: false,
    unresolvedInStreak: 0,
    unresolvedMatches: [],
    evidence: () => ({ rows: [], calculation: null, table: null }),
};
