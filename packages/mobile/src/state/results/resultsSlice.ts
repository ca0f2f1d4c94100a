import type { NamedFilter } from '@football-filter/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { sampleWorldLeft } from '../sync';
import type { LeagueGaps } from './leagueGaps';

export interface OpenedFilter extends NamedFilter {
    /** A saved filter's id or a template's key. A draft has none. */
    id?: string;
}

/** The moment at which the opened filter was run. Results, misses, Look back and proofs all keep to it. */
export interface RunStamp {
    at: number;
    gaps: LeagueGaps | null;
}

interface ResultsState {
    filter: OpenedFilter | null;
    stamp: RunStamp | null;
    /** The ids of the list that a proof was last opened from, in its order. */
    proofOrder: readonly string[];
}

const initialState: ResultsState = { filter: null, stamp: null, proofOrder: [] };

export const resultsSlice = createSlice({
    name: 'results',
    initialState,
    reducers: {
        runChanged: (state, { payload }: PayloadAction<Partial<ResultsState>>) => ({ ...state, ...payload }),
    },
    extraReducers: (builder) => builder.addCase(sampleWorldLeft, ({ filter }) => ({ ...initialState, filter })),
});

export const selectOpenedFilter = (state: RootState): OpenedFilter | null => state.results.filter;

export const selectRunStamp = (state: RootState): RunStamp | null => state.results.stamp;

export const selectProofOrder = (state: RootState): readonly string[] => state.results.proofOrder;
