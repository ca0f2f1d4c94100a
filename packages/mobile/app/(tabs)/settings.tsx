import type { ReactElement } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { SettingsPage } from '@/screens/settings/SettingsPage';

export default function SettingsRoute(): ReactElement {
    return (
        <TabScreen name="settings">
            <SettingsPage />
        </TabScreen>
    );
}
