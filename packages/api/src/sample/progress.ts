import { DAY, isInPlay, MINUTE, type MatchStatus } from '@football-filter/shared';
import type { MatchRecord } from '../ingest/records';
import { traitsOf } from './leagueTraits';
import type { Story } from './play';
import type { Fixture } from './seasons';

/** How long before its kick-off a match is called off, and how long after it a late result comes in. */
export const UPDATE_DELAY = 3 * DAY;

const HALF = 45;
const BREAK = 15;
const STOPPAGE = 4;

export type Progress = Pick<MatchRecord, 'status' | 'minute'>;

const untimed = (status: MatchStatus): Progress => ({ status, minute: null });

export function progressAt({ kickoff }: Fixture, { fate }: Story, time: number): Progress {
    if (fate === 'postponed' || fate === 'cancelled') return untimed(time < kickoff - UPDATE_DELAY ? 'scheduled' : fate);
    if (fate === 'lateResult') return untimed(time < kickoff + UPDATE_DELAY ? 'scheduled' : 'finished');

    const elapsed = Math.floor((time - kickoff) / MINUTE);
    if (elapsed < 0) return untimed('scheduled');
    if (elapsed < HALF) return { status: 'live', minute: elapsed + 1 };
    if (elapsed < HALF + BREAK) return { status: 'halftime', minute: HALF };
    if (elapsed < 2 * HALF + BREAK + STOPPAGE) return { status: 'live', minute: Math.min(2 * HALF, elapsed - BREAK + 1) };
    return untimed('finished');
}

/** As much of the story as is known at that point of the match. */
export function recordOf({ season, home, away, kickoff }: Fixture, story: Story, { status, minute }: Progress): MatchRecord {
    const { league, label } = season;
    const finished = status === 'finished';
    const goalsBy = (goals: number[], end: number, known: boolean): number | null =>
        known ? goals.filter((at) => at <= end).length : null;
    const hasScore = finished || isInPlay(status);
    const hasHalfTime = finished && traitsOf(league).hasHalfTimes;
    const { corners, yellowCards, redCards } = finished ? story : ({} as Partial<Story>);
    return {
        line: 0,
        leagueId: league.id,
        season: label,
        stage: null,
        playOff: league.kind === 'cup',
        kickoff,
        timeKnown: true,
        home: home.team,
        away: away.team,
        status,
        minute,
        referee: finished ? story.referee : null,
        homeGoals: goalsBy(story.homeGoals, minute ?? Infinity, hasScore),
        awayGoals: goalsBy(story.awayGoals, minute ?? Infinity, hasScore),
        homeGoalsHT: goalsBy(story.homeGoals, HALF, hasHalfTime),
        awayGoalsHT: goalsBy(story.awayGoals, HALF, hasHalfTime),
        homeCorners: corners?.[0] ?? null,
        awayCorners: corners?.[1] ?? null,
        homeYellowCards: yellowCards?.[0] ?? null,
        awayYellowCards: yellowCards?.[1] ?? null,
        homeRedCards: redCards?.[0] ?? null,
        awayRedCards: redCards?.[1] ?? null,
    };
}
