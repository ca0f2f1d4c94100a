import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { FiltersHome } from '@/components/filters/FiltersHome';
import { PasteLinkButton } from '@/components/sharing/PasteLinkButton';

const OPTIONS = { headerRight: () => <PasteLinkButton /> };

export default function FiltersRoute(): ReactElement {
    return (
        <>
            <Tabs.Screen options={OPTIONS} />
            <FiltersHome />
        </>
    );
}
