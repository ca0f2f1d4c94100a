import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
    /** `es-ES`. */
    languageTag: string;
    /** `ES`, where the device says. */
    regionCode: string | null;
    timeZone?: string;
    uses24HourClock?: boolean;
}

export function readDeviceLocale(): DeviceLocale {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return { languageTag, regionCode, timeZone: timeZone ?? undefined, uses24HourClock: uses24hourClock ?? undefined };
}
