import { isInPlay, type MatchState, type MatchSummary } from '@football-filter/shared';
import { isLiveOrDue, isSameResult, withLiveUpdate } from '@/services/following/matchProgress';
import { selectFavourite, selectStarredMatches } from '../favourites/favouritesSlice';
import { updateFavouriteMatches } from '../favourites/favouriteThunks';
import type { AppThunk } from '../store';
import { resyncLeague } from '../sync';
import { liveSlice, selectFreshest, selectLiveUpdate } from './liveSlice';

const { matchesSeen, contactLost, contactMade } = liveSlice.actions;

/** Every live update comes in through here. */
const takeLiveUpdates =
    (matches: MatchSummary[]): AppThunk =>
    (dispatch) => {
        dispatch(matchesSeen(matches));
        return dispatch(updateFavouriteMatches(matches));
    };

/** A result changes its league's table and every record in it, so a league whose snapshot lacks this result is downloaded again. */
const takeBackendUpdates =
    (matches: MatchSummary[]): AppThunk =>
    (dispatch, getState, { football }) => {
        function isNewResult(match: MatchSummary): boolean {
            const heard = selectLiveUpdate(getState(), match.id);
            if (match.status !== 'finished' || (heard && isSameResult(heard, match))) return false;
            return !isSameResult(football.index().findMatch(match.id, match.leagueId) ?? match, match);
        }
        for (const leagueId of new Set(matches.filter(isNewResult).map((match) => match.leagueId))) {
            void dispatch(resyncLeague(leagueId));
        }
        return dispatch(takeLiveUpdates(matches));
    };

/** Asks the backend how these matches stand. Where it does not answer, they stay as last known. */
export const refreshMatches =
    (matches: readonly MatchSummary[]): AppThunk =>
    async (dispatch, _getState, { backend }) => {
        if (matches.length === 0) return;
        const states = await backend.live(matches.map(({ id }) => id)).catch(() => null);
        if (!states) return void dispatch(contactLost(matches));
        dispatch(contactMade());

        const statesById = new Map(states.map((state) => [state.id, state]));
        const answered = matches.filter(({ id }) => statesById.has(id));
        await dispatch(takeBackendUpdates(answered.map((match) => withLiveUpdate(match, statesById.get(match.id)))));
    };

export const pollLiveMatches =
    (listed: readonly MatchSummary[]): AppThunk =>
    (dispatch, getState, { clock }) => {
        const [state, now] = [getState(), clock()];
        const freshest = listed.map((match) => selectFreshest(state, match));
        return dispatch(refreshMatches(freshest.filter((match) => isLiveOrDue(match, now))));
    };

export const takePushedMatch =
    (state: MatchState): AppThunk =>
    async (dispatch, getState) => {
        const favourite = selectFavourite(getState(), state.id);
        if (favourite) await dispatch(takeBackendUpdates([withLiveUpdate(selectFreshest(getState(), favourite.match), state)]));
    };

/** Passes on what each newly downloaded league says of the matches that the app is keeping track of. */
export const followSnapshots =
    (): AppThunk<() => void> =>
    (dispatch, getState, { football }) => {
        let seen = new Set(football.announced().leagues);
        return football.subscribe(() => {
            const index = football.announced();
            const renewed = new Set(index.leagues.filter((league) => !seen.has(league)).map(({ league }) => league.id));
            seen = new Set(index.leagues);

            const tracked = [...Object.values(getState().live.matches), ...selectStarredMatches(getState())];
            const updates = tracked.flatMap(({ id, leagueId, status }) => {
                const match = renewed.has(leagueId) ? index.findMatch(id, leagueId) : null;
                // A snapshot has no minute and may be seconds old, so of a match in play it can only tell that it has stopped.
                const isBehind = match && isInPlay(status) && (match.status === 'scheduled' || isInPlay(match.status));
                return match && !isBehind ? [match] : [];
            });
            if (updates.length > 0) void dispatch(takeLiveUpdates(updates));
        });
    };
