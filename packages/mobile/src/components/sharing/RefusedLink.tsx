import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Page } from '../common';
import { AppHeader } from '../shell/AppHeader';
import { useLinkRefusal, type LinkRefusal } from './useLinkRefusal';

const ICONS: Record<LinkRefusal, string> = {
    invalid: 'link-variant-off',
    tooLong: 'link-variant-off',
    newerVersion: 'cellphone-arrow-down',
    needsLeagues: 'cloud-download-outline',
};

export function RefusedLink({ refusal }: { refusal: LinkRefusal }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <AppHeader title={t('sharing.sharedFilter')} />
            <Page>
                <EmptyNotice
                    {...useLinkRefusal(refusal)}
                    icon={ICONS[refusal]}
                    action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
                />
            </Page>
        </>
    );
}
