import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/state/hooks';
import { selectOpenedFilter } from '@/state/results';
import { EmptyNotice, Page } from '../common';
import { AppHeader } from '../shell/AppHeader';
import { useFrozenRun, type FrozenRun } from './useFrozenRun';

/** A screen that has no filter to show, with the way to one. */
export function NoFilter({ title, reason }: { title: string; reason: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <AppHeader title={title} />
            <Page>
                <EmptyNotice
                    icon="filter-outline"
                    title={reason}
                    action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
                />
            </Page>
        </>
    );
}

interface RunGateProps {
    /** The screen's title until there is a run to show. */
    title: string;
    children(run: FrozenRun): ReactElement;
}

/** Shows a screen of the opened filter's run. */
export function RunGate({ title, children }: RunGateProps): ReactElement {
    const { t } = useTranslation();
    const filter = useAppSelector(selectOpenedFilter);
    const run = useFrozenRun();
    if (run) return children(run);
    return filter ? <AppHeader title={title} /> : <NoFilter title={title} reason={t('results.noFilter')} />;
}
