import { encodeFilterLink, payloadOfLink } from '@football-filter/shared';
import { router, useNavigation } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuilderParams } from '@/components/filters/openInBuilder';
import type { HeaderAction } from '@/components/shell/AppHeader';
import { selectCardsAsking } from '@/state/filters/filtersSlice';
import { useAppDispatch } from '@/state/hooks';
import type { OpenedFilter } from '@/state/results';
import type { AppThunk } from '@/state/store';
import { selectListedLeagues } from '@/state/sync';

/** The builder gets what was run: by its card's id while the card still asks that, and otherwise as a link. */
const builderParams =
    (filter: OpenedFilter): AppThunk<BuilderParams> =>
    (_dispatch, getState) => {
        const { id } = filter;
        if (id !== undefined && selectCardsAsking(getState(), filter).includes(id)) return { id };
        const encoded = encodeFilterLink(filter, { allLeagueIds: selectListedLeagues(getState()).map((league) => league.id) });
        return encoded.status === 'ok' ? { f: payloadOfLink(encoded.link) } : { id };
    };

/** Goes back to the builder that the run came from, draft and all. Otherwise a builder takes the place of the results. */
export function useEditAction(filter: OpenedFilter): HeaderAction {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    return useMemo(
        () => ({
            icon: 'pencil-outline',
            label: t('results.edit'),
            onPress() {
                const routes = navigation.getState()?.routes ?? [];
                if (routes[routes.length - 2]?.name === 'builder') router.back();
                else router.replace({ pathname: '/builder', params: dispatch(builderParams(filter)) });
            },
        }),
        [dispatch, filter, navigation, t]
    );
}
