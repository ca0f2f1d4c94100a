import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const [folder, ...names] = process.argv.slice(2);
if (!folder || !['data', 'expected'].every((part) => existsSync(path.join(folder, part)))) {
    console.error('Usage: npm run test:real -- DIR [CHECK...], where DIR holds the folders data and expected.');
    process.exit(2);
}

const checks =
    names.length > 0
        ? names.map((name) => `${name}.check.ts`)
        : readdirSync(__dirname).filter((file) => file.endsWith('.check.ts'));
const { status } = spawnSync(
    process.execPath,
    [
        '--import',
        'tsx',
        '--test',
        '--test-reporter=spec',
        '--test-concurrency=2',
        ...checks.map((file) => path.join(__dirname, file)),
    ],
    { stdio: 'inherit', env: { ...process.env, REAL_FILES: path.resolve(folder) } }
);
process.exit(status ?? 1);
