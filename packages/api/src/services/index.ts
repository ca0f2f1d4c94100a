import type { Clock } from '@football-filter/shared';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { createImportService, type ImportService } from '../importers/files/importFiles';
import { createIngestService, type IngestService } from '../ingest';
import { createFeedService, type FeedService } from './feed.service';
import { createFollowingServices, type FollowingServices } from './following';
import { queueEvents } from './following/queueEvents';
import { createHealthService, type HealthService } from './health.service';
import { createLeagueService, type LeagueService } from './league.service';
import { createLiveService, type LiveService } from './live.service';

/** All that the services take from outside. */
export interface Dependencies {
    database: Database;
    clock: Clock;
    logger: Logger;
    /** Whether the database holds the sample world. */
    sample: boolean;
    /** The feed is off without one, and always in the sample world. */
    feedToken?: string;
}

export interface Services {
    following: FollowingServices;
    feed: FeedService;
    health: HealthService;
    imports: ImportService;
    ingest: IngestService;
    leagues: LeagueService;
    live: LiveService;
}

/** The one place where services are made and handed to each other. */
export function createServices(dependencies: Dependencies): Services {
    const { database } = dependencies;
    const ingest = createIngestService({
        database,
        clock: dependencies.clock,
        onMatchesChanged: (transaction, changes) => queueEvents(transaction, changes, dependencies.clock()),
    });
    return {
        feed: createFeedService(ingest, dependencies.sample ? undefined : dependencies.feedToken),
        following: createFollowingServices(database, dependencies.clock),
        health: createHealthService(database),
        imports: createImportService(ingest),
        ingest,
        leagues: createLeagueService(dependencies),
        live: createLiveService(database),
    };
}
