import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useBrowserGuard } from './useBrowserGuard';

/** Asks before the builder closes. A screen that opens over it, as Results does, closes nothing. */
export function useLeaveGuard(unsaved: boolean): void {
    const { t } = useTranslation();
    const confirm = useConfirmation();
    const [discarded, setDiscarded] = useState(false);

    useBrowserGuard(unsaved && !discarded);
    usePreventRemove(unsaved && !discarded, async ({ repeat }) => {
        const discard = await confirm({
            title: t('builder.leave.title'),
            message: t('builder.leave.message'),
            confirmLabel: t('builder.leave.discard'),
            cancelLabel: t('builder.leave.stay'),
            destructive: true,
        });
        if (!discard) return;
        setDiscarded(true);
        repeat();
    });
}
