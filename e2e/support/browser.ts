import { existsSync } from 'node:fs';
import path from 'node:path';

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/London' };

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium from `CHROMIUM_PATH` or from PATH. Playwright's own download is never needed. */
export function chromiumLaunchOptions() {
    const folders = (process.env.PATH ?? '').split(path.delimiter);
    const onPath = CHROMIUM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
    const executablePath = process.env.CHROMIUM_PATH ?? onPath;
    if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
