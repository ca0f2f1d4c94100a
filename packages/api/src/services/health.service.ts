import type { Database } from '../db/database';

export interface HealthService {
    /** Rejects when the database does not answer. */
    check(): Promise<void>;
}

export function createHealthService(database: Database): HealthService {
    return {
        async check() {
            await database.query('SELECT 1');
        },
    };
}
