import { errorBodySchema, SECOND, type ErrorCode } from '@football-filter/shared';
import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { z } from 'zod';

/** `garbled` is an answer that is not the backend's whole answer: a body cut off, or a Wi-Fi login page. */
export type FailureKind = 'timeout' | 'unreachable' | 'refused' | 'garbled';

/** What every failed call rejects with. Only a refusal has a code. */
export class BackendFailure extends Error {
    constructor(
        readonly kind: FailureKind,
        readonly code?: ErrorCode,
        /** The milliseconds for which a refusal asked to be left alone. */
        readonly retryAfter?: number
    ) {
        super(`The call to the backend failed: ${code ?? kind}`);
    }
}

/** A proxy in front of the backend refuses with these, in a body of its own. */
const PROXY_REFUSALS: Partial<Record<number, ErrorCode>> = {
    429: 'tooManyRequests',
    500: 'internal',
    502: 'unavailable',
    503: 'unavailable',
    504: 'unavailable',
};

/** `Retry-After` holds seconds or a date. A date is read by the server's own clock, since the phone's may be wrong. */
function askedWait({ 'retry-after': asked, date }: AxiosResponse['headers']): number | undefined {
    const wait = /^\d+$/.test(asked) ? asked * SECOND : Date.parse(asked) - Date.parse(date);
    return wait > 0 ? wait : undefined;
}

function sortFailure({ code, response }: AxiosError, isOutOfTime: boolean): BackendFailure {
    if (code === AxiosError.ETIMEDOUT) return new BackendFailure('timeout');
    if (!response) return new BackendFailure(isOutOfTime ? 'timeout' : 'unreachable');
    const refusal = errorBodySchema.safeParse(response.data).data?.error.code ?? PROXY_REFUSALS[response.status];
    return refusal ? new BackendFailure('refused', refusal, askedWait(response.headers)) : new BackendFailure('garbled');
}

export function createHttp(baseURL: string, timeout = 15 * SECOND): AxiosInstance {
    const instance = axios.create({ baseURL, timeout, transitional: { clarifyTimeoutError: true } });
    const startTimes = new WeakMap<object, number>();
    instance.interceptors.request.use((request) => {
        startTimes.set(request, performance.now());
        return request;
    });
    instance.interceptors.response.use(undefined, (error: AxiosError) => {
        // Android reports a call that ran out of time as any other network error, so its length has to tell.
        const waited = performance.now() - (startTimes.get(error.config!) ?? Infinity);
        return Promise.reject(sortFailure(error, waited >= timeout));
    });
    return instance;
}

/** From now on, each request carries the session's token for the server that it goes to. */
export function sendTokens(http: AxiosInstance, tokenFor: (address: string) => string | null): void {
    http.interceptors.request.use((request) => {
        const token = tokenFor(request.baseURL!);
        if (token && !request.headers.Authorization) request.headers.Authorization = `Bearer ${token}`;
        return request;
    });
}

/** The body of an answer, if it is what the backend would send. */
export function readAnswer<Body>(schema: z.ZodType<Body>, { data }: { data: unknown }): Body {
    const answer = schema.safeParse(data);
    if (!answer.success) throw new BackendFailure('garbled');
    return answer.data;
}
