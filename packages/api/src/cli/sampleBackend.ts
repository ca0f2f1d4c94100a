import { existsSync } from 'node:fs';
import { SECOND } from '@football-filter/shared';
import type { Logger } from 'pino';
import { sampleDatabaseFolder } from '../config/locations';
import type { Settings } from '../config/settings';
import { openOnDemand } from '../db/onDemand';
import { openDatabase } from '../db/open';
import { createSampleWorld } from '../sample';
import { createServices, type Services } from '../services';
import { queueEvents } from '../services/queueEvents';
import { repeat } from '../utils/repeat';

const EVENT_INTERVAL = 30 * SECOND;

/** The services on the sample world. Its database holds only accounts, so it is not made until somebody signs up. */
export function startSampleBackend({ dataFolder, clock }: Settings, logger: Logger): { services: Services; stop(): Promise<void> } {
    const folder = sampleDatabaseFolder(dataFolder);
    const database = openOnDemand(() => openDatabase(folder));
    const sample = createSampleWorld(clock);

    let queuedUntil = clock();
    async function queueNewEvents(): Promise<void> {
        const now = clock();
        if (existsSync(folder)) await queueEvents(database, sample.changesSince(queuedUntil), now);
        queuedUntil = now;
    }
    const stopQueueing = repeat(EVENT_INTERVAL, () =>
        queueNewEvents().catch((error) => logger.error({ err: error }, 'The events of the sample world could not be queued'))
    );

    return { services: createServices({ database, clock, logger, sample }), stop: () => stopQueueing().finally(database.close) };
}
