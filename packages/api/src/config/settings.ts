import path from 'node:path';
import type { Clock } from '@football-filter/shared';
import { z } from 'zod';
import { DEFAULT_DATA_FOLDER, DEFAULT_WEB_FOLDER } from './locations';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const folder = z.string().transform((name) => path.resolve(name));
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

/** A date, or a date and time. Without an offset it is UTC, so that every machine reads it alike. */
export const isoTimeSchema = z
    .union(
        [
            z.iso.date(),
            z.iso.datetime({ offset: true }),
            z.iso.datetime({ offset: true, precision: -1 }),
            z.iso.datetime({ local: true }).transform((time) => `${time}Z`),
        ],
        'expected an ISO time such as 2026-03-14T15:00:00Z'
    )
    .transform((time) => Date.parse(time));

const settingsSchema = z
    .object({
        DATABASE_URL: z.string().optional(),
        DATA_DIR: folder.default(DEFAULT_DATA_FOLDER),
        WEB_DIR: folder.default(DEFAULT_WEB_FOLDER),
        FIXED_TIME: isoTimeSchema.optional(),
        FEED_TOKEN: z.string().optional(),
        TRUST_PROXY: z.coerce.number('expected the number of proxies in front of the server').int().min(0).default(0),
        CORS_ORIGINS: commaList.optional(),
        LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    })
    .transform((environment) => ({
        databaseLocation: environment.DATABASE_URL,
        dataFolder: environment.DATA_DIR,
        webFolder: environment.WEB_DIR,
        clock: environment.FIXED_TIME === undefined ? Date.now : clockStartingAt(environment.FIXED_TIME),
        feedToken: environment.FEED_TOKEN,
        trustedProxies: environment.TRUST_PROXY,
        corsOrigins: environment.CORS_ORIGINS ?? [LOOPBACK_ORIGIN],
        logLevel: environment.LOG_LEVEL,
    }));

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
    const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
    if (result.success) return result.data;
    throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} is invalid: ${issue.message}`).join('; '));
}

function clockStartingAt(start: number): Clock {
    const offset = start - Date.now();
    return () => Date.now() + offset;
}
