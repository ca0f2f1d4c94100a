import type { Criterion } from '../filters';
import { historyCutoff, MINUTE } from '../football';
import type { Clubs } from './clubs';
import { awaitsResult, hasKickedOff, type Fixture } from './fixtures';
import type { ExaminedMatch } from './matchValueReader';

/** How many of the team's matches between the newest one read and this fixture should have a result by now, and have none. */
export function countUnresolved(
    clubs: Clubs,
    fixture: Fixture,
    { subject, venue }: Criterion,
    newest: ExaminedMatch | undefined,
    now: number
): number {
    const since = newest ? (newest.league.kickoffs[newest.side >> 1] + 1) * MINUTE : historyCutoff(now);
    let count = 0;
    for (const { league, team } of clubs.membershipsOf(fixture.league, fixture.league[subject as 'home'][fixture.match])) {
        const end = league.firstMatchFrom(fixture.summary.kickoff);
        for (let match = league.firstMatchFrom(since); match < end; match++) {
            const inScope = (venue !== 'away' && league.home[match] === team) || (venue !== 'home' && league.away[match] === team);
            if (inScope && awaitsResult(league.status(match)) && hasKickedOff(league.summary(match), now)) count++;
        }
    }
    return count;
}
