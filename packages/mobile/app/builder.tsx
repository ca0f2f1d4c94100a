import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { BuilderParams } from '@/components/filters/openInBuilder';
import { RefusedLink } from '@/components/sharing/RefusedLink';
import { WithLeagues } from '@/components/shell/WithLeagues';
import { FilterBuilder } from '@/screens/builder/FilterBuilder';
import { useStartingPoint } from '@/screens/builder/useStartingPoint';

function Builder(): ReactElement {
    const params = useLocalSearchParams<BuilderParams>();
    const start = useStartingPoint(params);
    return typeof start === 'string' ? <RefusedLink refusal={start} /> : <FilterBuilder key={params.f ?? params.id} {...start} />;
}

export default function BuilderRoute(): ReactElement {
    return (
        <WithLeagues>
            <Builder />
        </WithLeagues>
    );
}
