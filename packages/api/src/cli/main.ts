import { Command } from 'commander';
import dotenv from 'dotenv';

dotenv.config({ quiet: true });

const program = new Command('football-filter').description('The backend of Football Statistics Filter.');

function databaseCommand(name: string): Command {
    return program.command(name).option('--db <location>', 'a postgres:// URL or a folder (or set DATABASE_URL)');
}

// Each command is loaded only when it runs, which keeps start-up quick.

databaseCommand('import')
    .description('import files and folders of football data')
    .argument('<path...>', 'files or folders')
    .option('--league <id>', 'the league of files that do not name theirs')
    .option('--timezone <zone>', 'the zone of times that carry none, such as Europe/Madrid')
    .option('--encoding <name>', 'the encoding of files that are not UTF-8, such as windows-1252')
    .action(async (paths, options) => (await import('./import.command')).importCommand(paths, options));

program.parseAsync().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
});
