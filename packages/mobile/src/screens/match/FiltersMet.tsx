import type { FilterQuery, FootballIndex, MatchSummary } from '@football-filter/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText, SectionHeading, ToneChip } from '@/components/common';
import { LinkRow, RowsPanel } from '@/components/matches/LinkRow';
import { openProof } from '@/components/runs/openProof';
import { useServices } from '@/hooks/useServices';
import { selectSavedFilterAsking, selectSavedFilters } from '@/state/filters/filtersSlice';
import { useAppSelector } from '@/state/hooks';
import { selectOpenedFilter } from '@/state/results';
import type { RootState } from '@/state/store';

/** A match that was starred from a template or a draft keeps its proof through the filter that was run last. */
function selectUnsavedLastRun(state: RootState): ReturnType<typeof selectOpenedFilter> {
    const filter = selectOpenedFilter(state);
    return filter && !selectSavedFilterAsking(state, filter) ? filter : null;
}

/** The filters whose leagues and criteria the match meets, however far off it is. Each leads to its proof. */
export function FiltersMet({ index, match }: { index: FootballIndex; match: MatchSummary }): ReactElement | null {
    const { t } = useTranslation();
    const { clock } = useServices();
    const saved = useAppSelector(selectSavedFilters);
    const lastRun = useAppSelector(selectUnsavedLastRun);

    const met = useMemo(() => {
        const isMet = ({ leagueIds, criteria }: FilterQuery): boolean =>
            (leagueIds.length === 0 || leagueIds.includes(match.leagueId)) &&
            !!index.verdict(criteria, match.id, clock(), match.leagueId)?.passed;
        const unsaved = lastRun ? [{ ...lastRun, id: undefined, name: lastRun.name || t('match.lastRun') }] : [];
        return [...saved, ...unsaved].filter(isMet);
    }, [index, match, saved, lastRun, clock, t]);

    if (saved.length === 0 && met.length === 0) return null;
    return (
        <>
            <SectionHeading title={t('match.filtersMet')} />
            {met.length === 0 ? (
                <MutedText variant="bodyMedium">{t('match.noFilterMet')}</MutedText>
            ) : (
                <RowsPanel>
                    {met.map(({ id, name }) => (
                        <LinkRow
                            key={id ?? ''}
                            title={name}
                            label={`${name}, ${t('match.proof')}`}
                            onPress={() => openProof(match.id, id)}
                        >
                            <ToneChip tone="pass" icon="check" label={t('match.proof')} />
                        </LinkRow>
                    ))}
                </RowsPanel>
            )}
        </>
    );
}
