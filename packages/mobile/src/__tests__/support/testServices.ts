import type { Services } from '@/services';

export const TEST_NOW = Date.parse('2027-01-06T12:00:00Z');

export function createTestServices(overrides: Partial<Services> = {}): Services {
    return {
        clock: () => TEST_NOW,
        deviceLocale: { languageTag: 'en-GB', regionCode: 'GB' },
        ...overrides,
    };
}
