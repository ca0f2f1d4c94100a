import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppHeader } from '@/components/shell/AppHeader';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { useAppSelector } from '@/state/hooks';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';

export default function TabLayout(): ReactElement {
    const { t } = useTranslation();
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
            screenOptions={{
                header: ({ options }) => <AppHeader title={options.title} headerRight={options.headerRight} canGoBack={false} />,
            }}
        >
            {TABS.map(({ route, name }) => (
                <Tabs.Screen key={route} name={route} options={{ title: t(`common.tabs.${name}`) }} />
            ))}
        </Tabs>
    );
}
