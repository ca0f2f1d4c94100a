import { existsSync } from 'node:fs';
import path from 'node:path';
import envPaths from 'env-paths';

// The bundle has its files beside it. In a checkout this module is in packages/api/src/config.
const bundled = existsSync(path.join(__dirname, 'migrations'));

export const MIGRATIONS_FOLDER = path.join(__dirname, bundled ? 'migrations' : '../migrations');
export const DEFAULT_WEB_FOLDER = path.join(__dirname, bundled ? 'web' : '../../../../dist/web');

/** The user's own data folder, so that reinstalling the package loses nothing. */
export const DEFAULT_DATA_FOLDER = envPaths('football-filter', { suffix: '' }).data;

export function defaultDatabaseFolder(dataFolder: string): string {
    return path.join(dataFolder, 'database');
}

export function sampleDatabaseFolder(dataFolder: string): string {
    return path.join(dataFolder, 'sample');
}
