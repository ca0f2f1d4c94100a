import { filterSchema, type Filter } from '@football-filter/shared';
import { z } from 'zod';
import { readStoredRecords, removeStored, writeStored } from '@/services/storage';

// A released format: a key per filter, and a key per count, so that a run never rewrites a filter.
const FILTER_PREFIX = 'filter:';
const LAST_COUNT_PREFIX = 'lastCount:';

const lastCountSchema = z.object({ filterId: z.string(), count: z.int().min(0), sample: z.boolean() });
export type LastCount = z.infer<typeof lastCountSchema>;

export const filterStorage = {
    readFilters: (): Promise<Filter[]> => readStoredRecords(FILTER_PREFIX, filterSchema),
    writeFilter: (filter: Filter): Promise<void> => writeStored(FILTER_PREFIX + filter.id, filter),
    removeFilter: (id: string): Promise<void> => removeStored(FILTER_PREFIX + id),
    readLastCounts: (): Promise<LastCount[]> => readStoredRecords(LAST_COUNT_PREFIX, lastCountSchema),
    writeLastCount: (lastCount: LastCount): Promise<void> => writeStored(LAST_COUNT_PREFIX + lastCount.filterId, lastCount),
    removeLastCount: (filterId: string): Promise<void> => removeStored(LAST_COUNT_PREFIX + filterId),
};
