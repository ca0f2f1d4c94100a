import { rankLeaders, type BoardQuery, type Ranking } from '@football-filter/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFootballIndex } from '@/hooks/useFootball';

/**
 * The latest ranking, which names the query it answers; `null` before the first. Ranking reads every match of every league,
 * so it waits until the tap has been drawn, and downloads cause none while another screen is in front.
 */
export function useRanking(query: BoardQuery): Ranking | null {
    const index = useFootballIndex();
    const focused = useIsFocused();
    const [ranking, setRanking] = useState<Ranking | null>(null);
    useEffect(() => {
        if (!focused) return;
        const timer = setTimeout(() => setRanking(rankLeaders(index, query)));
        return () => clearTimeout(timer);
    }, [index, query, focused]);
    return ranking;
}
