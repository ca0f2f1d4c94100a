import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useAppTheme } from '@/styles';
import { fillColor, IconAction, Text } from '../common';
import { SyncNotices } from '../sync';

export interface HeaderAction {
    icon: string;
    label: string;
    disabled?: boolean;
    onPress(): void;
}

interface AppHeaderProps {
    title: string;
    /** A tab has no way back. */
    isTab?: boolean;
    /** Buttons at the end of the bar. `children` follow them. */
    actions?: readonly HeaderAction[];
}

/** The slate bar that every screen starts with. Set through the navigator's options, it would redraw the whole navigator. */
export function AppHeader({ title, isTab, actions, children }: PropsWithChildren<AppHeaderProps>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View style={[fillColor(colors.header), { paddingTop: top }]}>
            <View style={[styles.bar, { marginLeft: left, marginRight: right }]}>
                {!isTab && (
                    <IconAction
                        icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
                        label={t('common.back')}
                        color={colors.onHeader}
                        onPress={() => router.back()}
                    />
                )}
                <Text
                    role="heading"
                    variant="titleLarge"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.5}
                    style={[styles.title, isTab && styles.indented, { color: colors.onHeader }]}
                >
                    {title}
                </Text>
                {actions?.map((action) => (
                    <IconAction key={action.label} {...action} color={colors.onHeader} />
                ))}
                {children}
            </View>
            <SyncNotices />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: space.xs },
    title: { flex: 1, marginHorizontal: space.xs, fontSize: 19, lineHeight: 24 },
    indented: { marginLeft: space.m },
});
