import { cpSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { inRoot, whenStale } from './support.mjs';

const COMMON_SOURCES = ['package-lock.json', 'scripts', 'packages/shared/src'];
const APP_SOURCES = ['app', 'app.json', 'assets', 'babel.config.js', 'metro.config.js', 'public', 'src'].map(
    (name) => `packages/mobile/${name}`
);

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

await whenStale({ stamp: 'dist/.web-built', sources: [...COMMON_SOURCES, ...APP_SOURCES] }, async () =>
    (await import('./webBuild.mjs')).buildWeb(inRoot('dist/web'))
);
