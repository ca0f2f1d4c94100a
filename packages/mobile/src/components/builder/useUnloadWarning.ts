/** Only a browser has a page to close or reload. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
