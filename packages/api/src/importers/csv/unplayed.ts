import { FIGURES, type MatchFigures } from '@football-filter/shared';
import type { Batch } from '../../ingest/records';
import { groupBy } from '../../utils/collections';
import { type Outcome, outcome } from '../fields/outcome';

/** Exports give a match its expected goals before it is played, so those are no sign of play. */
const SIGNS_OF_PLAY = FIGURES.filter(({ name }) => name !== 'Xg').flatMap(({ home, away }) => [home, away]);
const FEWEST_IN_A_ROW = 5;

export const UNPLAYED = 'the score is 0-0 with no other figure, so the match counts as not played';

/** Some exports write a match that is still to come as 0-0. One such row could as well be a real result. */
export function mayBeUnplayed(match: MatchFigures & Pick<Outcome, 'status'>): boolean {
    return match.status === 'finished' && match.homeGoals === 0 && !SIGNS_OF_PLAY.some((figure) => match[figure]);
}

/** A whole round of bare 0-0s after a league's last played match is fixtures, and not results. */
export function reopenTrailingGoalless({ matches, remarks }: Batch): void {
    const results = matches.filter(({ status }) => status === 'finished');
    for (const ofLeague of groupBy(results, ({ leagueId }) => leagueId).values()) {
        const lastPlayed = ofLeague.reduce(
            (last, match) => (mayBeUnplayed(match) ? last : Math.max(last, match.kickoff)),
            -Infinity
        );
        const trailing = ofLeague.filter(({ kickoff }) => kickoff > lastPlayed);
        if (trailing.length < FEWEST_IN_A_ROW) continue;
        for (const match of trailing) {
            Object.assign(match, outcome('scheduled'));
            remarks.push({ line: match.line, reason: UNPLAYED, skipped: false });
        }
    }
}
