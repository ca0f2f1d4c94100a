import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, MutedText, Panel } from '@/components/common';
import { OverallProgress } from '@/components/sync';
import { useFootballIndex } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { refreshLeagues, selectDataTime, selectIsOffline, selectIsSyncing } from '@/state/sync';

const MEGABYTE = 1_000_000;

/** In bytes, measured anew as leagues arrive; `null` where it is not known. */
function useStorageUsed(): number | null {
    const { football } = useServices();
    const index = useFootballIndex();
    const [bytes, setBytes] = useState<number | null>(null);
    useEffect(() => {
        football.storageUsed().then(setBytes, () => setBytes(null));
    }, [football, index]);
    return bytes;
}

export function DownloadsPanel(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formats = useFormats();
    const bytes = useStorageUsed();
    const dataTime = useAppSelector(selectDataTime);
    const offline = useAppSelector(selectIsOffline);
    const syncing = useAppSelector(selectIsSyncing);
    return (
        <Panel>
            <OverallProgress />
            {dataTime !== null && <MutedText>{t('settings.updated', { time: formats.moment(dataTime) })}</MutedText>}
            {bytes !== null && <MutedText>{t('settings.storage', { size: formats.number(bytes / MEGABYTE) })}</MutedText>}
            <ActionButton
                mode="tonal"
                icon="refresh"
                label={t('leagues.refresh')}
                disabled={offline}
                busy={syncing}
                onPress={() => void dispatch(refreshLeagues())}
            />
        </Panel>
    );
}
