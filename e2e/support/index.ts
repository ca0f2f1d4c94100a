import { test as base, expect, type Page } from '@playwright/test';
import { startBackend, type Backend, type BackendOptions } from './backend';

export { expect };
export * from './backend';
export { PHONE } from './browser';

interface TestFixtures {
    /** Starts a backend that stops when the test ends. */
    ownBackend(options?: BackendOptions): Promise<Backend>;
}

interface WorkerFixtures {
    /** The sample world, shared by the tests of one worker. */
    sampleBackend: Backend;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
    sampleBackend: [
        async ({}, provide) => {
            const backend = await startBackend();
            await provide(backend);
            await backend.stop();
        },
        { scope: 'worker', timeout: 180_000 },
    ],
    ownBackend: async ({}, provide) => {
        const started: Backend[] = [];
        await provide(async (options) => {
            const backend = await startBackend(options);
            started.push(backend);
            return backend;
        });
        await Promise.all(started.map((backend) => backend.stop()));
    },
});

/** Opens the app with the browser's clock running from the backend's start time. `page.clock` can then move it on. */
export async function openApp(page: Page, backend: Backend, route = '/') {
    await page.clock.install({ time: backend.time });
    await page.goto(backend.url + route);
}
