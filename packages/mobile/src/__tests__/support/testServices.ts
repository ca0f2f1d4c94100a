import type { Services } from '@/services';
import { createFollowingServices } from '@/services/following';
import { createHttp } from '@/services/http';
import { createTestFootball, type TestFootballOptions } from './testFootball';

export const TEST_NOW = Date.parse('2027-01-06T12:00:00Z');

/** Call it inside a test, since it writes to the phone's storage. The stand-ins keep their own types, so a test can steer them. */
export function createTestServices({ snapshots, firstRun, ...overrides }: TestFootballOptions & Partial<Services> = {}) {
    const standIns = {
        clock: () => TEST_NOW,
        deviceLocale: { languageTag: 'en-GB', regionCode: 'GB' },
        ...createTestFootball({ snapshots, firstRun }, overrides.clock?.() ?? TEST_NOW),
        ...createFollowingServices(createHttp('http://127.0.0.1:4646'), overrides.clock ?? (() => TEST_NOW), 'local'),
    } satisfies Services;
    return Object.assign(standIns, overrides);
}
