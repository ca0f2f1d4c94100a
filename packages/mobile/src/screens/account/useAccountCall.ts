import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackendFailure } from '@/services/http';

const EXPLAINED_REFUSALS = ['wrongCredentials', 'emailTaken', 'tooManyRequests'] as const;

interface AccountCall {
    busy: boolean;
    /** Why the last call failed, in the user's words. */
    failure: string | null;
    /** Resolves to whether the call worked. */
    attempt(call: () => Promise<void>): Promise<boolean>;
    forgetFailure(): void;
}

function reasonOf(error: unknown): 'timeout' | 'unreachable' | 'server' | (typeof EXPLAINED_REFUSALS)[number] {
    if (!(error instanceof BackendFailure)) return 'server';
    if (error.kind === 'refused') return EXPLAINED_REFUSALS.find((code) => code === error.code) ?? 'server';
    return error.kind === 'timeout' ? 'timeout' : 'unreachable';
}

export function useAccountCall(): AccountCall {
    const { t } = useTranslation();
    const [busy, setBusy] = useState(false);
    const [reason, setReason] = useState<ReturnType<typeof reasonOf> | null>(null);

    async function attempt(call: () => Promise<void>): Promise<boolean> {
        setBusy(true);
        setReason(null);
        const failed = await call().then(() => null, reasonOf);
        setReason(failed);
        setBusy(false);
        return failed === null;
    }

    return { busy, failure: reason && t(`account.failures.${reason}`), attempt, forgetFailure: () => setReason(null) };
}
