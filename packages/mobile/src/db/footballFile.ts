import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './claimStorage';
import type { SqlFile } from './sqlFile';

const NAME = 'football.db';

/** It holds downloads alone. Filters and favourites are kept elsewhere, so erasing it costs the user nothing of their own. */
export const footballFile: SqlFile = {
    claim: claimStorage,
    open: () => openDatabaseAsync(NAME),
    erase: () => deleteDatabaseAsync(NAME),
};
