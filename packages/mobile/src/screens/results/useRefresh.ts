import { useState } from 'react';
import { useAppDispatch } from '@/state/hooks';
import { refreshRun } from '@/state/results';

/** A list's props for pull to refresh. */
export function useRefresh(): { refreshing: boolean; onRefresh(): void } {
    const dispatch = useAppDispatch();
    const [refreshing, setRefreshing] = useState(false);
    return {
        refreshing,
        onRefresh() {
            setRefreshing(true);
            void dispatch(refreshRun()).finally(() => setRefreshing(false));
        },
    };
}
