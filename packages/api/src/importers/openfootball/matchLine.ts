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

const LEADING = /^(?:\(\d+\)\s+)?(?:(\d\d?[:.h]\d\d(?: UTC[+-]\d\d?(?::\d\d)?)?)\s+)?/;
const VERSUS = /\s(?:v|vs\.?)\s/;
const DASH = /\s[-–]\s/;
const PAIR = String.raw`\d{1,3}[-–:]\d{1,3}`;
/** A score with all that belongs to it: further scores, `pen.`, `a.e.t.` and brackets. */
const SCORE = new RegExp(String.raw`(?<=\s)${PAIR}(?:\s*(?:pens?\b\.?,?|a\.?e\.?t\b\.?|\([\d\s,:–-]*\))|\s+${PAIR})*(?=\s|$)`, 'i');
/** Pieces of a date, a score or another column, which a team's name does not have. */
const LEFTOVERS = /[[\]]|\d ?[-–:] ?(\d|$)|^\d+[./]\d|\s[-–]$|\s\s|\t|\s(v|vs\.?)\s/;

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
    if (hasStrayText || LEFTOVERS.test(home) || LEFTOVERS.test(away)) {
        throw new UnreadableLine(`the match ${quoted(content)} cannot be read`);
    }
    return { time, home, away, score: score?.[0] ?? '', status: tag || word };
}

/** `postponed` is also written without its brackets. */
function withoutStatusWord(text: string): [text: string, word: string] {
    const word = /\s([A-Za-z][a-z.]{3,}|P-P)$/.exec(text)?.[1];
    return word && isCalledOff(word) ? [text.slice(0, -word.length).trim(), word] : [text, ''];
}
