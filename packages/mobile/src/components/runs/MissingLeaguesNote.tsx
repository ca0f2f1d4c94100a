import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/state/hooks';
import type { LeagueGaps } from '@/state/results';
import { selectSyncStatus } from '@/state/sync';
import { EmptyNotice, InlineNote } from '../common';

const ICON = 'cloud-download-outline';

export function MissingLeaguesNote({ count }: { count: number }): ReactElement | null {
    const { t } = useTranslation();
    if (count === 0) return null;
    return <InlineNote tone="warning" icon={ICON} message={t('results.gaps.leagues', { count })} />;
}

/** What a run lacks: fixtures of the filter's own leagues, or only teams' matches in others. A proof can lack only the latter. */
export function LeagueGapsNote({ gaps, ofHistory }: { gaps: LeagueGaps | null; ofHistory?: boolean }): ReactElement | null {
    const { t } = useTranslation();
    if (!gaps || gaps.everything) return null;
    if (gaps.chosen > 0 && !ofHistory) return <MissingLeaguesNote count={gaps.chosen} />;
    return <InlineNote tone="warning" icon={ICON} message={t('results.gaps.history')} />;
}

/** Whether an empty answer may be due to leagues that are not on the phone. */
export const lacksFixtures = (gaps: LeagueGaps | null): boolean => !!gaps && (gaps.everything || gaps.chosen > 0);

/** Stands in for an empty answer while `lacksFixtures`. */
export function AwaitingLeagues(): ReactElement {
    const { t } = useTranslation();
    const status = useAppSelector(selectSyncStatus);
    const state = status === 'downloading' || status === 'checking' ? 'downloading' : 'stalled';
    return <EmptyNotice icon={ICON} title={t(`results.gaps.${state}.title`)} message={t(`results.gaps.${state}.message`)} />;
}
