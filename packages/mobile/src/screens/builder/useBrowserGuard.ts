/** Only a browser has a page to reload, and a back button that bypasses the navigator. */
export const useBrowserGuard: (unsaved: boolean) => void = () => undefined;
