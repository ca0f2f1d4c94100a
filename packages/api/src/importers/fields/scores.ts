import type { FigureName, MatchFigures } from '@football-filter/shared';
import { quoted, UnreadableLine } from '../errors';
import { isBlank, readFigure } from './figures';

/** What a line says of a match that was played. */
export interface Score {
    figures: Partial<MatchFigures>;
    /** The match went on past 90 minutes, or may have, and its corners, cards and shots would include that. */
    extraTime?: boolean;
}

export type Pair = readonly (number | null | undefined)[] | null | undefined;

/** Both sides of some figures: `{ Goals: [2, 1] }` gives `homeGoals` and `awayGoals`. */
export function figuresOf(pairs: Partial<Record<FigureName, Pair>>): Partial<MatchFigures> {
    const figures: Partial<MatchFigures> = {};
    for (const [name, pair] of Object.entries(pairs) as [FigureName, Pair][]) {
        figures[`home${name}`] = pair?.[0] ?? null;
        figures[`away${name}`] = pair?.[1] ?? null;
    }
    return figures;
}

/** `2:1` is a score, but `20:00` is a time. */
const PAIR = String.raw`\d{1,3} ?(?:[-–—] ?\d{1,3}|: ?\d)`;
const PENALTIES = String.raw`(?:(?:on )?pen(?:s|alties)?|pso|p)\.?`;
const EXTRA_TIME = String.raw`a\.?e\.?t\.?`;

/** As openfootball writes it: the shoot-out, the score after extra time, and in brackets those after 90 and 45 minutes. */
const SCORE = new RegExp(
    String.raw`^(?:(?<shootOut>${PAIR}) ?pens?\.?,? ?)?(?<main>${PAIR})? ?(?<extraTime>${EXTRA_TIME}|\(${EXTRA_TIME}\))? ?` +
        String.raw`(?:\( ?(?<first>${PAIR})(?: ?, ?(?<second>${PAIR}))? ?\))?$`,
    'i'
);
/** `(4) 1–1 (3)`, `1 (4) - 1 (3)` and `1 (4) - (3) 1`. */
const SHOOT_OUT_AROUND = /^(\(\d\d?\) ?\d\d?|\d\d? ?\(\d\d?\)) ?[-–—:] ?(\(\d\d?\) ?\d\d?|\d\d? ?\(\d\d?\))$/;
/** `1-1 (4-3 pens)`, `1-1 aet, pens 4-3` and `1-1 (4-3p)`. */
const SHOOT_OUT_AFTER = new RegExp(
    String.raw`^(${PAIR}) ?(?:\(?${EXTRA_TIME}\)?)?(?:,? |,? ?\( ?)(?:(${PAIR}) ?${PENALTIES}|${PENALTIES}:? ?(${PAIR})) ?\)?$`,
    'i'
);

/** `2-1`, `2-1 (1-0)`, `4-5 pen. 4-4 a.e.t. (3-3, 2-0)`, or a shoot-out around or after the score. */
export function readScore(written: string): Score {
    if (isBlank(written)) return { figures: {} };
    const text = written.replace(/\s+/g, ' ');
    const parts = SCORE.exec(text)?.groups;
    if (!parts || !(parts.main ?? parts.shootOut)) return readShootOutScore(text);

    const mainIsFullTime = parts.main !== undefined && parts.extraTime === undefined;
    if (mainIsFullTime && parts.second) throw new UnreadableLine(`the score ${quoted(text)} has one part too many`);
    const [afterExtraTime, fullTime, halfTime] = mainIsFullTime
        ? [undefined, parts.main, parts.first]
        : [parts.main, parts.first, parts.second];
    return {
        figures: figuresOf({
            Goals: goalsOf(fullTime),
            GoalsHT: goalsOf(halfTime),
            GoalsAET: goalsOf(afterExtraTime),
            ShootOut: goalsOf(parts.shootOut),
        }),
        extraTime: parts.extraTime !== undefined,
    };
}

/** These spellings give the score when the shoot-out began, and do not say whether that was after 90 minutes or 120. */
function readShootOutScore(text: string): Score {
    const sides = SHOOT_OUT_AROUND.exec(text)?.slice(1);
    const [, main, ...shootOuts] = SHOOT_OUT_AFTER.exec(text) ?? [];
    if (!sides && !main) throw new UnreadableLine(`the score ${quoted(text)} cannot be read`);

    const score = sides?.map((side) => side.replace(/\(.*\)/, '')).join('-') ?? main;
    const shootOut = sides?.map((side) => /\(.*\)/.exec(side)).join('-') ?? shootOuts.find(Boolean);
    return { figures: figuresOf({ GoalsAET: goalsOf(score), ShootOut: goalsOf(shootOut) }), extraTime: true };
}

function goalsOf(pair: string | undefined): Pair {
    return pair?.match(/\d+/g)?.map((goals) => readFigure(goals, 'the score'));
}
