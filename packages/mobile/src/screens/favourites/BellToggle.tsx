import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/common';
import { useFavouriteChanges } from '@/components/favourites/useFavouriteChanges';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { Favourite } from '@/services/following/favouriteStorage';
import { selectIsSignedIn, selectPermission } from '@/state/account/accountSlice';
import { useAppSelector } from '@/state/hooks';
import { useAppTheme } from '@/styles';

export function BellToggle({ favourite: { match, notify } }: { favourite: Favourite }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const confirm = useConfirmation();
    const { turnBellOn, turnBellOff } = useFavouriteChanges();
    const signedIn = useAppSelector(selectIsSignedIn);
    const permission = useAppSelector(selectPermission);
    const { id, home, away } = match;

    async function promptSignIn(): Promise<void> {
        const agreed = await confirm({
            title: t('favourites.bell.signInTitle'),
            message: t('favourites.bell.signInMessage'),
            confirmLabel: t('account.signIn'),
            cancelLabel: t('favourites.bell.notNow'),
        });
        if (agreed) router.push({ pathname: '/profile', params: { bell: id } });
    }

    if (signedIn && permission === 'denied') {
        return (
            <IconAction
                icon="bell-off-outline"
                label={t('account.permission.enableInSettings')}
                color={colors.onSurfaceVariant}
                onPress={() => turnBellOn(id)}
            />
        );
    }
    if (signedIn && permission === 'granted' && notify) {
        return (
            <IconAction
                icon="bell-ring"
                label={t('favourites.bell.turnOff', { home, away })}
                color={colors.primary}
                onPress={() => turnBellOff(id)}
            />
        );
    }
    return (
        <IconAction
            icon="bell-outline"
            label={t('favourites.bell.turnOn', { home, away })}
            color={colors.onSurfaceVariant}
            onPress={() => void (signedIn ? turnBellOn(id) : promptSignIn())}
        />
    );
}
