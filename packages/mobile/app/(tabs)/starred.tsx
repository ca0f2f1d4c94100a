import type { ReactElement } from 'react';
import { Disclaimer, Page } from '@/components/common';

export default function TabRoute(): ReactElement {
    return (
        <Page>
            <Disclaimer />
        </Page>
    );
}
