import { router } from 'expo-router';
import { useAppDispatch } from '@/state/hooks';
import { until } from '@/state/listen';
import { openResults, type OpenedFilter } from '@/state/results';
import { selectLeaguesOpened } from '@/state/sync';

/** Shows a filter's results. With an `id`, their number becomes that filter's last match count. */
export function useRunFilter(): (filter: OpenedFilter) => void {
    const dispatch = useAppDispatch();
    async function run(filter: OpenedFilter): Promise<void> {
        await dispatch(until(selectLeaguesOpened));
        dispatch(openResults(filter));
        // Unlike a push, this opens one screen for a double tap.
        router.navigate('/results');
    }
    return (filter) => void run(filter);
}
