import { DAY, type ListedLeague } from '@football-filter/shared';
import { isOwnCountry } from '@/i18n/groupByCountry';
import { hasElapsed, leagueRetryDelay, outageRetryDelay } from './retryState';
import type { SyncState } from './syncSlice';

export const canSync = ({ online, stopped }: SyncState): boolean => online && !stopped;

/** During an outage the list is the one request that asks whether it is over. */
export function isListDue({ listWanted, listedAt, outage }: SyncState, now: number): boolean {
    if (listWanted) return true;
    if (outage) return hasElapsed(outageRetryDelay(outage), outage.at, now);
    return listedAt === null || hasElapsed(DAY, listedAt, now);
}

export function dueRetries({ downloads }: SyncState, now: number): string[] {
    return Object.keys(downloads).filter((id) => {
        const { syncState, retryState } = downloads[id];
        return syncState === 'failed' && retryState !== null && hasElapsed(leagueRetryDelay(retryState), retryState.at, now);
    });
}

/** Own country first, but a league that has failed goes behind those that have not, so that it can never hold them up. */
export function pendingLeagues({ list, downloads }: SyncState, region: string | null): ListedLeague[] {
    const failures = ({ id }: ListedLeague): number => downloads[id].retryState?.count ?? 0;
    const isForeign = ({ countryCode }: ListedLeague): number => Number(!isOwnCountry(countryCode, region));
    return list.leagues
        .filter(({ id }) => downloads[id].syncState === 'pending')
        .sort((a, b) => failures(a) - failures(b) || isForeign(a) - isForeign(b));
}
