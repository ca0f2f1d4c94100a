import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { commandLine } from '../../packages/api/src/__tests__/support/commandLine';

const FEED_TOKEN = 'token-of-the-browser-tests';

/** Where the backend's and the browser's clocks start, so that a test reads the same on any day. */
export const START_TIME = '2027-01-06T12:00:00Z';

export interface BackendOptions {
    /** Files and folders to import into a database of the test's own, which may stay empty. Without it: the sample world. */
    imports?: string[];
    /** A folder for the server to watch. */
    watch?: string;
    /** Where the clocks start, if not at `START_TIME`. */
    time?: string;
    /** More of the backend's environment variables. */
    settings?: Record<string, string>;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real command line, serving the web build on a free loopback port. */
export async function startBackend({ imports, watch, time = START_TIME, settings }: BackendOptions = {}) {
    const folder = await mkdtemp(path.join(tmpdir(), 'football-filter-e2e-'));
    const DATABASE_URL = imports ? path.join(folder, 'database') : '';
    const cli = commandLine({ DATA_DIR: folder, DATABASE_URL, FIXED_TIME: time, FEED_TOKEN, ...settings });
    if (imports?.length) await cli.run('import', ...imports);
    const server = await cli.serve(...(watch ? ['--watch', watch] : []));

    return {
        url: server.url,
        time,
        async feed(body: unknown) {
            const headers = { authorization: `Bearer ${FEED_TOKEN}`, 'content-type': 'application/json' };
            const sent = body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body);
            const response = await fetch(`${server.url}/feed/matches`, { method: 'POST', headers, body: sent });
            const answer = await response.text();
            if (!response.ok) throw new Error(`The feed refused the batch: ${answer}`);
        },
        async stop() {
            const { stderr } = await server.stop();
            if (stderr) console.error(stderr);
            await rm(folder, { recursive: true, force: true });
        },
    };
}
