import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { ActionButton, Text } from '../common';
import { ServerDialog } from './ServerDialog';

/** The server's address, and the way to change it. */
export function ServerChoice(): ReactElement {
    const { t } = useTranslation();
    const { server } = useServices();
    const [changing, setChanging] = useState(false);
    return (
        <>
            <Text variant="bodyMedium">{server.address}</Text>
            <ActionButton
                mode="outlined"
                icon="server-network"
                label={t('settings.server.change')}
                onPress={() => setChanging(true)}
            />
            {changing && <ServerDialog onClose={() => setChanging(false)} />}
        </>
    );
}
