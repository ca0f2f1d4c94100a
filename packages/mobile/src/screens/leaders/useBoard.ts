import {
    fitBoardQuery,
    rankLeaders,
    type BoardQuery,
    type FootballIndex,
    type Ranking,
    type WantedBoard,
} from '@football-filter/shared';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useFootballIndex } from '@/hooks/useFootball';

type LeadersParams = { league?: string; board?: string; measure?: string };

interface ShownBoard {
    query: BoardQuery;
    /** The latest, which names the query that it answers; `null` before the first. */
    ranking: Ranking | null;
    choose(change: WantedBoard): void;
}

/**
 * The league is part of the address. A league's profile also names a board there, which holds until the next choice.
 * Other choices stay out of the address, since changing it redraws the navigators.
 *
 * Ranking reads every match of every league, so it never runs during a render: a choice ranks at once, and a new address
 * or new data just after the screen is drawn, and after the first time only while it is in front.
 */
export function useBoard(): ShownBoard {
    const index = useFootballIndex();
    const focused = useIsFocused();
    const { league: leagueId = '', board, measure } = useLocalSearchParams<LeadersParams>();
    const [chosen, setChosen] = useState<WantedBoard>({});
    const [ranked, setRanked] = useState<{ index: FootballIndex; ranking: Ranking }>();
    const wanted = useMemo(() => (board ? { board, measure } : chosen), [board, measure, chosen]);
    const query = useMemo(() => fitBoardQuery({ ...wanted, leagueId }), [wanted, leagueId]);

    const isDue = (focused || !ranked) && !(ranked?.index === index && shallowEqual(ranked.ranking.query, query));
    useEffect(() => {
        if (!isDue) return;
        const timer = setTimeout(() => setRanked({ index, ranking: rankLeaders(index, query) }));
        return () => clearTimeout(timer);
    }, [isDue, index, query]);

    const choose = (change: WantedBoard): void => {
        // Comparing leagues undoes the choice of one.
        const next = { ...wanted, leagueId: change.board === 'leagues' ? '' : leagueId, ...change };
        setChosen(next);
        if (board || next.leagueId !== leagueId) router.setParams({ league: next.leagueId, board: undefined, measure: undefined });
        else setRanked({ index, ranking: rankLeaders(index, fitBoardQuery(next)) });
    };
    return { query, ranking: ranked?.ranking ?? null, choose };
}
