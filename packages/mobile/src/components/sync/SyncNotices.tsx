import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsLiveInterrupted } from '@/state/live/liveSlice';
import {
    refreshLeagues,
    selectDataTime,
    selectIsOffline,
    selectIsSample,
    selectIsSyncing,
    selectOutage,
    selectOutdatedCount,
    selectStorageProblem,
} from '@/state/sync';
import { useAppTheme } from '@/styles';
import { IconAction } from '../common';
import { NoticeStrip } from './NoticeStrip';

function ConnectionNotice(): ReactElement | null {
    const { t } = useTranslation();
    const { tints } = useAppTheme();
    const { moment } = useFormats();
    const dispatch = useAppDispatch();
    const offline = useAppSelector(selectIsOffline);
    const outage = useAppSelector(selectOutage);
    const outdated = useAppSelector(selectOutdatedCount);
    const liveInterrupted = useAppSelector(selectIsLiveInterrupted);
    const dataTime = useAppSelector(selectDataTime);
    const syncing = useAppSelector(selectIsSyncing);

    const withDataTime = (problem: string): string =>
        dataTime === null ? t('sync.notices.noData', { problem }) : t('sync.notices.dataFrom', { problem, time: moment(dataTime) });

    if (offline) return <NoticeStrip icon="wifi-off" tone="warning" message={withDataTime(t('sync.status.offline'))} />;
    if (!outage && outdated === 0) {
        return liveInterrupted ? (
            <NoticeStrip icon="cloud-alert-outline" tone="warning" message={t('sync.notices.noLive')} />
        ) : null;
    }

    const problem = outage ? t(`sync.faults.${outage.fault}`) : t('sync.notices.outdated', { count: outdated });
    return (
        <NoticeStrip icon="cloud-alert-outline" tone="warning" message={withDataTime(problem)}>
            <IconAction
                icon="refresh"
                label={t('common.retry')}
                color={tints.warning.text}
                disabled={syncing}
                onPress={() => void dispatch(refreshLeagues())}
            />
        </NoticeStrip>
    );
}

/** What is true of all the data on screen. Downloads and live refreshes that work add no line here, so they move no list. */
export function SyncNotices(): ReactElement {
    const { t } = useTranslation();
    const sample = useAppSelector(selectIsSample);
    const storageProblem = useAppSelector(selectStorageProblem);
    return (
        <>
            {sample && <NoticeStrip icon="flask-outline" tone="neutral" message={t('sync.notices.sample')} />}
            {storageProblem && (
                <NoticeStrip icon="database-off-outline" tone="warning" message={t(`sync.storage.${storageProblem}`)} />
            )}
            <ConnectionNotice />
        </>
    );
}
