import { fitBoardQuery, type BoardQuery, type WantedBoard } from '@football-filter/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

type LeadersParams = { league?: string; board?: string; measure?: string };

/**
 * The league is part of the address. A league's profile also names a board there, which holds until the next choice.
 * Other choices stay out of the address, since changing it redraws the navigators.
 */
export function useBoardQuery(): [BoardQuery, (change: WantedBoard) => void] {
    const { league: leagueId = '', board, measure } = useLocalSearchParams<LeadersParams>();
    const [chosen, setChosen] = useState<WantedBoard>({});
    const wanted = useMemo(() => (board ? { board, measure } : chosen), [board, measure, chosen]);
    const query = useMemo(() => fitBoardQuery({ ...wanted, leagueId }), [wanted, leagueId]);

    const choose = (change: WantedBoard): void => {
        setChosen({ ...wanted, ...change });
        // Comparing leagues undoes the choice of one.
        const league = change.board === 'leagues' ? '' : (change.leagueId ?? leagueId);
        if (board || league !== leagueId) router.setParams({ league, board: undefined, measure: undefined });
    };
    return [query, choose];
}
