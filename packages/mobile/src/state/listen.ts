import { addListener, type UnknownAction, type UnsubscribeListener } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState } from './store';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Runs `effect` after each action that `predicate` accepts. Returns the function that stops it. */
export const listen =
    (
        predicate: (action: UnknownAction, state: RootState, before: RootState) => boolean,
        effect: () => void
    ): AppThunk<() => void> =>
    (dispatch) =>
        // The listener middleware answers this action with that function, which a thunk's `dispatch` is not typed to know.
        dispatch(addAppListener({ predicate, effect })) as unknown as UnsubscribeListener;

/** Resolves once the state is as asked. */
export const until =
    (isReached: (state: RootState) => boolean): AppThunk =>
    (dispatch, getState) =>
        new Promise((resolve) => {
            if (isReached(getState())) return resolve();
            const stop = dispatch(
                listen(
                    (_action, state) => isReached(state),
                    () => resolve(stop())
                )
            );
        });
