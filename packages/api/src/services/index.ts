import type { Clock } from '@football-filter/shared';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { createImportService, type ImportService } from '../importers/files/importFiles';
import { createIngestService, type IngestService } from '../ingest';
import type { SampleWorld } from '../sample';
import { databaseSource } from '../snapshots/databaseSource';
import { databaseSnapshotStore } from '../snapshots/snapshotStore';
import { createAccountService, type AccountService } from './account.service';
import { createFavouriteService, type FavouriteService } from './favourite.service';
import { createFeedService, type FeedService } from './feed.service';
import { createHealthService, type HealthService } from './health.service';
import { createLeagueService, type LeagueService } from './league.service';
import { createLiveService, type LiveService } from './live.service';
import { createNotificationService, type NotificationService } from './notification.service';
import { createPruningService, type PruningService } from './pruning.service';
import { queueEvents } from './queueEvents';
import { createSessionService, type SessionService } from './session.service';

/** All that the services take from outside. */
export interface Dependencies {
    database: Database;
    clock: Clock;
    logger: Logger;
    /** Served in place of the database's leagues. */
    sample?: SampleWorld;
    /** The feed is off without one, and always in the sample world. */
    feedToken?: string;
}

export interface Services {
    accounts: AccountService;
    favourites: FavouriteService;
    feed: FeedService;
    health: HealthService;
    imports: ImportService;
    ingest: IngestService;
    leagues: LeagueService;
    live: LiveService;
    notifications: NotificationService;
    pruning: PruningService;
    sessions: SessionService;
}

/** The one place where services are made and handed to each other. */
export function createServices({ database, clock, sample, feedToken }: Dependencies): Services {
    const ingest = createIngestService({
        database,
        clock,
        onMatchesChanged: (transaction, changes) => queueEvents(transaction, changes, clock()),
    });
    const live = sample ?? createLiveService(database);
    const records = sample ? { source: sample } : { source: databaseSource(database), store: databaseSnapshotStore(database) };
    const sessions = createSessionService(database, clock);
    return {
        accounts: createAccountService(database, sessions),
        favourites: createFavouriteService(database, clock),
        feed: createFeedService(ingest, clock, sample ? undefined : feedToken),
        health: createHealthService(database),
        imports: createImportService(ingest, clock),
        ingest,
        leagues: createLeagueService({ ...records, clock }),
        live,
        notifications: createNotificationService(database, live),
        pruning: createPruningService(database, live, clock),
        sessions,
    };
}
