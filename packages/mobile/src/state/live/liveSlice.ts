import { isInPlay, type MatchSummary } from '@football-filter/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSameMatch, withLiveUpdate } from '@/services/following/matchProgress';
import type { RootState } from '../store';
import { leaguesForgotten, sampleWorldLeft } from '../sync/syncSlice';

interface LiveState {
    /** The few matches that have had a live update since the app started, by id. */
    matches: Record<string, MatchSummary>;
    /** The backend did not answer when it was last asked about a match in play. */
    interrupted: boolean;
}

const initialState: LiveState = { matches: {}, interrupted: false };

export const liveSlice = createSlice({
    name: 'live',
    initialState,
    reducers: {
        matchesSeen({ matches }, { payload }: PayloadAction<MatchSummary[]>) {
            for (const match of payload) {
                const known = matches[match.id];
                const next = withLiveUpdate(known ?? match, match);
                if (!known || !isSameMatch(known, next)) matches[match.id] = next;
            }
        },

        /** Clears the match minutes, which are soon wrong without updates. */
        contactLost(state, { payload: asked }: PayloadAction<readonly MatchSummary[]>) {
            for (const match of Object.values(state.matches)) match.minute = null;
            state.interrupted ||= asked.some((match) => isInPlay((state.matches[match.id] ?? match).status));
        },

        contactMade(state) {
            state.interrupted = false;
        },
    },
    extraReducers: (builder) => builder.addCase(sampleWorldLeft, () => initialState).addCase(leaguesForgotten, () => initialState),
});

export const selectIsLiveInterrupted = (state: RootState): boolean => state.live.interrupted;

export const selectLiveUpdate = (state: RootState, matchId: string): MatchSummary | undefined => state.live.matches[matchId];

export const selectFreshest = (state: RootState, match: MatchSummary): MatchSummary =>
    withLiveUpdate(match, selectLiveUpdate(state, match.id));
