import type { MatchState } from '@football-filter/shared';

/** Kick-off and full-time notifications for the stored favourites whose bell is on, while somebody is signed in. */
export interface PushService {
    /** Readies this device for the current session. It can be repeated safely. */
    registerDevice(): Promise<void>;
    /** Follows a change of a favourite's bell, or its removal. Needs no network. */
    setNotify(matchId: string, on: boolean): Promise<void>;
    /** The handler hears of each match as the app posts a notification about it. Returns the function that stops it. */
    onReceive(handler: (match: MatchState) => void): () => void;
    /** Shows what is due, schedules what is to come and cancels the rest, given any newer states. Needs no network. */
    deliver(updates?: MatchState[]): Promise<void>;
    /** Fetches what is waiting for this device, and delivers it. */
    collect(): Promise<void>;
}
