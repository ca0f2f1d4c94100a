import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Page, ScreenTitle } from '../common';
import { useLinkRefusal, type LinkRefusal } from './useLinkRefusal';

export function RefusedLink({ refusal }: { refusal: LinkRefusal }): ReactElement {
    const { t } = useTranslation();
    return (
        <Page>
            <ScreenTitle title={t('sharing.sharedFilter')} />
            <EmptyNotice
                {...useLinkRefusal(refusal)}
                icon={refusal === 'newerVersion' ? 'cellphone-arrow-down' : 'link-variant-off'}
                action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
            />
        </Page>
    );
}
