import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectListedLeague } from '@/state/leagues';
import { resyncLeague, selectLeagueDownload } from '@/state/sync';
import { EmptyNotice } from '../common';
import { downloadProblem } from './downloadProblem';

/** Stands in for a league that is not on the phone: it failed, it is on its way, or the backend has none such. */
export function UnavailableLeague({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const dispatch = useAppDispatch();
    const isListed = useAppSelector((state) => selectListedLeague(state, id) !== undefined);
    const download = useAppSelector((state) => selectLeagueDownload(state, id));
    const problem = downloadProblem(t, formats, download);
    if (problem) {
        return (
            <EmptyNotice
                icon="cloud-alert-outline"
                title={t('leagueProfile.failed')}
                message={problem}
                action={{ label: t('common.retry'), onPress: () => void dispatch(resyncLeague(id)) }}
            />
        );
    }
    return (
        <EmptyNotice
            icon={isListed ? 'cloud-download-outline' : 'magnify-close'}
            title={t(isListed ? 'leagueProfile.notDownloaded' : 'leagues.notFound.title')}
            action={{ label: t('leagueProfile.toLeagues'), onPress: () => router.dismissTo('/competitions') }}
        />
    );
}
