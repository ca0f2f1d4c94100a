import type { NamedFilter } from '@football-filter/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { sampleWorldLeft } from '../sync';

export interface OpenedFilter extends NamedFilter {
    /** A saved filter's id or a template's key. A draft has none. */
    id?: string;
}

/** The moment at which the opened filter was run. Results, misses and proofs all keep to it. */
export interface RunStamp {
    at: number;
    missingLeagues: number;
}

interface ResultsState {
    filter: OpenedFilter | null;
    stamp: RunStamp | null;
}

const initialState: ResultsState = { filter: null, stamp: null };

export const resultsSlice = createSlice({
    name: 'results',
    initialState,
    reducers: {
        resultsChanged: (_state, { payload }: PayloadAction<ResultsState>) => payload,
    },
    extraReducers: (builder) => builder.addCase(sampleWorldLeft, (state) => ({ ...state, stamp: null })),
});

export const selectOpenedFilter = (state: RootState): OpenedFilter | null => state.results.filter;

export const selectRunStamp = (state: RootState): RunStamp | null => state.results.stamp;
