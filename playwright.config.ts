import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
    testDir: 'e2e',
    timeout: 360_000,
    expect: { timeout: 20_000 },
    workers: 2,
    forbidOnly: !!process.env.CI,
    reporter: 'list',
    use: {
        ...PHONE,
        serviceWorkers: 'block',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: chromiumLaunchOptions(),
    },
});
