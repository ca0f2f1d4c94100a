import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { EXPO_CLI, inRoot } from './support.mjs';

// Serves the API on the local network, and then the app's code. Any options are those of `serve`.

const NO_NETWORK = 'This computer is on no network, so no phone can reach it. Join the phone’s Wi-Fi and start again.';

const programs = [];
const stopAll = () => programs.forEach((program) => program.kill());

/** When one program ends, so does the other. */
function start(args, options) {
    const program = spawn(process.execPath, args, options).on('exit', (code) => {
        process.exitCode ||= code ?? 0;
        stopAll();
    });
    programs.push(program);
    return program;
}

/** The app looks for the backend on the host that it loaded its code from, so it needs only the port. */
function startExpo(backendPort) {
    const addresses = Object.values(networkInterfaces()).flat();
    if (addresses.every(({ internal, family }) => internal || family !== 'IPv4')) console.warn(NO_NETWORK);

    // Not offline, as builds are: that would hide the `expo login` which Expo Go asks for on an iPhone.
    const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1', EXPO_PUBLIC_API_PORT: backendPort };
    start([EXPO_CLI, 'start'], { cwd: inRoot('packages/mobile'), env, stdio: 'inherit' });
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

const serve = ['--import', 'tsx', inRoot('packages/api/src/cli/main.ts'), 'serve', '--host', '0.0.0.0', ...process.argv.slice(2)];
const backend = start(serve, { stdio: ['ignore', 'pipe', 'inherit'] });
for await (const line of createInterface({ input: backend.stdout })) {
    console.log(line);
    const port = /^Serving .*:(\d+)$/.exec(line)?.[1];
    if (port && !backend.killed) startExpo(port);
}
