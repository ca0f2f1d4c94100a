import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { BackendFailure } from '@/services/http';
import { parseServerAddress } from '@/services/server';
import { useAppDispatch } from '@/state/hooks';
import { changeServer } from '@/state/server/serverThunks';
import { ActionButton, AppDialog, DialogInput, InlineNote, MutedText } from '../common';

/** Takes another server's address, and keeps it only if a backend answers there. */
export function ServerDialog({ onClose }: { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { server } = useServices();
    const [typed, setTyped] = useState(server.address);
    const [problem, setProblem] = useState<string | null>(null);
    const [busy, setBusy] = useState(false);

    function type(text: string): void {
        setTyped(text);
        setProblem(null);
    }

    async function connect(): Promise<void> {
        const address = parseServerAddress(typed);
        if (!address) return setProblem(t('settings.server.problems.notAnAddress'));
        if (busy) return;
        setBusy(true);
        try {
            await dispatch(changeServer(address));
            onClose();
        } catch (error) {
            setProblem(error instanceof BackendFailure ? t(`settings.server.problems.${error.kind}`) : t('common.saveFailed'));
            setBusy(false);
        }
    }

    return (
        <AppDialog
            title={t('settings.server.change')}
            onDismiss={onClose}
            actions={
                <>
                    <ActionButton mode="text" label={t('common.cancel')} onPress={onClose} />
                    <ActionButton label={t('settings.server.connect')} busy={busy} onPress={connect} />
                </>
            }
        >
            <DialogInput
                label={t('settings.server.address')}
                value={typed}
                error={problem !== null}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={type}
                onSubmitEditing={connect}
            />
            {problem && <InlineNote tone="fail" message={problem} />}
            <MutedText>{t('settings.server.effect')}</MutedText>
            {server.address !== server.builtInAddress && (
                <ActionButton mode="outlined" label={t('settings.server.reset')} onPress={() => type(server.builtInAddress)} />
            )}
        </AppDialog>
    );
}
