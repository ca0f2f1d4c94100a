import type { Clock } from '@football-filter/shared';
import type { Database } from '../../db/database';
import type { LiveService } from '../live.service';
import { createAccountService, type AccountService } from './account.service';
import { createFavouriteService, type FavouriteService } from './favourite.service';
import { createNotificationService, type NotificationService } from './notification.service';
import { createPruning } from './pruning';
import { createSessionService, type SessionService } from './session.service';

export interface FollowingServices {
    accounts: AccountService;
    sessions: SessionService;
    favourites: FavouriteService;
    notifications: NotificationService;
    pruneOldRows(): Promise<void>;
}

export function createFollowingServices(database: Database, live: LiveService, clock: Clock): FollowingServices {
    const sessions = createSessionService(database, clock);
    return {
        accounts: createAccountService(database, sessions),
        sessions,
        favourites: createFavouriteService(database, clock),
        notifications: createNotificationService(database, live),
        pruneOldRows: createPruning(database, live, clock),
    };
}
