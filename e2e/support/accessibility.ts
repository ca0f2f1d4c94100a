import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const TOUCH_TARGET = 44;
const CONTROLS = 'input, [role=button], [role=radio], [role=checkbox], [role=tab]';

async function seriousViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function smallTargets(page: Page) {
    return page
        .locator(CONTROLS)
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], least) =>
                controls
                    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
                    .map(({ ariaLabel, textContent }) => `too small to tap: ${ariaLabel ?? textContent}`),
            TOUCH_TARGET
        );
}

/** What is wrong with the screen as it stands, once any dialog has faded in. */
export async function accessibilityFaults(page: Page) {
    await page.waitForFunction(() =>
        document
            .getAnimations()
            .every(({ effect, playState }) => playState !== 'running' || effect?.getTiming().iterations === Infinity)
    );
    return [...(await seriousViolations(page)), ...(await smallTargets(page))].map((fault) => `${page.url()} ${fault}`);
}
