import path from 'node:path';
import type { AxiosStatic } from 'axios';
import { createHttp } from '@/services/http';
import { commandLine, type RunningServer } from '../../../../api/src/__tests__/support/commandLine';
import { temporaryFolder } from '../../../../api/src/__tests__/support/folders';
import { TEST_NOW } from './testServices';

const FEED_TOKEN = 'token-of-the-feed';

// The phone presets have no network of their own, so requests leave through axios's adapter for Node.
export const nodeAdapter = (require('axios/dist/node/axios.cjs') as AxiosStatic).getAdapter('http');

/** The real backend in a process of its own, with an empty database, for the tests of one file. */
export function realBackend() {
    let server: RunningServer;
    beforeAll(async () => {
        const folder = temporaryFolder();
        const settings = { DATA_DIR: folder, FIXED_TIME: new Date(TEST_NOW).toISOString(), FEED_TOKEN };
        server = await commandLine(settings).serve('--db', path.join(folder, 'database'));
    }, 180_000);
    afterAll(() => server.stop());

    function connect() {
        const http = createHttp(server.url);
        Object.assign(http.defaults, { adapter: nodeAdapter, proxy: false });
        return http;
    }

    return {
        connect,
        address: () => server.url,
        /** Gives the matches' ids. */
        async feed(...matches: object[]): Promise<string[]> {
            const headers = { Authorization: `Bearer ${FEED_TOKEN}` };
            return (await connect().post('/feed/matches', { matches }, { headers })).data.ids;
        },
    };
}
