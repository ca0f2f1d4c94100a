import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { PasteLinkButton } from '@/components/sharing/PasteLinkButton';
import { FiltersHome } from '@/screens/filters/FiltersHome';

const OPTIONS = { headerRight: () => <PasteLinkButton /> };

export default function FiltersRoute(): ReactElement {
    return (
        <>
            <Tabs.Screen options={OPTIONS} />
            <FiltersHome />
        </>
    );
}
