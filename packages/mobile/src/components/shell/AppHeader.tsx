import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useAppTheme } from '@/styles';
import { IconAction, Text } from '../common';
import { SyncNotices } from '../sync';

interface AppHeaderProps {
    title?: string;
    headerRight?(props: { tintColor: string; canGoBack: boolean }): ReactNode;
    canGoBack: boolean;
}

/** The slate bar over every screen. A screen fills it through its `title` and `headerRight` options. */
export const AppHeader = memo(function AppHeader({ title, headerRight, canGoBack }: AppHeaderProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View style={{ backgroundColor: colors.header, paddingTop: top }}>
            <View style={[styles.bar, { marginLeft: left, marginRight: right }]}>
                {canGoBack && (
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
                    style={[styles.title, !canGoBack && styles.indented, { color: colors.onHeader }]}
                >
                    {title}
                </Text>
                {headerRight?.({ tintColor: colors.onHeader, canGoBack })}
            </View>
            <SyncNotices />
        </View>
    );
});

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 56, padding: space.xs },
    title: { flex: 1, fontSize: 19, lineHeight: 24 },
    indented: { marginLeft: space.m },
});
