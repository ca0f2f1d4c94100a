import { useFonts } from 'expo-font';
import { Stack, usePathname } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { Provider as ReduxProvider } from 'react-redux';
import { ConfirmationProvider } from '@/hooks/useConfirmation';
import { ServicesContext } from '@/hooks/useServices';
import { SnackbarProvider } from '@/hooks/useSnackbar';
import type { Services } from '@/services';
import { keepOfflineCopy } from '@/services/offlineCopy';
import { useAppSelector } from '@/state/hooks';
import { restoreApp, startBackgroundServices } from '@/state/lifecycle';
import type { AppStore } from '@/state/store';
import { selectLeaguesOpened } from '@/state/sync';
import { fontFiles } from '@/styles';
import { KeyboardProvider } from '../common';
import { KeptScreens } from './KeptScreens';
import { Themed } from './Themed';

const OWN_HEADERS = { headerShown: false };

interface AppRootProps {
    services: Services;
    store: AppStore;
}

/** Restores what the phone has stored, then keeps the background services running. True once the first screen can show. */
function useRunningApp(store: AppStore): boolean {
    const [canShow, setCanShow] = useState(false);
    const [failure, setFailure] = useState<unknown>();
    if (failure) throw failure;

    useEffect(() => {
        let stop: (() => void) | undefined;
        let isMounted = true;
        store
            .dispatch(restoreApp(() => setCanShow(true)))
            .then(() => (stop = isMounted ? store.dispatch(startBackgroundServices()) : undefined))
            .catch(setFailure);
        return () => {
            isMounted = false;
            stop?.();
        };
    }, [store]);
    return canShow;
}

/** Only the Filters tab shows before the leagues have been read. A link to any other screen keeps the splash screen until then. */
function AfterSplash({ children }: PropsWithChildren): ReactNode {
    const [shown, setShown] = useState(false);
    const isHome = usePathname() === '/';
    const opened = useAppSelector(selectLeaguesOpened);
    if (!shown && (isHome || opened)) setShown(true);

    useEffect(() => {
        if (!shown) return;
        SplashScreen.hide();
        return keepOfflineCopy();
    }, [shown]);
    return shown ? children : null;
}

export function AppRoot({ services, store }: AppRootProps): ReactElement | null {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const ready = useRunningApp(store) && (fontsLoaded || fontError !== null);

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
                                    <AfterSplash>
                                        <Stack screenOptions={OWN_HEADERS} />
                                    </AfterSplash>
                                </Portal.Host>
                            </SnackbarProvider>
                        </ConfirmationProvider>
                    </Themed>
                </ReduxProvider>
            </ServicesContext>
        </KeyboardProvider>
    );
}
