import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, strong, useAppTheme } from '@/styles';
import { Icon } from '../common';

// The web build shares an origin with the API, so no route may be named `leagues`, `favourites` or `account`.
export const TABS = [
    { route: 'index', name: 'filters', icon: 'filter' },
    { route: 'starred', name: 'favourites', icon: 'star' },
    { route: 'competitions', name: 'leagues', icon: 'globe' },
    { route: 'leaders', name: 'leaders', icon: 'trophy' },
    { route: 'settings', name: 'settings', icon: 'cog' },
] as const;

/** VoiceOver knows no tab role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
    /** The route in front. */
    current: string;
    onChoose(route: string): void;
}

/** The navigator's own bar draws some 200 components, twice for each change of tab and again for each new header. */
export function TabBar({ current, onChoose }: TabBarProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const { bottom, left, right } = useSafeAreaInsets();
    const insets = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };

    return (
        <View role="tablist" style={[styles.bar, insets, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            {TABS.map(({ route, name, icon }) => {
                const selected = route === current;
                const label = t(`common.tabs.${name}`);
                const color = selected ? colors.onPrimaryContainer : colors.outline;
                return (
                    <Pressable
                        key={route}
                        role={TAB_ROLE}
                        aria-label={label}
                        aria-selected={selected}
                        accessibilityShowsLargeContentViewer
                        accessibilityLargeContentTitle={label}
                        onPress={() => onChoose(route)}
                        style={({ pressed }) => [styles.tab, pressed && { backgroundColor: tints.neutral.fill }]}
                    >
                        <View style={[styles.pill, selected && { backgroundColor: colors.outlineVariant }]}>
                            <Icon set="fontAwesome" source={icon} size={22} color={color} />
                        </View>
                        <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color }]}>
                            {label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
    // A long label takes the room that short ones leave.
    tab: { flexGrow: 1, minWidth: 56, maxWidth: 120, alignItems: 'center', gap: 2, paddingVertical: 6 },
    pill: { width: 52, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
    label: { ...strong, fontSize: 10, lineHeight: 14, paddingHorizontal: space.xs / 2 },
});
