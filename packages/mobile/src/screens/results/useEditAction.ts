import { encodeFilterLink, payloadOfLink } from '@football-filter/shared';
import { router, useNavigation } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeaderAction } from '@/components/common';
import type { BuilderParams } from '@/components/filters/openInBuilder';
import type { OpenedFilter } from '@/state/results';

function builderParams(filter: OpenedFilter): BuilderParams {
    if (filter.id !== undefined) return { id: filter.id };
    const encoded = encodeFilterLink(filter);
    return encoded.status === 'ok' ? { f: payloadOfLink(encoded.link) } : {};
}

/** Goes back to the builder that the run came from, draft and all. Otherwise a builder takes the place of the results. */
export function useEditAction(filter: OpenedFilter): HeaderAction {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return useMemo(
        () => ({
            icon: 'pencil-outline',
            label: t('results.edit'),
            onPress() {
                const routes = navigation.getState()?.routes ?? [];
                if (routes[routes.length - 2]?.name === 'builder') router.back();
                else router.replace({ pathname: '/builder', params: builderParams(filter) });
            },
        }),
        [filter, navigation, t]
    );
}
