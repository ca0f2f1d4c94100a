import { leagueListSchema } from '@football-filter/shared';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { readAnswer } from './http';
import { readStored, removeStored, writeStored } from './storage';

const STORAGE_KEY = 'server';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
/** A computer on the user's own network, which has no certificate. */
const LOCAL_HOST = /^(localhost|\d+(\.\d+){3}|\[[\da-f:]+\]|[\w.-]+\.local)([:/]|$)/i;

/** The base URL that the typed text means; `null` if it is not a usable address. */
export function parseServerAddress(typed: string): string | null {
    const text = typed.trim();
    if (/\s/.test(text)) return null;
    try {
        const url = new URL(HAS_SCHEME.test(text) ? text : `${LOCAL_HOST.test(text) ? 'http' : 'https'}://${text}`);
        const isPlain = /^https?:$/.test(url.protocol) && !url.username && !url.password && !url.search && !url.hash;
        return isPlain ? url.origin + url.pathname.replace(/\/+$/, '') : null;
    } catch {
        return null;
    }
}

/** Which backend the app calls: the one that it was built for, or the one that the user has chosen. */
export class Server {
    readonly builtInAddress: string;
    private calls = new AbortController();

    constructor(private readonly http: AxiosInstance) {
        this.builtInAddress = this.address;
        http.interceptors.request.use((request) => Object.assign(request, { signal: this.calls.signal }));
    }

    get address(): string {
        return this.http.defaults.baseURL!;
    }

    async restore(): Promise<void> {
        this.http.defaults.baseURL = (await readStored(STORAGE_KEY, z.string())) ?? this.builtInAddress;
    }

    /** Rejects with a `BackendFailure` unless a backend answers there. */
    async check(address: string): Promise<void> {
        readAnswer(leagueListSchema, await this.http.get('/leagues', { baseURL: address }));
    }

    abortCalls(): void {
        this.calls.abort();
        this.calls = new AbortController();
    }

    async moveTo(address: string): Promise<void> {
        await (address === this.builtInAddress ? removeStored(STORAGE_KEY) : writeStored(STORAGE_KEY, address));
        this.http.defaults.baseURL = address;
    }
}
