const { readdirSync } = require('node:fs');
const path = require('node:path');

/** Each package's layers, from the lowest. A layer imports only from itself and those before it. */
const LAYERS = {
    'packages/shared/src': [['text', 'football'], ['http', 'tables', 'measures'], ['filters'], ['engine'], ['leaders']],
    'packages/api/src': [
        ['utils', 'config'],
        ['db', 'catalogue'],
        ['ingest'],
        ['importers', 'snapshots'],
        ['sample'],
        ['services'],
        ['middleware'],
        ['controllers'],
        ['routes'],
        ['cli'],
    ],
    'packages/mobile/src': [['styles', 'i18n', 'db'], ['services'], ['state'], ['hooks', 'components'], ['screens', 'tasks']],
};

const inRoot = (...parts) => path.join(module.path, ...parts);

const layerZones = Object.entries(LAYERS).flatMap(([root, layers]) =>
    layers.slice(0, -1).map((folders, level) => ({
        target: folders.map((folder) => inRoot(root, folder)),
        from: layers.slice(level + 1).flatMap((higher) => higher.map((folder) => inRoot(root, folder))),
        message: 'Data flows one way: see eslint.layers.js.',
    }))
);

const SCREENS = inRoot('packages/mobile/src/screens');
const screenZones = readdirSync(SCREENS).map((screen) => ({
    target: path.join(SCREENS, screen),
    from: SCREENS,
    except: [screen],
    message: 'What two screens share belongs in components/.',
}));

/** For `import/no-restricted-paths`. */
module.exports = [...layerZones, ...screenZones];
