import { quoted, UnreadableLine } from '../errors';
import { isCalledOff } from '../fields/outcome';

/** The parts of a Football.TXT match line, as written. */
export interface MatchParts {
    time: string;
    home: string;
    away: string;
    score: string;
    status: string;
}

const CLOCK = String.raw`\d\d?(?:[:.h]\d\d)? ?[ap]\.?m\.?|\d\d?[:.h]\d\d`;
const LEADING = new RegExp(String.raw`^(?:\(\d+\)\s+)?(?:((?:${CLOCK})(?: UTC[+-]\d\d?(?::\d\d)?)?)\s+)?`, 'i');
/** A capital `V` is left alone, since it may be part of a name. */
const VERSUS = /\s(?:v|[vV][sS]|versus)\.?\s/;
const DASH = /\s[-–]\s/;
/** `2-1` or `2 - 1`. With spaces a side is below 20, as `Schalke 04 - 1. FC Köln` and `Mainz 05 - 1860 München` hold no score. */
const PAIR = String.raw`(?:\d{1,3}[-–:]\d{1,3}|(?:\d|1\d) [-–:] (?:\d|1\d))`;
/** A score with all that belongs to it: further scores, `pen.`, `a.e.t.` and brackets. */
const SCORE = new RegExp(
    String.raw`(?<=\s)(?:\(\d\d?\) ?)?${PAIR}(?:\s*(?:pens?\b\.?,?|a\.?e\.?t\b\.?|\((?:[\d\s,.:–-]|pens?|a\.?e\.?t)*\))|,?\s+${PAIR})*(?=\s|$)`,
    'i'
);
/** Pieces of a date, a score or another column, which a team's name does not have. */
const LEFTOVERS = /[[\]]|\d ?[-–:] ?(\d|$)|^\d+[./]\d|\s[-–]$|\s\s|\t/;

export function looksLikeMatch(content: string): boolean {
    return VERSUS.test(content) || SCORE.test(content);
}

/** `20:00 Home v Away 2-1 (1-0) [awarded]`, or `20.00 Home 2-1 (1-0) Away @ Ground`. */
export function splitMatchLine(content: string): MatchParts | undefined {
    const [leading, time = ''] = LEADING.exec(content) ?? [''];
    const [, untagged, tag = ''] = /^([^[]*)(?:\[(.*)\])?/.exec(content.slice(leading.length)) ?? [];
    const [text, word] = withoutStatusWord(untagged.split(/\s@/)[0].trim());

    const score = SCORE.exec(text);
    const before = text.slice(0, score?.index).trim();
    const after = score ? text.slice(score.index + score[0].length).trim() : '';
    const separator = VERSUS.exec(before) ?? (after === '' ? DASH.exec(before) : null);
    if (!separator && after === '') return undefined;

    const home = before.slice(0, separator?.index).trim();
    const away = separator ? before.slice(separator.index + separator[0].length).trim() : after;
    const hasStrayText = (separator !== null && after !== '') || content.includes('[') !== content.includes(']');
    if (hasStrayText || [home, away].some((name) => LEFTOVERS.test(name) || VERSUS.test(name))) {
        throw new UnreadableLine(`the match ${quoted(content)} cannot be read`);
    }
    return { time, home, away, score: score?.[0] ?? '', status: tag || word };
}

/** `postponed` is also written without its brackets. */
function withoutStatusWord(text: string): [text: string, word: string] {
    const word = /\s([A-Za-z][a-z.]{3,}|P-P)$/.exec(text)?.[1];
    return word && isCalledOff(word) ? [text.slice(0, -word.length).trim(), word] : [text, ''];
}
