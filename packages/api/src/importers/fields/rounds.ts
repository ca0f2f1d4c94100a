import type { CatalogueLeague } from '../../catalogue';
import type { MatchRecord } from '../../ingest/records';
import { memoize } from '../../utils/memoize';

export type Round = Pick<MatchRecord, 'stage' | 'playOff'>;

const LONGEST_STAGE = 40;

const MATCHDAY_WORD = '(?:match ?(?:day|week)|game ?week|round|week|[gm]w|md|spieltag|runde|jornada|journée|giornata|rodada|hafta)';
const MATCHDAY = new RegExp(
    String.raw`\b${MATCHDAY_WORD} ?\d+\b.*|\b\d+(?:\.|st|nd|rd|th)? ?${MATCHDAY_WORD}.*|(?:^|[-,] )\d+(?:\.0)?$`,
    'i'
);
/** `Fecha 3` or `R3`: a numbered last part is a matchday, whatever it is called. */
const OTHER_MATCHDAY = /(?:^|,)[^,\d]*\d[^,]*$/;
const KNOCKOUT =
    /play[- ]?(?:off|out|in)|\bfinal(?:e|es|s)?\b|(?:semi|quarter|halb|viertel)-?final|round of|last \d|\bplace\b|knockout|liguilla|abstieg/i;
const ORDINARY = /^(?:regular(?: season)?|league(?: phase| stage)?|main|season)?$/i;

/** Second-phase groups, under the names that a table shows. */
const GROUPS: [RegExp, string][] = [
    [/^championship(?: round| group)?$/i, 'Championship group'],
    [/^(?:relegation(?: round| group)?|kvalifikation)$/i, 'Relegation group'],
    [/^promotion(?: round| group)?$/i, 'Promotion group'],
    [/^(?:europe|conference league)$/i, 'European places group'],
];

/** What `Matchday 3`, `Clausura, Matchday 3` or `Playoffs, Final` means for the table. */
export function readRound(text: string, league: CatalogueLeague): Round {
    return league.kind === 'cup' ? { stage: null, playOff: true } : leagueRound(text);
}

const leagueRound = memoize((text): Round => {
    const heading = text.slice(0, 200).replace(/[\s\p{C}]+/gu, ' ');
    if (KNOCKOUT.test(heading)) return { stage: null, playOff: true };

    const name = heading.replace(MATCHDAY.test(heading) ? MATCHDAY : OTHER_MATCHDAY, '').replace(/^[ ,|:-]+|[ ,|:-]+$/g, '');
    if (ORDINARY.test(name)) return { stage: null, playOff: false };
    return { stage: GROUPS.find(([pattern]) => pattern.test(name))?.[1] ?? name.slice(0, LONGEST_STAGE), playOff: false };
});

/** Whether a line with no mark before it is the heading of a round. */
export function isRoundName(text: string): boolean {
    return MATCHDAY.test(text) || KNOCKOUT.test(text) || /^(?:group \w+|apertura|clausura)$/i.test(text);
}
