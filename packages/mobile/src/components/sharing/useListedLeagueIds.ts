import { useMemo } from 'react';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeagues } from '@/state/sync';

/** A long choice of leagues travels as those of these that are left out. */
export function useListedLeagueIds(): string[] {
    const listed = useAppSelector(selectListedLeagues);
    return useMemo(() => listed.map(({ id }) => id), [listed]);
}
