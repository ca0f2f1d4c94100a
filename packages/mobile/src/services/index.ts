import type { Clock } from '@football-filter/shared';
import { readDeviceLocale, type DeviceLocale } from './deviceLocale';

/** All that the app needs from the world outside it. Thunks receive it as their extra argument; tests pass stand-ins. */
export interface Services {
    clock: Clock;
    deviceLocale: DeviceLocale;
}

export function createServices(): Services {
    return {
        clock: () => Date.now(),
        deviceLocale: readDeviceLocale(),
    };
}
