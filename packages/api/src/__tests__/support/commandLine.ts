import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const FROM_SOURCE = ['--import', 'tsx', path.join(__dirname, '../../cli/main.ts')];

/** Empty values hide the developer's own settings, also those in a `.env` file. */
const NO_SETTINGS = { DATABASE_URL: '', FIXED_TIME: '', FEED_TOKEN: '', TRUST_PROXY: '', LOG_LEVEL: 'warn' };

export interface Outcome {
    exitCode: number | null;
    stdout: string;
    stderr: string;
}

export interface RunningServer {
    url: string;
    stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

export type CommandLine = ReturnType<typeof commandLine>;

/** The real `football-filter`, each command in a process of its own. */
export function commandLine(settings: { DATA_DIR: string } & Record<string, string>, program = FROM_SOURCE) {
    function start(args: string[]) {
        const child = spawn(process.execPath, [...program, ...args], { env: { ...process.env, ...NO_SETTINGS, ...settings } });
        const printed = { stdout: '', stderr: '' };
        child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
        child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
        const outcome = once(child, 'close').then(([exitCode]): Outcome => ({ exitCode, ...printed }));
        return { child, printed, outcome };
    }

    return {
        attempt: (...args: string[]) => start(args).outcome,

        /** Gives what the command printed, and throws if it failed. */
        async run(...args: string[]): Promise<string> {
            const { exitCode, stdout, stderr } = await start(args).outcome;
            if (exitCode !== 0) throw new Error(`${args[0]} ended with ${exitCode}:\n${stderr}${stdout.slice(-2000)}`);
            return stdout;
        },

        /** Serves on a free loopback port. */
        serve(...args: string[]): Promise<RunningServer> {
            const { child, printed, outcome } = start(['serve', '--port', '0', ...args]);
            const stop = (signal?: NodeJS.Signals) => {
                child.kill(signal);
                return outcome;
            };
            return new Promise((resolve, reject) => {
                child.stdout.on('data', () => {
                    const url = /(http:\S+)\s/.exec(printed.stdout)?.[1];
                    if (url) resolve({ url, stop });
                });
                outcome.then(({ stderr }) => reject(new Error(`serve ended before it printed its address:\n${stderr}`)));
            });
        },
    };
}
