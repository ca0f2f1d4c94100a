import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { store } from '@/instance';
import { selectIsSignedIn } from '@/state/account/accountSlice';
import { catchUpInBackground } from '@/state/favourites/following';

const TASK_NAME = 'catch-up';

/** The least that Android allows. Both systems take it as a wish. */
const MINUTES_BETWEEN_RUNS = 15;

defineTask(TASK_NAME, () =>
    store.dispatch(catchUpInBackground()).then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed
    )
);

// Only an account gets notifications, so nobody else's phone is woken.
let registered = false;
store.subscribe(() => {
    if (selectIsSignedIn(store.getState()) === registered) return;
    registered = !registered;
    const change = registered
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS })
        : unregisterTaskAsync(TASK_NAME);
    // Where the system forbids background work, the app still catches up whenever it is opened.
    change.catch(() => undefined);
});
