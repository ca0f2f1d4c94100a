import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/state/hooks';
import { selectOpenedFilter } from '@/state/results';
import { EmptyNotice, Page, ScreenTitle } from '../common';
import { useFrozenRun, type FrozenRun } from './useFrozenRun';

interface RunGateProps {
    /** The screen's title until there is a run to show. */
    title: string;
    children(run: FrozenRun): ReactElement;
}

/** Shows a screen of the held run, or the way to start one. */
export function RunGate({ title, children }: RunGateProps): ReactElement {
    const { t } = useTranslation();
    const filter = useAppSelector(selectOpenedFilter);
    const run = useFrozenRun();
    if (run) return children(run);

    return (
        <Page>
            <ScreenTitle title={title} />
            {!filter && (
                <EmptyNotice
                    icon="filter-outline"
                    title={t('results.noFilter')}
                    action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
                />
            )}
        </Page>
    );
}
