import type { TFunction } from 'i18next';
import type { Formats } from '@/i18n/formats';
import type { LeagueDownload } from '@/state/sync';
import { leagueRetryDelay } from '@/state/sync/retryState';

/** Why a league's download failed, and when it is tried again; `null` unless it has failed. */
export function downloadProblem(t: TFunction, formats: Formats, { syncState, retryState }: LeagueDownload): string | null {
    if (syncState !== 'failed' || !retryState) return null;
    const time = formats.moment(retryState.at + leagueRetryDelay(retryState));
    return t('leagues.nextTry', { problem: t(`sync.faults.${retryState.fault}`), time });
}
