import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Going to these leaves the builder on the stack. */
const KEEP_THE_DRAFT = ['/builder', '/results', '/look-back'];

/** Turns the browser's back button into the app's, which asks before it discards a draft. */
export function useBrowserGuard(unsaved: boolean): void {
    const screen = useNavigation();
    useEffect(() => {
        if (!unsaved) return undefined;
        const goBackInApp = (event: NavigateEvent): void => {
            if (event.navigationType !== 'traverse' || !event.cancelable || !screen.isFocused()) return;
            if (KEEP_THE_DRAFT.includes(new URL(event.destination.url).pathname)) return;
            event.preventDefault();
            router.back();
        };
        const listening = new AbortController();
        // Older browsers have no way to hold their back button.
        window.navigation?.addEventListener('navigate', goBackInApp, { signal: listening.signal });
        return () => listening.abort();
    }, [screen, unsaved]);
}
