import { useEffect } from 'react';

/** Has the browser ask before it closes or reloads the page. */
export function useUnloadWarning(unsaved: boolean): void {
    useEffect(() => {
        if (!unsaved) return undefined;
        const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
        window.addEventListener('beforeunload', warn);
        return () => window.removeEventListener('beforeunload', warn);
    }, [unsaved]);
}
