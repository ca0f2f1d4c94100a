import { MAX_DAYS_BACK } from '@football-filter/shared';
import { z } from 'zod';
import { isoTimeSchema } from '../config/settings';
import { withServices, type DatabaseOption } from './context';
import { asJson } from './run/asJson';
import { asText } from './run/asText';
import { readFilter } from './run/readFilter';
import { indexOf, runFilter } from './run/report';

interface RunOptions extends DatabaseOption {
    at?: string;
    back?: string;
    all?: boolean;
    json?: boolean;
}

const DAYS_BACK_RULE = `must be a whole number of days from 1 to ${MAX_DAYS_BACK}`;
const daysBackSchema = z
    .string()
    .regex(/^\d+$/, DAYS_BACK_RULE)
    .transform(Number)
    .refine((days) => days >= 1 && days <= MAX_DAYS_BACK, DAYS_BACK_RULE);

function readOption<Value>(name: string, schema: z.ZodType<Value>, text: string | undefined): Value | undefined {
    const result = schema.optional().safeParse(text);
    if (!result.success) throw new Error(`${name} is invalid: ${result.error.issues[0].message}`);
    return result.data;
}

/** Runs a filter as a phone would: the same snapshots, through the same engine. */
export async function runCommand(source: string, options: RunOptions): Promise<void> {
    const filterFor = await readFilter(source);
    const at = readOption('--at', isoTimeSchema, options.at);
    const daysBack = readOption('--back', daysBackSchema, options.back);

    const { snapshots, now } = await withServices(options, async ({ leagues }, { clock }) => ({
        snapshots: await (at === undefined ? leagues.snapshots() : leagues.snapshotsAt(at)),
        now: at ?? clock(),
    }));
    if (snapshots.length === 0) throw new Error('The database has no matches. Import some first, or name another with --db.');

    const index = indexOf(snapshots);
    const filter = filterFor(index.leagues.map(({ id }) => id));
    const absent = filter.leagueIds.filter((id) => !index.findLeague(id));
    if (absent.length > 0) console.warn(`warning: There is no data for ${absent.join(', ')}.`);

    const report = runFilter(index, { filter, now, all: options.all ?? false, daysBack });
    console.log(options.json ? asJson(report) : asText(report));
}
