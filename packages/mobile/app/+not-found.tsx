import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Page } from '@/components/common';

export default function NotFoundRoute(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page>
            <Stack.Screen options={{ title: t('common.appName') }} />
            <EmptyNotice
                icon="map-marker-question-outline"
                title={t('common.notFound.title')}
                action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
            />
        </Page>
    );
}
