import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/common';
import { useFavouriteChanges } from '@/components/favourites/useFavouriteChanges';
import { AppHeader } from '@/components/shell/AppHeader';
import { selectAccountEmail } from '@/state/account/accountSlice';
import { useAppSelector } from '@/state/hooks';
import { CredentialsCard } from './CredentialsCard';
import { PermissionCard } from './PermissionCard';
import { SignedInCard } from './SignedInCard';

/** `bell` is the match whose bell led here. Signing in then finishes what that tap began. */
export function AccountPage(): ReactElement {
    const { t } = useTranslation();
    const { bell } = useLocalSearchParams<{ bell?: string }>();
    const { turnBellOn } = useFavouriteChanges();
    const email = useAppSelector(selectAccountEmail);
    const isInFront = useRef(false);
    useFocusEffect(
        useCallback(() => {
            isInFront.current = true;
            return () => void (isInFront.current = false);
        }, [])
    );

    function returnToBell(): void {
        if (!bell) return;
        // Whoever left while the server was slow stays where they went.
        if (isInFront.current) router.dismissTo('/starred');
        void turnBellOn(bell);
    }

    return (
        <>
            <AppHeader title={t('account.title')} />
            <FormPage>
                {email === null ? <CredentialsCard onSignedIn={returnToBell} /> : <SignedInCard email={email} />}
                <PermissionCard />
            </FormPage>
        </>
    );
}
