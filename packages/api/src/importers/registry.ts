import { footballDataCoUk } from './csv/footballDataCoUk';
import { footyStatsMatches, footyStatsPlayers } from './csv/footyStats';
import { aliasCsv, deductionCsv, playerCsv } from './csv/lists';
import { matchCsv } from './csv/matches';
import { resultsSite } from './csv/resultsSite';
import { clubList } from './openfootball/clubs';
import { footballJson } from './openfootball/footballJson';
import { footballTxt } from './openfootball/footballTxt';
import { apiFootball } from './providers/apiFootball';
import { errorReply } from './providers/errorReply';
import { footballDataOrg } from './providers/footballDataOrg';
import type { Reader } from './Reader';

/** Providers' replies, which come as files or through the feed. */
export const REPLY_READERS: readonly Reader[] = [errorReply, apiFootball, footballDataOrg];

/** Every format. The first reader that recognises a file reads it, so a particular one stands before a general one. */
export const READERS: readonly Reader[] = [
    ...REPLY_READERS,
    footballJson,
    resultsSite,
    footballDataCoUk,
    footyStatsMatches,
    footyStatsPlayers,
    matchCsv,
    playerCsv,
    deductionCsv,
    aliasCsv,
    clubList,
    footballTxt,
];
