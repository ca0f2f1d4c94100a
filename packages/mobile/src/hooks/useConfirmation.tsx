import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppDialog, OverlayHost, Text } from '@/components/common';

interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;

const ConfirmationContext = createContext<Ask>(() => Promise.reject(new Error('useConfirmation needs its provider')));

/** `if (await confirm({ … }))`, so that screens hold no dialog state. */
export function useConfirmation(): Ask {
    return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState<Question & { resolve(confirmed: boolean): void }>();
    const ask = useCallback<Ask>((question) => new Promise((resolve) => setOpen({ ...question, resolve })), []);

    const answer = (confirmed: boolean): void => {
        open?.resolve(confirmed);
        setOpen(undefined);
    };

    return (
        <OverlayHost>
            <ConfirmationContext value={ask}>{children}</ConfirmationContext>
            {open && (
                <AppDialog
                    title={open.title}
                    onDismiss={() => answer(false)}
                    actions={
                        <>
                            <ActionButton
                                mode="text"
                                label={open.cancelLabel ?? t('common.cancel')}
                                onPress={() => answer(false)}
                            />
                            <ActionButton destructive={open.destructive} label={open.confirmLabel} onPress={() => answer(true)} />
                        </>
                    }
                >
                    <Text variant="bodyMedium">{open.message}</Text>
                </AppDialog>
            )}
        </OverlayHost>
    );
}
