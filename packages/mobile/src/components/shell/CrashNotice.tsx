import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { dayTheme, nightTheme } from '@/styles';
import { EmptyNotice } from '../common';

/** Stands in for the whole app, providers and all, when something throws. */
export function CrashNotice({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    const theme = useColorScheme() === 'dark' ? nightTheme : dayTheme;
    useEffect(() => SplashScreen.hide(), []);
    return (
        <PaperProvider theme={theme}>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.background }]}>
                <EmptyNotice
                    icon="alert-circle-outline"
                    title={t('common.crash.title')}
                    message={t('common.crash.message')}
                    action={{ label: t('common.retry'), onPress: retry }}
                />
            </View>
        </PaperProvider>
    );
}
