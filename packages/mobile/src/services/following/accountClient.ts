import {
    matchEventsSchema,
    sessionSchema,
    type Credentials,
    type FavouriteChoice,
    type MatchEvent,
    type ErrorCode,
} from '@football-filter/shared';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { BackendFailure, readAnswer } from '../http';

/** The backend's calls for people with an account. A call that fails rejects with a `BackendFailure`. */
export interface AccountClient {
    /** Both give the session's token. */
    signUp(credentials: Credentials): Promise<string>;
    signIn(credentials: Credentials): Promise<string>;
    /** Takes the token and its server, since the app has already left that session. */
    signOut(token: string, server: string): Promise<void>;
    erase(): Promise<void>;
    putFavourite(matchId: string, choice: FavouriteChoice): Promise<void>;
    removeFavourite(matchId: string): Promise<void>;
    registerDevice(pushToken: string): Promise<void>;
    events(): Promise<MatchEvent[]>;
    acknowledge(eventIds: number[]): Promise<void>;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
    return error instanceof BackendFailure && codes.some((code) => code === error.code);
}

/** A Wi-Fi login page answers 200 to anything, so only the backend's own 204 counts as done. */
async function done(call: Promise<AxiosResponse>): Promise<void> {
    if ((await call).status !== 204) throw new BackendFailure('garbled');
}

const favouritePath = (matchId: string): string => `/favourites/${encodeURIComponent(matchId)}`;

export function createAccountClient(http: AxiosInstance): AccountClient {
    return {
        signUp: async (credentials) => readAnswer(sessionSchema, await http.post('/auth/signup', credentials)).token,
        signIn: async (credentials) => readAnswer(sessionSchema, await http.post('/auth/signin', credentials)).token,
        signOut: (token, baseURL) =>
            done(http.post('/auth/signout', undefined, { baseURL, headers: { Authorization: `Bearer ${token}` } })),
        erase: () => done(http.delete('/account')),
        putFavourite: (matchId, choice) => done(http.put(favouritePath(matchId), choice)),
        removeFavourite: (matchId) => done(http.delete(favouritePath(matchId))),
        registerDevice: (pushToken) => done(http.put('/account/device', { pushToken })),
        events: async () => readAnswer(matchEventsSchema, await http.get('/notifications')).events,
        acknowledge: (ids) => done(http.post('/notifications/received', { ids })),
    };
}
