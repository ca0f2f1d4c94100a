import type { Clock } from '@football-filter/shared';
import { footballFile } from '@/db/footballFile';
import { readDeviceLocale, type DeviceLocale } from './deviceLocale';
import { createFollowingServices, type FollowingServices } from './following';
import { createFootballClient, type FootballClient } from './footballClient';
import { FootballLibrary } from './footballLibrary';
import { http } from './http';
import { deviceNetwork, type Network } from './network';

/** All that the app needs from the world outside it. Thunks receive it as their extra argument; tests pass stand-ins. */
export interface Services extends FollowingServices {
    clock: Clock;
    deviceLocale: DeviceLocale;
    network: Network;
    backend: FootballClient;
    football: FootballLibrary;
}

export function createServices(): Services {
    const clock = (): number => Date.now();
    return {
        clock,
        deviceLocale: readDeviceLocale(),
        network: deviceNetwork,
        backend: createFootballClient(http),
        football: new FootballLibrary(footballFile),
        ...createFollowingServices(http, clock, __DEV__ ? 'local' : 'backend'),
    };
}
