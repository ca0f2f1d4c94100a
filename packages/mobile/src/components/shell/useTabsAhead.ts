import { useEffect, useState } from 'react';
import { useAppSelector } from '@/state/hooks';
import { selectLeaguesOpened, selectSyncProgress } from '@/state/sync';
import { SCREEN_MODULES } from './screenModules';
import { TABS } from './TabBar';

const unloaded = [...SCREEN_MODULES];

/**
 * Prepares for the first taps while the user is still reading: it runs the screens' modules, then draws the tabs one at a time.
 * Gives how many tabs are to be drawn by now. While leagues arrive it waits, since each would redraw them.
 */
export function useTabsAhead(): number {
    const isCalm = useAppSelector((state) => selectLeaguesOpened(state) && selectSyncProgress(state).waiting === 0);
    const [count, setCount] = useState(1);

    useEffect(() => {
        // Safari has no idle callbacks.
        if (!isCalm || count === TABS.length || !globalThis.requestIdleCallback) return;
        let request = requestIdleCallback(function advance(deadline) {
            if (unloaded.length === 0) return setCount(count + 1);
            do unloaded.pop()?.();
            while (unloaded.length > 0 && deadline.timeRemaining() > 0);
            request = requestIdleCallback(advance);
        });
        return () => cancelIdleCallback(request);
    }, [isCalm, count]);
    return count;
}
