import type { ReactElement } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { LeagueBrowser, RefreshAction } from '@/screens/leagues/LeagueBrowser';

export default function LeaguesRoute(): ReactElement {
    return (
        <TabScreen name="leagues" action={<RefreshAction />}>
            <LeagueBrowser />
        </TabScreen>
    );
}
