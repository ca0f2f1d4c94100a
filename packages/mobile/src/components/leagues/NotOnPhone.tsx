import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/state/hooks';
import { selectSyncProgress } from '@/state/sync';
import { EmptyNotice } from '../common';

/** Stands in for a match or a team that no downloaded league has. */
export function NotOnPhone({ title }: { title: string }): ReactElement {
    const { t } = useTranslation();
    const mayCome = useAppSelector((state) => {
        const { total, missing } = selectSyncProgress(state);
        return total === 0 || missing > 0;
    });
    return (
        <EmptyNotice
            icon={mayCome ? 'cloud-download-outline' : 'magnify-close'}
            title={title}
            message={t(mayCome ? 'match.mayCome' : 'match.inNoLeague')}
            action={{ label: t('leagueProfile.toLeagues'), onPress: () => router.dismissTo('/competitions') }}
        />
    );
}
