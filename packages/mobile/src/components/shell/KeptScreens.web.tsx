import type { ReactElement } from 'react';

const KEEP_LAYOUT = `[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`;

/**
 * The router takes a covered screen out of the layout. Its list would then measure nothing and lose its position,
 * so the screen is made invisible instead.
 */
export function KeptScreens(): ReactElement {
    return <style>{KEEP_LAYOUT}</style>;
}
