import { cpSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { EXPO_CLI, inRoot, runNode, whenStale } from './support.mjs';

const COMMON_SOURCES = ['package-lock.json', 'scripts/build.mjs', 'packages/shared/src'];
const APP_SOURCES = ['app', 'app.json', 'assets', 'metro.config.js', 'src'].map((name) => `packages/mobile/${name}`);

await whenStale({ stamp: 'dist/.backend-built', sources: [...COMMON_SOURCES, 'packages/api/src'] }, async () => {
    await build({
        entryPoints: [inRoot('packages/api/src/cli/main.ts')],
        outfile: inRoot('dist/cli.js'),
        bundle: true,
        platform: 'node',
        target: 'node20',
        banner: { js: '#!/usr/bin/env node' },
        // The package's own dependencies are those with binary files, which cannot be bundled.
        external: Object.keys(JSON.parse(readFileSync(inRoot('package.json'), 'utf8')).dependencies),
    });
    rmSync(inRoot('dist/migrations'), { recursive: true, force: true });
    cpSync(inRoot('packages/api/src/migrations'), inRoot('dist/migrations'), { recursive: true });
});

await whenStale({ stamp: 'dist/.web-built', sources: [...COMMON_SOURCES, ...APP_SOURCES] }, () =>
    runNode([EXPO_CLI, 'export', '--platform', 'web', '--output-dir', inRoot('dist/web')], {
        cwd: inRoot('packages/mobile'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    })
);
