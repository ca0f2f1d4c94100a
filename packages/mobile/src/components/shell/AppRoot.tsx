import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { Provider as ReduxProvider } from 'react-redux';
import { ConfirmationProvider } from '@/hooks/useConfirmation';
import { ServicesContext } from '@/hooks/useServices';
import { SnackbarProvider } from '@/hooks/useSnackbar';
import type { Services } from '@/services';
import { keepOfflineCopy } from '@/services/offlineCopy';
import { restoreApp, startBackgroundServices } from '@/state/lifecycle';
import type { AppStore } from '@/state/store';
import { fontFiles } from '@/styles';
import { KeyboardProvider } from '../common';
import { AppHeader } from './AppHeader';
import { KeptScreens } from './KeptScreens';
import { Themed } from './Themed';

interface AppRootProps {
    services: Services;
    store: AppStore;
}

/** Restores what the phone has stored, then keeps the background services running. */
function useRunningApp(store: AppStore): boolean {
    const [restored, setRestored] = useState(false);
    const [failure, setFailure] = useState<unknown>();
    if (failure) throw failure;

    useEffect(() => {
        store.dispatch(restoreApp()).then(() => setRestored(true), setFailure);
    }, [store]);
    useEffect(() => (restored ? store.dispatch(startBackgroundServices()) : undefined), [restored, store]);
    return restored;
}

export function AppRoot({ services, store }: AppRootProps): ReactElement | null {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const ready = useRunningApp(store) && (fontsLoaded || fontError !== null);

    useEffect(() => {
        if (!ready) return;
        SplashScreen.hide();
        return keepOfflineCopy();
    }, [ready]);

    if (!ready) return null;
    return (
        <KeyboardProvider>
            <ServicesContext value={services}>
                <ReduxProvider store={store}>
                    <Themed>
                        <KeptScreens />
                        <ConfirmationProvider>
                            <SnackbarProvider>
                                {/* A host below the providers, so that what opens in a portal can use them. */}
                                <Portal.Host>
                                    <Stack
                                        screenOptions={{
                                            header: ({ options, back }) => (
                                                <AppHeader
                                                    title={options.title}
                                                    headerRight={options.headerRight}
                                                    canGoBack={!!back}
                                                />
                                            ),
                                        }}
                                    >
                                        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
                                    </Stack>
                                </Portal.Host>
                            </SnackbarProvider>
                        </ConfirmationProvider>
                    </Themed>
                </ReduxProvider>
            </ServicesContext>
        </KeyboardProvider>
    );
}
