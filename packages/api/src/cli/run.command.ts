import { FootballIndex, packLeague, StoredLeague } from '@football-filter/shared';
import { isoTimeSchema } from '../config/settings';
import { withServices, type DatabaseOption } from './context';
import { asJson } from './run/asJson';
import { asText } from './run/asText';
import { readFilter } from './run/readFilter';

interface RunOptions extends DatabaseOption {
    at?: string;
    all?: boolean;
    json?: boolean;
}

/** Runs a filter as a phone would: the same snapshots, through the same engine. */
export async function runCommand(source: string, options: RunOptions): Promise<void> {
    const filter = await readFilter(source);
    const at = isoTimeSchema.optional().safeParse(options.at);
    if (!at.success) throw new Error(`--at is invalid: ${at.error.issues[0].message}`);

    const { snapshots, now } = await withServices(options, async ({ leagues }, { clock }) => ({
        snapshots: await (at.data === undefined ? leagues.snapshots() : leagues.snapshotsAt(at.data)),
        now: at.data ?? clock(),
    }));
    if (snapshots.length === 0) throw new Error('The database has no matches. Import some first, or name another with --db.');

    const index = new FootballIndex(snapshots.map((snapshot) => new StoredLeague(packLeague(snapshot))));
    const absent = filter.leagueIds.filter((id) => !index.findLeague(id));
    if (absent.length > 0) console.warn(`warning: There is no data for ${absent.join(', ')}.`);

    const { matches, candidateCount } = index.run(options.all ? { ...filter, criteria: [] } : filter, now);
    const proofs = matches.flatMap(({ id }) => index.proof(filter.criteria, id, now) ?? []);
    console.log(options.json ? asJson(proofs) : asText(filter, proofs, candidateCount, now));
}
