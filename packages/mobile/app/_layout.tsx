import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppRoot } from '@/components/shell/AppRoot';
// Modules run when first used, and the crash notice needs its words even if nothing else has.
import '@/i18n';
import { services, store } from '@/instance';

export { CrashNotice as ErrorBoundary } from '@/components/shell/CrashNotice';

// A link that opens the app still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
    return <AppRoot services={services} store={store} />;
}
