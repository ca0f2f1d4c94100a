import type { FilterRun } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '@/components/common';
import { AwaitingLeagues, lacksFixtures } from '@/components/runs/MissingLeaguesNote';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import type { HeaderAction } from '@/components/shell/AppHeader';
import type { ResultsView } from './useResultsView';

interface NoResultsProps {
    run: FrozenRun;
    outcome: FilterRun;
    view: ResultsView;
    edit: HeaderAction;
}

/** Why the list is empty, and what to do about it. */
export function NoResults({ run, outcome: { matches, candidateCount }, view, edit }: NoResultsProps): ReactElement {
    const { t } = useTranslation();
    if (matches.length > 0) {
        const onOtherDay = view.days.some(({ count }) => count > 0);
        const action = onOtherDay ? { label: t('results.notFound.allDays'), onPress: () => view.change({ day: null }) } : undefined;
        const message = t(onOtherDay ? 'results.notFound.otherDay' : 'results.notFound.inMisses');
        return <EmptyNotice icon="magnify" title={t('results.notFound.title')} message={message} action={action} />;
    }
    if (lacksFixtures(run.gaps)) return <AwaitingLeagues />;
    return (
        <EmptyNotice
            icon={candidateCount > 0 ? 'filter-remove-outline' : 'calendar-blank-outline'}
            title={t('results.empty.title')}
            message={t(candidateCount > 0 ? 'results.empty.tooStrict' : 'results.empty.noFixtures')}
            action={edit}
        />
    );
}
