import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE, SECOND, type Clock } from '@football-filter/shared';
import type { Logger } from 'pino';
import { CATALOGUE, type CatalogueLeague } from '../catalogue';
import type { Database } from '../db/database';
import type { IngestService } from '../ingest';
import { groupBy } from '../utils/collections';
import { sampleMatches, samplePlayers, startOfDay } from './world';

const TICK = 30 * SECOND;
/** A world this far ahead just waits for the clock. */
const TOLERATED_LEAD = 5 * MINUTE;
/** Keeps each transaction short, and the memory of a first start small. */
const LEAGUES_PER_FILL = 20;

interface SampleWorldNeeds {
    /** The sample world's own database, which holds nothing else. */
    database: Database;
    ingest: IngestService;
    clock: Clock;
    logger: Logger;
    /** By default the whole catalogue. */
    leagues?: readonly CatalogueLeague[];
}

interface SampleWorld {
    /** Resolves once the step under way, if any, has ended. */
    stop(): Promise<void>;
}

/** The leagues, grouped by the time up to which they are stored; `undefined` for those that are not stored yet. */
async function groupByProgress(
    database: Database,
    leagues: readonly CatalogueLeague[]
): Promise<Map<number | undefined, CatalogueLeague[]>> {
    const rows = await database.query<{ id: string; time: number }>(
        'SELECT league_id AS id, stored_until AS time FROM sample_progress'
    );
    const times = new Map(rows.map(({ id, time }) => [id, time]));
    return groupBy(leagues, ({ id }) => times.get(id));
}

/** Brings the database up to the clock. Progress is noted after each step, and a step that was cut off is safe to repeat. */
async function advanceSampleWorld({ database, ingest, clock, leagues = CATALOGUE }: SampleWorldNeeds): Promise<void> {
    const now = clock();
    for (const [since, group] of await groupByProgress(database, leagues)) {
        if (since !== undefined && since >= now) continue;

        const size = since === undefined ? LEAGUES_PER_FILL : group.length;
        for (let first = 0; first < group.length; first += size) {
            const step = group.slice(first, first + size);
            if (since === undefined || since < startOfDay(now)) await ingest.store(samplePlayers(step, now));
            await ingest.store(sampleMatches(step, now, since));
            await database.query(
                `INSERT INTO sample_progress (league_id, stored_until) SELECT unnest($1::text[]), $2
                 ON CONFLICT (league_id) DO UPDATE SET stored_until = excluded.stored_until`,
                [step.map(({ id }) => id), now]
            );
        }
    }
}

/** Results cannot be unplayed, so a world that is ahead of the clock, as after a later FIXED_TIME, is made again. */
async function forgetFuture({ database, clock }: SampleWorldNeeds): Promise<void> {
    const ahead = await database.query('SELECT FROM sample_progress WHERE stored_until > $1', [clock() + TOLERATED_LEAD]);
    if (ahead.length > 0) await database.query('TRUNCATE matches, players, snapshots, sample_progress');
}

/** Resolves once the world is up to date, and then keeps it so. */
export async function startSampleWorld(needs: SampleWorldNeeds): Promise<SampleWorld> {
    await forgetFuture(needs);
    await advanceSampleWorld(needs);

    const stopping = new AbortController();
    const running = (async () => {
        while (await pause(TICK, true, { signal: stopping.signal }).catch(() => false)) {
            await advanceSampleWorld(needs).catch((error) =>
                needs.logger.error({ err: error }, 'The sample world could not advance')
            );
        }
    })();

    return {
        stop() {
            stopping.abort();
            return running;
        },
    };
}
