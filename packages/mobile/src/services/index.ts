import type { Clock } from '@football-filter/shared';
import { footballFile } from '@/db/footballFile';
import { readDeviceLocale, type DeviceLocale } from '@/i18n/deviceLocale';
import { backendAddress } from './backendAddress';
import { createFollowingServices, type FollowingServices } from './following';
import { createFootballClient, type FootballClient } from './footballClient';
import { FootballLibrary } from './footballLibrary';
import { createHttp } from './http';
import { deviceNetwork, type Network } from './network';

/** All that the app needs from the world outside it. Thunks receive it as their extra argument; tests pass stand-ins. */
export interface Services extends FollowingServices {
    clock: Clock;
    /** As it is set at this moment. */
    readonly deviceLocale: DeviceLocale;
    network: Network;
    backend: FootballClient;
    football: FootballLibrary;
}

export function createServices(): Services {
    const clock = (): number => Date.now();
    const http = createHttp(backendAddress());
    return {
        clock,
        get deviceLocale() {
            return readDeviceLocale();
        },
        network: deviceNetwork,
        backend: createFootballClient(http),
        football: new FootballLibrary(footballFile),
        ...createFollowingServices(http, clock, __DEV__ ? 'local' : 'backend'),
    };
}
