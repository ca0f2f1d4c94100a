import type { MatchFigures } from '@football-filter/shared';
import type { Note } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { isBlank } from './figures';
import type { Score } from './scores';

/** The minutes of each side's goals. Stoppage time counts as minute 45 or 90. */
type GoalMinutes = [home: number[], away: number[]];

const [HALF_TIME, FULL_TIME] = [45, 90];
const [LAST_EARLY_MINUTE, FIRST_LATE_MINUTE] = [15, 76];
const LAST_MINUTE = 130;
const STOPPAGE = /\b(45|90|105|120)(?:['’]? ?\+ ?|['’])\d\d?/g;

/** `[21, 45, 90]`, `3,83`, `45'2` or `12' 90+3'`. */
export function readMinutes(text: string): number[] {
    if (isBlank(text) || text.startsWith('-1')) return [];
    const minutes = text.replace(STOPPAGE, '$1').replace(/\.0\b/g, '').match(/\d+/g)?.map(Number) ?? [];
    if (/[^\d\s,;.'’"+[\]|]/.test(text) || minutes.some((minute) => minute > LAST_MINUTE)) {
        throw new UnreadableLine(`the list of goal minutes ${quoted(text)} cannot be read`);
    }
    return minutes;
}

/**
 * Adds what the minutes tell to a score that may include extra time: the scores after 45 and 90 minutes, and the goals' timing.
 * Minutes that do not add up to the score tell only whether there was extra time.
 */
export function withGoalMinutes(score: Score, minutes: GoalMinutes, note: Note): Score {
    const { figures } = score;
    const [homeGoals, awayGoals] = [figures.homeGoalsAET ?? figures.homeGoals, figures.awayGoalsAET ?? figures.awayGoals];
    if (typeof homeGoals !== 'number' || typeof awayGoals !== 'number') return score;

    const [home, away] = minutes.map((side) => side.filter((minute) => minute <= FULL_TIME));
    const hasLaterGoal = home.length < minutes[0].length || away.length < minutes[1].length;
    const addsUp = minutes[0].length === homeGoals && minutes[1].length === awayGoals;

    if (hasLaterGoal && typeof figures.homeGoalsAET !== 'number') {
        Object.assign(figures, { homeGoals: null, awayGoals: null, homeGoalsAET: homeGoals, awayGoalsAET: awayGoals });
    }
    if (addsUp) {
        figures.homeGoals ??= home.length;
        figures.awayGoals ??= away.length;
        figures.homeGoalsHT ??= countBetween(home, 0, HALF_TIME);
        figures.awayGoalsHT ??= countBetween(away, 0, HALF_TIME);
        Object.assign(figures, timingOf(home, away));
    } else if (minutes.some((side) => side.length > 0)) {
        note(`the goal minutes do not add up to ${homeGoals}-${awayGoals}, so they are left out`);
    }
    return { ...score, extraTime: score.extraTime || hasLaterGoal };
}

function timingOf(home: number[], away: number[]): Partial<MatchFigures> {
    const [homeFirst, awayFirst] = [earliest(home), earliest(away)];
    const isOrderKnown = homeFirst !== awayFirst || homeFirst === Infinity;
    return {
        homeEarlyGoals: countBetween(home, 0, LAST_EARLY_MINUTE),
        awayEarlyGoals: countBetween(away, 0, LAST_EARLY_MINUTE),
        homeLateGoals: countBetween(home, FIRST_LATE_MINUTE, FULL_TIME),
        awayLateGoals: countBetween(away, FIRST_LATE_MINUTE, FULL_TIME),
        homeScoredFirst: isOrderKnown ? Number(homeFirst < awayFirst) : null,
        awayScoredFirst: isOrderKnown ? Number(awayFirst < homeFirst) : null,
    };
}

const earliest = (minutes: number[]): number => Math.min(...minutes);

function countBetween(minutes: number[], first: number, last: number): number {
    return minutes.filter((minute) => minute >= first && minute <= last).length;
}
