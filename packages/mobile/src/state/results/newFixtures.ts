import { namedFilterSchema, type FilterQuery, type MatchSummary } from '@football-filter/shared';
import { z } from 'zod';
import { readStored, writeStored } from '@/services/storage';
import { selectSavedFilterAsking } from '../filters/filtersSlice';
import { sameQuery } from '../filters/sameQuery';
import type { AppThunk } from '../store';
import { selectIsSample } from '../sync';

const STORAGE_KEY = 'lastRuns';
/** Over all filters. The phone's store is small, and saved filters and favourites must always find room in it. */
const MOST_IDS = 20_000;

/** The latest first. */
const lastRunsSchema = z.array(z.object({ query: namedFilterSchema, sample: z.boolean(), ids: z.string() }));
type LastRuns = z.infer<typeof lastRunsSchema>;

function withinLimit(runs: LastRuns): LastRuns {
    let total = 0;
    return runs.filter(({ ids }) => (total += ids.split(' ').length) <= MOST_IDS);
}

/** Notes what a saved filter has found, and gives the ids that its last run lacked. A first run, or one after an edit, has none. */
export const findNewFixtures =
    (query: FilterQuery, matches: readonly MatchSummary[]): AppThunk<Promise<string[]>> =>
    async (_dispatch, getState) => {
        const saved = selectSavedFilterAsking(getState(), query);
        if (!saved) return [];

        const runs = (await readStored(STORAGE_KEY, lastRunsSchema)) ?? [];
        const last = runs.find((run) => sameQuery(run.query, query));
        const others = runs.filter((run) => run !== last && selectSavedFilterAsking(getState(), run.query));
        const sample = selectIsSample(getState());
        const ids = matches.map(({ id }) => id);
        await writeStored(STORAGE_KEY, withinLimit([{ query: saved, sample, ids: ids.join(' ') }, ...others]));

        if (last?.sample !== sample) return [];
        const seen = new Set(last.ids.split(' '));
        return ids.filter((id) => !seen.has(id));
    };
