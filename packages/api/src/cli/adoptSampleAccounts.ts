import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';

/** Each table, with the rows of it that can come along. Favourites stay behind, since their matches were invented. */
const KEPT_ROWS = {
    accounts: 'true',
    sessions: 'account_id IN (SELECT id FROM accounts)',
    devices: 'session_id IN (SELECT id FROM sessions)',
};

/** People who signed up while the sample world was served stay signed in once real data is. The sample is then deleted. */
export async function adoptSampleAccounts(database: Database, sampleFolder: string): Promise<void> {
    if (!existsSync(sampleFolder)) return;

    const sample = await openDatabase(sampleFolder);
    await database
        .transaction(async (transaction) => {
            for (const [table, condition] of Object.entries(KEPT_ROWS)) {
                await transaction.query(
                    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1) WHERE ${condition}
                     ON CONFLICT DO NOTHING`,
                    [JSON.stringify(await sample.query(`SELECT * FROM ${table}`))]
                );
            }
        })
        .finally(sample.close);
    await rm(sampleFolder, { recursive: true });
}
