import { MATCH_FIGURES, type MatchFigures, type MatchStatus } from '@football-filter/shared';
import { nameKey } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { Note } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { isBlank, readFigure } from './figures';

/** What a line says of a match that was played. */
export interface Score {
    figures: Partial<MatchFigures>;
    /** It went to extra time or penalties, so it is over even where the score after 90 minutes is not given. */
    prolonged?: boolean;
}

export type Outcome = MatchFigures & { status: MatchStatus; minute: null };

const STATUS_WORDS = {
    finished: /^(f|ft|(match)?finished|fulltime|final|played|completed?|ended|result)$/,
    prolonged: /^(e|p|aet|et|ap|pens?|penalties|(after)?extratime|afterpenalties)$/,
    awarded: /^(awarded|awd$|wo$|walkover|forfeit)/,
    postponed: /^((match)?postponed|(pst|ppd?|postp)$)/,
    cancelled: /^((match)?(cancell?ed|abandoned)|annulled|void|(canc|abd|aa)$)/,
    scheduled: /^(scheduled|timed|ns|notstarted|fixture|upcoming|unplayed|notplayed)$/,
};
type StatusWord = keyof typeof STATUS_WORDS;

const statusNamed = memoize((text) => {
    const key = nameKey(text);
    return (Object.keys(STATUS_WORDS) as StatusWord[]).find((word) => STATUS_WORDS[word].test(key));
});

export function isCalledOff(text: string): boolean {
    const word = statusNamed(text);
    return word === 'postponed' || word === 'cancelled';
}

function outcome(status: MatchStatus, figures: Partial<MatchFigures> = {}): Outcome {
    const settled = { status, minute: null } as Outcome;
    for (const figure of MATCH_FIGURES) settled[figure] = figures[figure] ?? null;
    return settled;
}

/** Settles a match's status from its score and the word beside it, and keeps only the figures that the status allows. */
export function readOutcome({ figures, prolonged }: Score, statusText: string, note: Note): Outcome {
    const { homeGoals = null, awayGoals = null } = figures;
    if ((homeGoals === null) !== (awayGoals === null)) throw new UnreadableLine('only one team has a score');
    const hasResult = homeGoals !== null || prolonged === true;
    const word = isBlank(statusText) ? (hasResult ? 'finished' : 'scheduled') : statusNamed(statusText);

    if (word === 'postponed' || word === 'cancelled') return outcome(word);
    if (word === 'prolonged' && hasResult) return outcome('finished', { ...figures, homeGoals: null, awayGoals: null });
    if (word === 'awarded' && hasResult) return outcome('finished', { homeGoals, awayGoals });
    if (word === 'finished' && hasResult) return outcome('finished', figures);

    if (word === undefined) note(`the status ${quoted(statusText)} is unknown, so the match counts as not played`);
    else if (hasResult) note(`the status is ${quoted(statusText)}, so the score is left out`);
    else if (word !== 'scheduled')
        note(`the status is ${quoted(statusText)} but there is no score, so the match counts as not played`);
    return outcome('scheduled');
}

/** `2:1` is a score, but `20:00` is a time. */
const PAIR = String.raw`\d{1,3} ?(?:[-–—] ?\d{1,3}|: ?\d)`;
const SCORE = new RegExp(
    String.raw`^(?<shootOut>${PAIR} ?pens?\.?,? ?)?(?<main>${PAIR})? ?(?<extraTime>a\.?e\.?t\.?)? ?` +
        String.raw`(?:\( ?(?<first>${PAIR})(?: ?, ?(?<second>${PAIR}))? ?\))?$`,
    'i'
);

/** `2-1`, `2-1 (1-0)`, or `4-5 pen. 4-4 a.e.t. (3-3, 2-0)`, whose brackets hold the scores after 90 and 45 minutes. */
export function readScore(text: string): Score {
    if (isBlank(text)) return { figures: {} };
    const parts = SCORE.exec(text.replace(/\s+/g, ' '))?.groups;
    if (!parts || !(parts.main ?? parts.shootOut)) throw new UnreadableLine(`the score ${quoted(text)} cannot be read`);

    const prolonged = Boolean(parts.shootOut ?? parts.extraTime);
    const mainIsFullTime = parts.main !== undefined && parts.extraTime === undefined;
    if (mainIsFullTime && parts.second) throw new UnreadableLine(`the score ${quoted(text)} has one part too many`);
    const [fullTime, halfTime] = mainIsFullTime ? [parts.main, parts.first] : [parts.first, parts.second];
    const [homeGoals, awayGoals] = goalsOf(fullTime);
    const [homeGoalsHT, awayGoalsHT] = goalsOf(halfTime);
    return { figures: { homeGoals, awayGoals, homeGoalsHT, awayGoalsHT }, prolonged };
}

function goalsOf(pair: string | undefined): (number | null)[] {
    return pair?.match(/\d+/g)?.map((goals) => readFigure(goals, 'the score')) ?? [null, null];
}
