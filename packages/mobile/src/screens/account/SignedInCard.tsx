import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, InlineNote, MutedText, Panel, Text } from '@/components/common';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { eraseAccount, signOut } from '@/state/account/accountThunks';
import { useAppDispatch } from '@/state/hooks';
import { useAccountCall } from './useAccountCall';

export function SignedInCard({ email }: { email: string }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const confirm = useConfirmation();
    const tell = useSnackbar();
    const { busy, failure, attempt } = useAccountCall();

    async function erase(): Promise<void> {
        const agreed = await confirm({
            title: t('account.erase.title'),
            message: t('account.erase.message'),
            confirmLabel: t('common.delete'),
            destructive: true,
        });
        if (agreed && (await attempt(() => dispatch(eraseAccount())))) tell(t('account.erase.done'));
    }

    return (
        <Panel>
            <View>
                <MutedText>{t('account.signedInAs')}</MutedText>
                <Text variant="titleMedium">{email}</Text>
            </View>
            <ActionButton
                mode="outlined"
                icon="logout"
                label={t('account.signOut')}
                disabled={busy}
                onPress={() => dispatch(signOut())}
            />
            {failure && <InlineNote tone="fail" message={failure} />}
            <ActionButton mode="text" destructive label={t('account.erase.action')} busy={busy} onPress={erase} />
        </Panel>
    );
}
