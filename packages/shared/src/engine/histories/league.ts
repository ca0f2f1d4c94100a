import { storedHistories } from './storedHistories';
import type { HistoryFamily } from './types';

/** A league has one list of its own, whatever the match. */
const ALWAYS_THE_FIRST = new Uint8Array(2 ** 15);

/** The matches of the fixture's competition, from the home side. */
export const leagueFamily: HistoryFamily = {
    hasTwins: true,
    historiesOf: (fixtures, choice, others) =>
        storedHistories(fixtures, choice, { kind: 'league', numbersIn: () => ALWAYS_THE_FIRST }, others),
    matchesOf: (_, { league }) => [{ league, includes: () => true }],
    nameOf: ({ league }) => league.name,
    cutoffOf: ({ cutoff }) => cutoff,
};
