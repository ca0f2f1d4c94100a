import { DEFAULT_PORT } from '@football-filter/shared';
import { Command, InvalidArgumentError } from 'commander';
import dotenv from 'dotenv';

const MAX_PORT = 65535;

dotenv.config({ quiet: true });

const program = new Command('football-filter').description('The backend of Football Statistics Filter.');

function databaseCommand(name: string): Command {
    return program.command(name).option('--db <location>', 'a postgres:// URL or a folder (or set DATABASE_URL)');
}

function fileCommand(name: string): Command {
    return databaseCommand(name)
        .option('--league <id>', 'the league of files that do not name theirs')
        .option('--timezone <zone>', 'the zone of times that carry none, such as Europe/Madrid')
        .option('--encoding <name>', 'the encoding of files that are not UTF-8, such as windows-1252');
}

function parsePort(text: string): number {
    if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return Number(text);
    throw new InvalidArgumentError(`Expected a whole number from 0 to ${MAX_PORT}.`);
}

/** An empty address, as from a variable that is not set, would listen on every network. */
function parseHost(text: string): string {
    if (text.trim()) return text;
    throw new InvalidArgumentError('Expected an address, such as 127.0.0.1.');
}

// Each command is loaded only when it runs, which keeps start-up quick.

fileCommand('serve')
    .description('serve the API and the web app')
    .option('--port <number>', 'the port to listen on; 0 takes any free one', parsePort, DEFAULT_PORT)
    .option('--host <address>', 'the address to listen on; 0.0.0.0 lets other devices in', parseHost, '127.0.0.1')
    .option('--watch <folder>', 'import this folder, and each file in it again when it changes')
    .action(async (options) => (await import('./serve.command')).serveCommand(options));

fileCommand('import')
    .description('import files and folders of football data')
    .argument('<path...>', 'files or folders')
    .action(async (paths, options) => (await import('./import.command')).importCommand(paths, options));

databaseCommand('sources')
    .description('list what each imported file and the feed hold')
    .action(async (options) => (await import('./sources.command')).sourcesCommand(options));

databaseCommand('forget')
    .description('remove the data that came from files or folders')
    .argument('<path...>', 'as "sources" lists them, or their folders')
    .action(async (paths, options) => (await import('./forget.command')).forgetCommand(paths, options));

databaseCommand('run')
    .description('list the fixtures that meet a filter, with their proof')
    .argument('<filter>', 'a JSON file or a share link')
    .option('--at <time>', 'run it as things stood at this ISO time')
    .option('--back <days>', 'list the matches that it would have found in the last days, 1 to 180')
    .option('--all', 'also list the fixtures that fail')
    .option('--json', 'print JSON')
    .action(async (filter, options) => (await import('./run.command')).runCommand(filter, options));

program.parseAsync().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
});
