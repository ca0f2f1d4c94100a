import { isInPlay, type Clock, type MatchState, type MatchSummary } from '@football-filter/shared';
import { Mutex } from 'async-mutex';
import { favouriteStorage } from '../following/favouriteStorage';
import { withLiveUpdate } from '../following/matchProgress';
import type { SessionKeeper } from '../following/sessionKeeper';
import { announce } from './announce';
import { osNotifications } from './osNotifications';
import type { PushService } from './pushService';

/** Works from what the phone knows: kick-off by the clock, and full time once the final score is seen. */
export function createLocalPush(session: SessionKeeper, clock: Clock): PushService {
    const handlers = new Set<(match: MatchState) => void>();
    const turns = new Mutex();
    let scheduleAnew = true;

    async function followedMatches(updates: MatchState[]): Promise<MatchSummary[]> {
        if (!session.token || (await osNotifications.permission()) !== 'granted') return [];
        await osNotifications.prepare();
        const updatesById = new Map(updates.map((state) => [state.id, state]));
        const favourites = await favouriteStorage.readAll();
        return favourites.filter(({ notify }) => notify).map(({ match }) => withLiveUpdate(match, updatesById.get(match.id)));
    }

    const bringUpToDate = (updates: MatchState[], justFollowedId?: string): Promise<void> =>
        turns.runExclusive(async () => {
            // Whoever turns the bell on during a match knows that it has begun.
            const isKnown = ({ id, status }: MatchState): boolean => id === justFollowedId && isInPlay(status);
            const announced = await announce(await followedMatches(updates), { now: clock(), isKnown, scheduleAnew });
            scheduleAnew = false;
            announced.forEach((match) => handlers.forEach((handler) => handler(match)));
        });

    return {
        registerDevice: () => osNotifications.prepare(),
        setNotify: (matchId, on) => bringUpToDate([], on ? matchId : undefined),
        deliver: (updates = []) => bringUpToDate(updates),
        collect: () => bringUpToDate([]),
        onReceive(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
    };
}
