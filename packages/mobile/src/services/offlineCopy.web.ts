import { onForeground } from './foreground';

/**
 * Has the service worker keep the app's files, so that it opens offline, and looks for a new version whenever it comes to the front.
 * A page that nobody has touched yet turns to that version at once. Any other goes on, and the next start has it.
 */
export function keepOfflineCopy(): () => void {
    const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
    if (__DEV__ || !workers) return () => undefined;

    let mayReload = workers.controller !== null;
    for (const input of ['pointerdown', 'keydown'])
        addEventListener(input, () => (mayReload = false), { capture: true, once: true });
    workers.oncontrollerchange = () => mayReload && location.reload();

    // Offline or refused, the copy stays as it is.
    const lookForUpdate = (): void =>
        void workers
            .register('/sw.js')
            .then((registration) => registration.update())
            .catch(() => undefined);
    lookForUpdate();
    return onForeground(lookForUpdate);
}
