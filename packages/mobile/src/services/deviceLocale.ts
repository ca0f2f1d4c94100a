import { getLocales } from 'expo-localization';

export interface DeviceLocale {
    /** `es-ES`. */
    languageTag: string;
    /** `ES`, where the device says. */
    regionCode: string | null;
}

export function readDeviceLocale(): DeviceLocale {
    const [{ languageTag, regionCode }] = getLocales();
    return { languageTag, regionCode };
}
