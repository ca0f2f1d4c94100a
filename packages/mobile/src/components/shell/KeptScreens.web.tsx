import type { ReactElement } from 'react';

const COVERED_SCREEN = `[inert][style*='display: none']`;
const COVERED_TAB = `[style*='z-index: -1'] > [inert]`;
const COVERED = `${COVERED_SCREEN}, ${COVERED_TAB}`;
// `visibility` is inherited, so changing it restyles the whole screen.
const KEEP_LAYOUT = `
    ${COVERED} { display: flex !important; content-visibility: hidden; }
    @supports not (content-visibility: hidden) { ${COVERED} { visibility: hidden; } }`;

/**
 * The router takes a covered screen out of the layout. Its list would then measure nothing and lose its position,
 * so the screen is made invisible instead. So is a covered tab, which the browser would otherwise go on painting.
 */
export function KeptScreens(): ReactElement {
    return <style>{KEEP_LAYOUT}</style>;
}
