import { quoted, UnreadableLine } from '../errors';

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
const LEFTOVERS = /[[\]]|\d ?[-–:] ?(\d|$)|\s[-–]$|\s\s/;

export function looksLikeMatch(content: string): boolean {
    return VERSUS.test(content) || SCORE.test(content);
}

/** `20:00 Home v Away 2-1 (1-0) [awarded]`, or `20.00 Home 2-1 (1-0) Away @ Ground`. */
export function splitMatchLine(content: string): MatchParts | undefined {
    const [leading, time = ''] = LEADING.exec(content) ?? [''];
    const [, untagged, tag = ''] = /^([^[]*)(?:\[(.*)\])?/.exec(content.slice(leading.length)) ?? [];
    const text = untagged.split(/\s@/)[0].trim();

    const score = SCORE.exec(text);
    const before = text.slice(0, score?.index).trim();
    const after = score ? text.slice(score.index + score[0].length).trim() : '';
    const separator = VERSUS.exec(before) ?? (after === '' ? DASH.exec(before) : null);
    if (!separator && after === '') return undefined;

    const home = before.slice(0, separator?.index).trim();
    const rest = separator ? `${before.slice(separator.index + separator[0].length).trim()}  ${after}` : after;
    // Words set apart after the away team are its status, with or without brackets.
    const [away, ...words] = rest.trim().split(/\s{2,}|\t/);
    if (LEFTOVERS.test(away) || VERSUS.test(away) || content.includes('[') !== content.includes(']')) {
        throw new UnreadableLine(`the match ${quoted(content)} cannot be read`);
    }
    return { time, home, away, score: score?.[0] ?? '', status: tag || words.join(' ') };
}
