const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** AsyncStorage lives there. The session's token is among the preferences, and the leagues among the files. */
const KEPT = '<include domain="database" path="."/>';

/** The manifest's attribute, with its rules: up to Android 11, and from 12. */
const RULES = {
    fullBackupContent: `<full-backup-content>${KEPT}</full-backup-content>`,
    dataExtractionRules: `<data-extraction-rules><cloud-backup>${KEPT}</cloud-backup><device-transfer>${KEPT}</device-transfer></data-extraction-rules>`,
};

/** Lets filters, favourites and settings follow their owner to a new Android phone. The rules of expo-secure-store leave them behind. */
module.exports = (config) =>
    withAndroidManifest(config, async (manifest) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
        const folder = path.join(manifest.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        await mkdir(folder, { recursive: true });
        for (const [attribute, rules] of Object.entries(RULES)) {
            const resource = attribute.toLowerCase();
            await writeFile(path.join(folder, `${resource}.xml`), rules);
            application.$[`android:${attribute}`] = `@xml/${resource}`;
        }
        return manifest;
    });
