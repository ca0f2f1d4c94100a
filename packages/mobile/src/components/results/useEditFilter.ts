import { encodeFilterLink } from '@football-filter/shared';
import { router, useNavigation } from 'expo-router';
import type { OpenedFilter } from '@/state/results';
import type { BuilderParams } from '../builder/openInBuilder';

function builderParams(filter: OpenedFilter): BuilderParams {
    if (filter.id !== undefined) return { id: filter.id };
    const encoded = encodeFilterLink(filter);
    return encoded.status === 'ok' ? { f: encoded.link.split('?f=')[1] } : {};
}

/** Goes back to the builder that the run came from, draft and all. Otherwise a builder takes the place of the results. */
export function useEditFilter(filter: OpenedFilter): () => void {
    const navigation = useNavigation();
    return () => {
        const routes = navigation.getState()?.routes ?? [];
        if (routes[routes.length - 2]?.name === 'builder') router.back();
        else router.replace({ pathname: '/builder', params: builderParams(filter) });
    };
}
