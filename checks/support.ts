import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseSnapshot, type Snapshot } from '@football-filter/shared';
import { commandLine, type CommandLine } from '../packages/api/src/__tests__/support/commandLine';

const REAL_FILES = process.env.REAL_FILES ?? assert.fail('Run the checks with: npm run test:real -- DIR');

export const dataFile = (name: string): string => path.join(REAL_FILES, 'data', name);
export const expectedFile = (name: string): string => path.join(REAL_FILES, 'expected', name);

/** Removed when the check ends. */
export function scratchFolder(): string {
    const folder = mkdtempSync(path.join(tmpdir(), 'football-filter-check-'));
    process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** The real command line on an empty database of its own, with its clock starting at `time`. */
export function freshBackend(time: string): CommandLine {
    return commandLine({ DATA_DIR: scratchFolder(), FIXED_TIME: time });
}

/** Downloads a snapshot and checks it, as the app does. */
export async function fetchSnapshot(url: string, leagueId: string): Promise<Snapshot> {
    const parsed = parseSnapshot(await (await fetch(`${url}/leagues/${leagueId}/snapshot`)).json());
    assert(parsed.status === 'ok', `${leagueId}: ${JSON.stringify(parsed)}`);
    return parsed.snapshot;
}
