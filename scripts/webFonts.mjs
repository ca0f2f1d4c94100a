import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { inRoot } from './support.mjs';

const FOLDER = inRoot('packages/mobile/web-fonts');
const SOURCES = ['app', 'src'].map((name) => inRoot('packages/mobile', name));

/** Latin letters with their accents, then punctuation and signs. A browser draws any other character in its own font. */
const TEXT_RANGES = [
    [0x20, 0x17f],
    [0x18f, 0x1b0],
    [0x218, 0x259],
    [0x1ea0, 0x1ef9],
    [0x2000, 0x206f],
];
/** Those that a browser applies unasked, and figures of one width. */
const TEXT_FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

/** Each set's font, and the style sheet that names its icons. */
const ICON_SETS = {
    material: ['@mdi/font/fonts/materialdesignicons-webfont.ttf', '@mdi/font/css/materialdesignicons.css'],
    fontAwesome: ['font-awesome/fonts/fontawesome-webfont.ttf', 'font-awesome/css/font-awesome.css'],
};
const ICON_RULE = /\.[a-z]+-(?<name>[\w-]+)::?before(?=[^{]*{\s+content: "\\(?<code>\w+)")/g;

const readPackaged = (file) => readFile(createRequire(import.meta.url).resolve(file));
const charactersOf = ([first, last]) => Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at));

/** The app's code and texts, as one string. */
async function readSources() {
    const entries = await Promise.all(SOURCES.map((folder) => readdir(folder, { recursive: true, withFileTypes: true })));
    const files = entries.flat().filter((entry) => entry.isFile() && !entry.parentPath.includes('__tests__'));
    return (await Promise.all(files.map(({ parentPath, name }) => readFile(path.join(parentPath, name), 'utf8')))).join();
}

/** The code point of each icon whose name stands in quotes anywhere in the sources. */
async function findGlyphs(styleSheet, sources) {
    const quoted = new Set(sources.match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g));
    const icons = [...String(await readPackaged(styleSheet)).matchAll(ICON_RULE)].map(({ groups }) => groups);
    return Object.fromEntries(icons.filter(({ name }) => quoted.has(name)).map(({ name, code }) => [name, parseInt(code, 16)]));
}

async function cutFont(name, file, text, options) {
    const font = await subsetFont(await readPackaged(file), text, { targetFormat: 'sfnt', ...options });
    await writeFile(path.join(FOLDER, `${name}.ttf`), font);
}

/** The first screen waits for the fonts, so the web build gets only the glyphs that it can need. */
export async function cutWebFonts() {
    await mkdir(FOLDER, { recursive: true });
    const sources = await readSources();

    const text = [...new Set([...TEXT_RANGES.flatMap(charactersOf), ...sources])].join('');
    for (const weight of ['400Regular', '600SemiBold']) {
        const name = `Inter_${weight}`;
        await cutFont(name, `@expo-google-fonts/inter/${weight}/${name}.ttf`, text, { keepFeatures: TEXT_FEATURES });
    }

    const glyphs = {};
    for (const [set, [font, styleSheet]] of Object.entries(ICON_SETS)) {
        glyphs[set] = await findGlyphs(styleSheet, sources);
        await cutFont(set, font, String.fromCodePoint(...Object.values(glyphs[set])));
    }
    await writeFile(path.join(FOLDER, 'glyphs.json'), JSON.stringify(glyphs));
}
