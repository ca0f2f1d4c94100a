import { FIGURES, type MatchFigures, type MatchStatus, NO_FIGURES } from '@football-filter/shared';
import { nameKey } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { Note } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { isBlank } from './figures';
import type { Score } from './scores';

export type Outcome = MatchFigures & { status: MatchStatus; minute: number | null };

const STATUS_WORDS = {
    finished: /^(f|ft|(match)?finished|fulltime|final|played|completed?|ended|result)$/,
    extraTime: /^(e|aet|et|(after)?extratime)$/,
    penalties: /^(p|ap|pens?|(after)?penalties)$/,
    awarded: /^(awarded|awd$|wo$|walkover|forfeit)/,
    postponed: /^((match)?(postponed|suspended|interrupted)|(pst|ppd?|postp|susp|int)$)/,
    cancelled: /^((match)?(cancell?ed|abandoned)|annulled|void|(canc|abd|aa)$)/,
    scheduled: /^(scheduled|timed|ns|notstarted|fixture|upcoming|unplayed|notplayed)$/,
};
type StatusWord = keyof typeof STATUS_WORDS;

/** Counts over the whole match, such as corners. Goals, first halves and endings are known apart from extra time. */
const WHOLE_MATCH_FIGURES = FIGURES.filter(({ name, ending }) => !ending && !/Goals|HT$|ScoredFirst/.test(name));

const statusNamed = memoize((text) => {
    const key = nameKey(text);
    return (Object.keys(STATUS_WORDS) as StatusWord[]).find((word) => STATUS_WORDS[word].test(key));
});

export function isCalledOff(text: string): boolean {
    const word = statusNamed(text);
    return word === 'postponed' || word === 'cancelled';
}

export function outcome(status: MatchStatus, figures: Partial<MatchFigures> = {}, minute: number | null = null): Outcome {
    return Object.assign({ ...NO_FIGURES }, figures, { status, minute });
}

/** Where the status says that the match went on, a lone score is taken to include that. */
export function asStatusSays(score: Score, statusText: string): Score {
    const word = statusNamed(statusText);
    const { homeGoals = null, awayGoals = null, homeGoalsAET = null, homeShootOut = null } = score.figures;
    if ((word !== 'extraTime' && word !== 'penalties') || homeGoals === null || awayGoals === null || homeGoalsAET !== null)
        return score;

    // Some sources add the shoot-out to the score, and then only a draw can be trusted.
    const isFinalScore = word === 'extraTime' || homeGoals === awayGoals || homeShootOut !== null;
    const ending = isFinalScore ? { homeGoalsAET: homeGoals, awayGoalsAET: awayGoals } : {};
    return { figures: { ...score.figures, homeGoals: null, awayGoals: null, ...ending }, extraTime: true };
}

/** Settles a match's status from its score and the word beside it, and keeps only the figures that the status allows. */
export function readOutcome(score: Score, statusText: string, note: Note): Outcome {
    const { homeGoals = null, awayGoals = null, homeGoalsAET = null, homeShootOut = null } = score.figures;
    if ((homeGoals === null) !== (awayGoals === null)) throw new UnreadableLine('only one team has a score');
    const hasResult = (homeGoals ?? homeGoalsAET ?? homeShootOut) !== null || score.extraTime === true;
    const word = isBlank(statusText) ? (hasResult ? 'finished' : 'scheduled') : statusNamed(statusText);

    if (word === 'postponed' || word === 'cancelled') return outcome(word);
    if (word === 'awarded' && hasResult) return outcome('finished', { homeGoals, awayGoals });
    if (word !== undefined && word !== 'scheduled' && hasResult) return finished(score, note);

    const status = `the status is ${quoted(statusText)}`;
    if (word === undefined) note(`the status ${quoted(statusText)} is unknown, so the match counts as not played`);
    else if (hasResult) note(`${status}, so the score is left out`);
    else if (word !== 'scheduled') note(`${status} but there is no score, so the match counts as not played`);
    return outcome('scheduled');
}

function finished({ figures, extraTime }: Score, note: Note): Outcome {
    const result = outcome('finished', figures);
    if (extraTime) for (const { home, away } of WHOLE_MATCH_FIGURES) result[home] = result[away] = null;
    if (result.homeGoals === null && result.homeGoalsAET === 0 && result.awayGoalsAET === 0)
        result.homeGoals = result.awayGoals = 0;

    // A shoot-out has a winner, so a level one is an empty cell written as 0.
    if (result.homeShootOut === result.awayShootOut) result.homeShootOut = result.awayShootOut = null;
    if (
        (result.homeGoalsAET ?? Infinity) < (result.homeGoals ?? 0) ||
        (result.awayGoalsAET ?? Infinity) < (result.awayGoals ?? 0)
    ) {
        note('the score after extra time is below that after 90 minutes, so it is left out');
        result.homeGoalsAET = result.awayGoalsAET = null;
    }
    return result;
}
