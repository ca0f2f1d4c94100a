import type { MatchSummary } from '@football-filter/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { withLiveUpdate } from '@/services/following/matchProgress';
import type { RootState } from '../store';
import { sampleWorldLeft } from '../sync/syncSlice';

/** The few matches that have had a live update since the app started, by id. */
type LiveState = Record<string, MatchSummary>;

const initialState: LiveState = {};

export const liveSlice = createSlice({
    name: 'live',
    initialState,
    reducers: {
        matchesSeen(state, { payload }: PayloadAction<MatchSummary[]>) {
            for (const match of payload) {
                const next = withLiveUpdate(state[match.id] ?? match, match);
                if (!shallowEqual(state[match.id], next)) state[match.id] = next;
            }
        },

        /** A minute that cannot be renewed is soon wrong. */
        contactLost(state) {
            for (const match of Object.values(state)) match.minute = null;
        },
    },
    extraReducers: (builder) => builder.addCase(sampleWorldLeft, () => initialState),
});

export const selectLiveUpdate = (state: RootState, matchId: string): MatchSummary | undefined => state.live[matchId];

export const selectFreshest = (state: RootState, match: MatchSummary): MatchSummary =>
    withLiveUpdate(match, selectLiveUpdate(state, match.id));
