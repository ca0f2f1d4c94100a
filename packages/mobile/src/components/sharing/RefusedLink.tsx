import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Page, ScreenTitle } from '../common';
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
        <Page>
            <ScreenTitle title={t('sharing.sharedFilter')} />
            <EmptyNotice
                {...useLinkRefusal(refusal)}
                icon={ICONS[refusal]}
                action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
            />
        </Page>
    );
}
