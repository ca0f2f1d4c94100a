import type { MatchSummary } from '@football-filter/shared';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useAppDispatch } from '@/state/hooks';
import { chooseProofOrder } from '@/state/results';
import { useAppTheme } from '@/styles';
import type { RowContext } from './FixtureRow';
import { openProof } from './openProof';
import type { FrozenRun } from './useFrozenRun';
import { useRowLayout, type ListKind } from './useRowLayout';
import { useRowReader } from './useRowReader';

interface RowOptions extends Pick<RowContext, 'withDay' | 'withLeague' | 'sortedBy'> {
    kind: ListKind;
    /** The list as it is shown, which a proof steps through. */
    shown: readonly MatchSummary[];
}

/** It stays the same while a list is searched or folded, so the rows that remain are not drawn again. */
export function useRowContext(run: FrozenRun, { kind, shown, withDay, withLeague, sortedBy }: RowOptions): RowContext {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formats = useFormats();
    const theme = useAppTheme();
    const layout = useRowLayout(run.filter.criteria, kind);
    const read = useRowReader(run);

    const order = useRef(shown);
    useLayoutEffect(() => {
        order.current = shown;
    }, [shown]);

    return useMemo(() => {
        function open({ id }: MatchSummary): void {
            dispatch(chooseProofOrder(order.current));
            openProof(id);
        }
        return { t, formats, theme, layout, read, withDay, withLeague, withStar: kind !== 'played', sortedBy, open };
    }, [dispatch, formats, kind, layout, read, sortedBy, t, theme, withDay, withLeague]);
}
