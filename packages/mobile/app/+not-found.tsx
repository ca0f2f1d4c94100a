import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Page } from '@/components/common';
import { AppHeader } from '@/components/shell/AppHeader';

export default function NotFoundRoute(): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <AppHeader title={t('common.appName')} />
            <Page>
                <EmptyNotice
                    icon="map-marker-question-outline"
                    title={t('common.notFound.title')}
                    action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
                />
            </Page>
        </>
    );
}
