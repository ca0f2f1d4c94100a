import type { Express } from 'express';
import { createApp } from '../../app';
import { createLogger } from '../../config/logger';
import { readSettings } from '../../config/settings';
import { createServices, type Services, type Dependencies } from '../../services';

export const TEST_NOW = Date.parse('2026-03-14T12:00:00Z');

type TestAppOptions = Partial<Dependencies> & Pick<Dependencies, 'database'> & { environment?: NodeJS.ProcessEnv };

/** The whole backend, for supertest. Its clock stands at `TEST_NOW` unless it is given another. */
export function createTestApp({ environment = {}, ...options }: TestAppOptions): { app: Express; services: Services } {
    const dependencies = { clock: () => TEST_NOW, logger: createLogger('silent'), ...options };
    const services = createServices(dependencies);
    return { app: createApp(services, readSettings(environment), dependencies.logger), services };
}
