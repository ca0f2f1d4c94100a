import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const made: string[] = [];
afterAll(() => made.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** A new folder holding these files, removed when the test file ends. */
export function temporaryFolder(files: Record<string, string | Buffer> = {}): string {
    const folder = mkdtempSync(path.join(tmpdir(), 'football-filter-'));
    made.push(folder);
    for (const [name, content] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
        writeFileSync(path.join(folder, name), content);
    }
    return folder;
}
