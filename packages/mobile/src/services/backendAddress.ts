import { DEFAULT_PORT } from '@football-filter/shared';
import Constants from 'expo-constants';

/** In development the backend runs on the computer that serves the app's code, so no address has to be typed. */
export function backendAddress(): string {
    const developmentHost = Constants.expoConfig?.hostUri?.replace(/(:\d+)?(\/.*)?$/, '') ?? 'localhost';
    return process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORT}`;
}
