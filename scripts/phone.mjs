import { spawn } from 'node:child_process';
import { EXPO_CLI, EXPO_ENVIRONMENT, inRoot } from './support.mjs';

// The app finds the backend on the host that it loaded its code from, so no address needs editing.
const programs = [
    spawn(process.execPath, ['--import', 'tsx', inRoot('packages/api/src/cli/main.ts'), 'serve', '--host', '0.0.0.0'], {
        stdio: ['ignore', 'inherit', 'inherit'],
    }),
    spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
        cwd: inRoot('packages/mobile'),
        env: EXPO_ENVIRONMENT,
        stdio: 'inherit',
    }),
];

const stopAll = () => programs.forEach((program) => program.kill());

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
for (const program of programs) {
    program.on('exit', (code) => {
        process.exitCode ||= code ?? 0;
        stopAll();
    });
}
