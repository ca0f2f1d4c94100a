import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FilterBuilder } from '@/components/builder/FilterBuilder';
import type { BuilderParams } from '@/components/builder/openInBuilder';
import { useStartingPoint } from '@/components/builder/useStartingPoint';
import { RefusedLink } from '@/components/sharing/RefusedLink';

export default function BuilderRoute(): ReactElement {
    const params = useLocalSearchParams<BuilderParams>();
    const start = useStartingPoint(params);
    return typeof start === 'string' ? <RefusedLink refusal={start} /> : <FilterBuilder key={params.f ?? params.id} {...start} />;
}
