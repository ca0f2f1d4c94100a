/** Only a browser has a back button that bypasses the navigator. */
export const useBrowserGuard: (unsaved: boolean) => void = () => undefined;
