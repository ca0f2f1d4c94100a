import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { useTabsAhead } from '@/components/shell/useTabsAhead';
import { useAppSelector } from '@/state/hooks';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';

export default function TabLayout(): ReactElement {
    const tabsAhead = useTabsAhead();
    // It redirects only once the tabs are in front, so a link that opens the app gets its own screen first.
    if (useAppSelector(selectIsFirstRun)) return <Redirect href="/welcome" />;
    return (
        <Tabs
            tabBar={({ state: { routes, index }, navigateToTab }) => (
                <TabBar
                    current={routes[index].name}
                    onChoose={(route) => navigateToTab(routes.find(({ name }) => name === route)!.key)}
                />
            )}
            screenOptions={{ headerShown: false }}
        >
            {TABS.map(({ route }, position) => (
                <Tabs.Screen key={route} name={route} options={{ lazy: position >= tabsAhead }} />
            ))}
        </Tabs>
    );
}
