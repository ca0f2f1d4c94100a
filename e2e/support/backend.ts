import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const CLI = ['--import', 'tsx', path.join(__dirname, '../../packages/api/src/cli/main.ts')];
const FEED_TOKEN = 'token-of-the-browser-tests';

/** Where the backend's and the browser's clocks start, so that a test reads the same on any day. */
export const START_TIME = '2027-01-06T12:00:00Z';

export interface BackendOptions {
    /** Files and folders to import into a database of the test's own, which may stay empty. Without it: the sample world. */
    imports?: string[];
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real command line, serving the web build on a free loopback port. */
export async function startBackend({ imports }: BackendOptions = {}) {
    const folder = await mkdtemp(path.join(tmpdir(), 'football-filter-e2e-'));
    const DATABASE_URL = imports ? path.join(folder, 'database') : '';
    const env = { ...process.env, DATA_DIR: folder, DATABASE_URL, FIXED_TIME: START_TIME, FEED_TOKEN, LOG_LEVEL: 'warn' };
    if (imports?.length) await promisify(execFile)(process.execPath, [...CLI, 'import', ...imports], { env, maxBuffer: Infinity });

    const server = spawn(process.execPath, [...CLI, 'serve', '--port', '0'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(server, 'exit');
    const url = await printedAddress(server.stdout);

    return {
        url,
        /** Sends `body` to the operator's feed, and gives its answer. */
        async feed(body: unknown): Promise<any> {
            const headers = { authorization: `Bearer ${FEED_TOKEN}`, 'content-type': 'application/json' };
            const response = await fetch(`${url}/feed/matches`, { method: 'POST', headers, body: JSON.stringify(body) });
            if (!response.ok) throw new Error(`The feed refused the batch: ${await response.text()}`);
            return response.json();
        },
        async stop() {
            server.kill();
            await exited;
            await rm(folder, { recursive: true, force: true });
        },
    };
}

async function printedAddress(output: NodeJS.ReadableStream) {
    for await (const line of createInterface({ input: output })) {
        const address = /http:\/\/[\w.]+:\d+/.exec(line);
        if (address) {
            output.resume();
            return address[0];
        }
    }
    throw new Error('The backend ended before it printed its address.');
}
