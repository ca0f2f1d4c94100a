import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTemplates } from '@/components/filters/useTemplates';
import { NoFilter } from '@/components/runs/RunGate';
import { useFootballIndex } from '@/hooks/useFootball';
import { useServices } from '@/hooks/useServices';
import { selectSavedFiltersById } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';
import { findLeagueGaps } from '@/state/results';
import { selectListedLeagues } from '@/state/sync';
import { ProofPage } from './ProofPage';

/** A match's proof under a saved filter or a template, on the leagues as they are now. It leaves the opened run alone. */
export function SavedFilterProof({ filterId, matchId }: { filterId: string; matchId: string }): ReactElement {
    const { t } = useTranslation();
    const [at] = useState(useServices().clock);
    const index = useFootballIndex();
    const listed = useAppSelector(selectListedLeagues);
    const template = useTemplates().find(({ id }) => id === filterId);
    const filter =
        useAppSelector((state) => Object.values(selectSavedFiltersById(state)).find(({ id }) => id === filterId)) ?? template;
    const run = useMemo(
        () => filter && { filter, index, at, gaps: findLeagueGaps(index, listed, filter) },
        [at, filter, index, listed]
    );

    return run ? (
        <ProofPage run={run} matchId={matchId} />
    ) : (
        <NoFilter title={t('proof.title')} reason={t('proof.unknownFilter')} />
    );
}
