/** A phone has the app installed. Only the web build needs a copy of itself. */
export function keepOfflineCopy(): () => void {
    return () => undefined;
}
