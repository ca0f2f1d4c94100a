import FontAwesome from '@expo/vector-icons/FontAwesome';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppHeader } from '@/components/shell/AppHeader';
import { useAppSelector } from '@/state/hooks';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';
import { useAppTheme } from '@/styles';

const TAB_BAR_HEIGHT = 58;

// The web build shares an origin with the API, so no route may be named `leagues`, `favourites` or `account`.
const TABS = [
    { route: 'index', name: 'filters', icon: 'filter' },
    { route: 'starred', name: 'favourites', icon: 'star' },
    { route: 'competitions', name: 'leagues', icon: 'globe' },
    { route: 'leaders', name: 'leaders', icon: 'trophy' },
    { route: 'settings', name: 'settings', icon: 'cog' },
] as const;

export default function TabLayout(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    // It redirects only once the tabs are in front, so a link that opens the app gets its own screen first.
    if (useAppSelector(selectIsFirstRun)) return <Redirect href="/welcome" />;
    return (
        <Tabs
            screenOptions={{
                header: ({ options }) => <AppHeader options={options} canGoBack={false} />,
                tabBarInactiveTintColor: colors.outline,
                tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
                tabBarLabelStyle: styles.label,
                tabBarAllowFontScaling: false,
            }}
        >
            {TABS.map(({ route, name, icon }) => (
                <Tabs.Screen
                    key={route}
                    name={route}
                    options={{
                        title: t(`common.tabs.${name}`),
                        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
                        tabBarIcon: ({ color }) => <FontAwesome aria-hidden name={icon} size={24} color={color} />,
                    }}
                />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    label: { fontSize: 10, lineHeight: 14 },
});
