import { router } from 'expo-router';
import { useAppDispatch } from '@/state/hooks';
import { openFilter, type OpenedFilter } from '@/state/results';

/** Opens Look back on a filter, saved or not. That is no run, so it leaves the filter's last count alone. */
export function useLookBack(): (filter: OpenedFilter) => void {
    const dispatch = useAppDispatch();
    return (filter) => {
        dispatch(openFilter(filter));
        router.navigate('/look-back');
    };
}
