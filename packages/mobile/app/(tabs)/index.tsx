import type { ReactElement } from 'react';
import { PasteLinkButton } from '@/components/sharing/PasteLinkButton';
import { TabScreen } from '@/components/shell/TabScreen';
import { FiltersHome } from '@/screens/filters/FiltersHome';

export default function FiltersRoute(): ReactElement {
    return (
        <TabScreen name="filters" action={<PasteLinkButton />}>
            <FiltersHome />
        </TabScreen>
    );
}
