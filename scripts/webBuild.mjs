import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';
import { EXPO_CLI, inRoot, runNode } from './support.mjs';
import { cutWebFonts } from './webFonts.mjs';

const COMPRESSIBLE = /\.(js|html|ttf|wasm|webmanifest)$/;
/** The highest quality saves a tenth more, and takes twenty times as long. */
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function addServiceWorker(folder) {
    const reserved = JSON.parse(await readFile(inRoot('packages/api/src/routes/reservedPaths.json'), 'utf8'));
    await generateSW({
        globDirectory: folder,
        globPatterns: ['**/*.{js,html,ttf,wasm,png,ico,webmanifest}'],
        // Expo keeps the fonts and SQLite under a folder named node_modules, which is left out by default.
        globIgnores: [],
        maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
        dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [new RegExp(`^/(${reserved.join('|')})([/?]|$)`)],
        skipWaiting: true,
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        swDest: path.join(folder, 'sw.js'),
    });
}

/** Done once here, so that the server compresses nothing. */
async function addCompressedCopies(folder) {
    const files = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
    const compress = async (name) => {
        const file = path.join(folder, name);
        const bytes = await readFile(file);
        await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI));
        await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
    };
    await Promise.all(files.map(compress));
}

export async function buildWeb(folder) {
    await cutWebFonts();
    runNode([EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder], {
        cwd: inRoot('packages/mobile'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    await addServiceWorker(folder);
    await addCompressedCopies(folder);
}
