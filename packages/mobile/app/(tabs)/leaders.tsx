import type { ReactElement } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { LeaderBoards } from '@/screens/leaders/LeaderBoards';

export default function LeadersRoute(): ReactElement {
    return (
        <TabScreen name="leaders">
            <LeaderBoards />
        </TabScreen>
    );
}
