import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { refreshLeagues, selectSyncStatus } from '@/state/sync';
import { EmptyNotice } from '../common';

/** Stands in for the leagues until the first list has come. */
export function NoLeaguesYet(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectSyncStatus);
    if (status === 'offline')
        return <EmptyNotice icon="wifi-off" title={t('leagues.empty.title')} message={t('leagues.empty.offline')} />;
    if (status !== 'outage') return <EmptyNotice icon="cloud-download-outline" title={t('leagues.empty.loading')} />;
    return (
        <EmptyNotice
            icon="cloud-alert-outline"
            title={t('leagues.empty.title')}
            message={t('leagues.empty.outage')}
            action={{ label: t('leagues.refresh'), onPress: () => void dispatch(refreshLeagues()) }}
        />
    );
}
